import { ScrollView, StyleSheet } from 'react-native';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QueryView } from '../../components/QueryView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useDashboard } from '../../hooks/creator/useEarnings';
import { refreshQuery } from '../../hooks/refreshQuery';
import { spacing } from '../../theme';
import { DashboardSections } from './DashboardSections';

export function DashboardScreen() {
  const dashboardQuery = useDashboard();

  return (
    <ScreenLayout title="Creator Dashboard">
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={<PullToRefresh onRefresh={() => refreshQuery(dashboardQuery)} />}
      >
        <QueryView query={dashboardQuery} skeleton={<CardsSkeleton heights={[150, 350, 64]} />}>
          {(dashboard) => <DashboardSections dashboard={dashboard} />}
        </QueryView>
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
});
