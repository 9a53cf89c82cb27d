import { QueryView } from '../../components/QueryView';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { ReportCard } from '../../components/safety/ReportCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { useCase } from '../../hooks/safety/useModeration';
import { formatQuantity } from '../../utils/format';
import { CaseActions } from './CaseActions';
import { CaseSanction } from './CaseSanction';
import { CaseTarget } from './CaseTarget';

export function CaseScreen({ route }) {
  const caseQuery = useCase(route.params.caseId);

  return (
    <ScreenLayout title="Review" isScrollable>
      <QueryView query={caseQuery} skeleton={<CardsSkeleton />}>
        {(moderationCase) => (
          <>
            <CaseTarget key={moderationCase.id} moderationCase={moderationCase} />
            {moderationCase.sanctions.length > 0 && (
              <Section title="Decisions">
                {moderationCase.sanctions.map((sanction) => (
                  <CaseSanction key={sanction.id} sanction={sanction} />
                ))}
              </Section>
            )}
            <Section title={formatQuantity(moderationCase.reportCount, 'report')}>
              {moderationCase.reports.map((report, index) => (
                <ReportCard key={index} report={report} caseText={moderationCase.text} />
              ))}
            </Section>
            <CaseActions moderationCase={moderationCase} />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
