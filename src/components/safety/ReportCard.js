import { GUIDELINES } from '../../../functions/common/moderation';
import { formatDateTime } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Quote } from './Quote';

/** `caseText` is the text that the first reporter saw. A later edit of it is shown. */
export function ReportCard({ report, caseText }) {
  return (
    <Card>
      <AppText weight="bold">
        {GUIDELINES[report.reason].title}
        {'\n'}
        <AppText variant="caption" color="textMuted">
          {formatDateTime(report.createdAt)}
        </AppText>
      </AppText>
      <Quote text={report.details} />
      {report.targetText !== caseText && (
        <Quote label="Edited before this report" text={report.targetText} />
      )}
    </Card>
  );
}
