import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { ChipRow } from '../../components/ChipRow';
import { StatementRow } from '../../components/creator/StatementRow';
import { EmptyView } from '../../components/EmptyView';
import { PagedList } from '../../components/PagedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useShareStatement, useStatement } from '../../hooks/creator/useEarnings';
import { showActionMenu } from '../../hooks/overlays';
import { getCurrentTime } from '../../hooks/time';

const SOURCE_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'subscription', label: 'Subscriptions' },
  { value: 'love', label: 'Loves' },
];

export function StatementScreen({ navigation }) {
  const [source, setSource] = useState(null);
  const statementQuery = useStatement(source);
  const statementExport = useShareStatement();

  function chooseExportPeriod() {
    const now = dayjs(getCurrentTime());
    const periods = [
      { label: 'This month', since: now.startOf('month').valueOf() },
      { label: 'This year', since: now.startOf('year').valueOf() },
      { label: 'All time', since: null },
    ];
    showActionMenu({
      title: 'Export as a CSV file',
      actions: periods.map(({ label, since }) => ({
        label,
        icon: Calendar,
        onPress: () => statementExport.mutate({ source, since }),
      })),
    });
  }

  return (
    <ScreenLayout
      title="Statement"
      footer={
        statementQuery.data?.length > 0 && (
          <Button
            label="Export CSV"
            icon={Download}
            variant="secondary"
            isLoading={statementExport.isPending}
            onPress={chooseExportPeriod}
          />
        )
      }
    >
      <ChipRow options={SOURCE_OPTIONS} value={source} onChange={setSource} />
      <PagedList
        key={source}
        query={statementQuery}
        skeleton={<CardsSkeleton heights={[90, 90, 90, 90]} />}
        renderItem={({ item }) => <StatementRow entry={item} />}
        emptyView={
          <EmptyView
            icon={ReceiptText}
            tone="earnings"
            title="No earnings here yet"
            message="Every love and subscription you receive is listed here, to the cent."
            actionLabel="Create a post"
            onAction={() => navigation.navigate('Create')}
          />
        }
      />
    </ScreenLayout>
  );
}
