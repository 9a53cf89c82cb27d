import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MediaImage } from '../../components/MediaImage';
import { QueryView } from '../../components/QueryView';
import { DeliveryCard } from '../../components/reach/DeliveryCard';
import { ResultsSection } from '../../components/reach/ResultsSection';
import { ScoreSection } from '../../components/reach/ScoreSection';
import { ViewsCard } from '../../components/reach/ViewsCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Skeleton } from '../../components/Skeleton';
import { useReachReport } from '../../hooks/discovery/useReachReport';
import { refreshQuery } from '../../hooks/refreshQuery';
import { radii, spacing } from '../../theme';
import { capitalizeWord, formatDate } from '../../utils/format';

export function ReachReportScreen({ route }) {
  const reportQuery = useReachReport(route.params.postId);

  return (
    <ScreenLayout
      title="Reach"
      isScrollable
      headerRight={
        reportQuery.data && (
          <IconButton
            icon={RefreshCw}
            label="Refresh"
            isDisabled={reportQuery.isFetching}
            onPress={() => refreshQuery(reportQuery)}
          />
        )
      }
    >
      <QueryView
        query={reportQuery}
        skeleton={
          <View style={styles.skeleton}>
            <Skeleton height={72} radius="card" />
            <Skeleton height={140} radius="card" />
            <Skeleton height={280} radius="card" />
          </View>
        }
      >
        {({ post, ...report }) => (
          <>
            <ListRow
              leading={renderThumbnail(post)}
              title={post.caption || 'No caption'}
              subtitle={`${capitalizeWord(post.access)} · ${formatDate(post.publishedAt)}`}
            />
            <DeliveryCard {...report} />
            <ViewsCard viewCounts={report.viewCounts} />
            <ResultsSection {...report} />
            <ScoreSection ranking={report.ranking} />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}

function renderThumbnail({ media: [{ feed }], access }) {
  if (!feed) return null;
  return <MediaImage link={feed} isExclusive={access === 'exclusive'} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  thumbnail: { width: 56, height: 56, borderRadius: radii.small },
});
