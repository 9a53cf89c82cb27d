import { GUIDELINES } from '../../../functions/common/moderation';
import { ListRow } from '../ListRow';
import { GUIDELINE_ICONS } from './guidelineIcons';

export function GuidelineRow({ reason, ...rowProps }) {
  const { title, rule } = GUIDELINES[reason];
  return <ListRow icon={GUIDELINE_ICONS[reason]} title={title} subtitle={rule} {...rowProps} />;
}
