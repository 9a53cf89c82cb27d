import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { MINUTE_MS } from '../../../functions/common/time';
import { EmptyView } from '../../components/EmptyView';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { CaseCard } from '../../components/safety/CaseCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextTabs } from '../../components/TextTabs';
import { useCases } from '../../hooks/safety/useModeration';
import { useCurrentTime } from '../../hooks/time';

const QUEUES = [
  { value: 'open', label: 'Reports', emptyTitle: 'No open reports' },
  { value: 'appealed', label: 'Appeals', emptyTitle: 'No appeals waiting' },
  { value: 'closed', label: 'Decided', emptyTitle: 'No decisions yet' },
];

export function ModerationScreen({ navigation }) {
  const [queue, setQueue] = useState('open');
  const casesQuery = useCases(queue);
  const now = useCurrentTime(MINUTE_MS);

  return (
    <ScreenLayout
      title="Moderation"
      headerRight={
        <IconButton
          icon={ScrollText}
          label="Audit log"
          variant="surface"
          onPress={() => navigation.navigate('AuditLog')}
        />
      }
    >
      <TextTabs options={QUEUES} value={queue} onChange={setQueue} />
      <PagedList
        key={queue}
        query={casesQuery}
        skeleton={<CardsSkeleton />}
        renderItem={({ item }) => (
          <CaseCard
            moderationCase={item}
            now={now}
            onPress={() => navigation.navigate('ModerationCase', { caseId: item.id })}
          />
        )}
        emptyView={
          <EmptyView
            icon={ShieldCheck}
            tone="earnings"
            title={QUEUES.find(({ value }) => value === queue).emptyTitle}
            message="New cases appear here."
            actionLabel="Check again"
            onAction={casesQuery.refresh}
          />
        }
      />
    </ScreenLayout>
  );
}
