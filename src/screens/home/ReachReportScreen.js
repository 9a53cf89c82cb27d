import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet } from 'react-native';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { MediaImage } from '../../components/MediaImage';
import { DeliveryCard } from '../../components/reach/DeliveryCard';
import { ResultsSection } from '../../components/reach/ResultsSection';
import { ScoreSection } from '../../components/reach/ScoreSection';
import { ViewsCard } from '../../components/reach/ViewsCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useReachReport } from '../../hooks/discovery/useReachReport';
import { refreshQuery } from '../../hooks/refreshQuery';
import { radii } from '../../theme';
import { capitalizeWord, formatDate } from '../../utils/format';
import { getPostTitle } from '../../utils/postDisplay';
import { PostQueryView } from '../post/PostQueryView';

export function ReachReportScreen({ route }) {
  const reportQuery = useReachReport(route.params.postId);
  const isGone = reportQuery.error?.reason === 'post-not-found';

  return (
    <ScreenLayout
      title="Reach"
      isScrollable
      headerRight={
        reportQuery.data &&
        !isGone && (
          <IconButton
            icon={RefreshCw}
            label="Refresh"
            isDisabled={reportQuery.isFetching}
            onPress={() => refreshQuery(reportQuery)}
          />
        )
      }
    >
      <PostQueryView
        query={{ ...reportQuery, isGone }}
        skeleton={<CardsSkeleton heights={[80, 140, 280]} />}
      >
        {({ post, ...report }) => (
          <>
            <ListRow
              leading={renderThumbnail(post)}
              title={getPostTitle(post)}
              titleLineCount={1}
              subtitle={`${capitalizeWord(post.access)} · ${formatDate(post.publishedAt)}`}
            />
            <DeliveryCard {...report} />
            <ViewsCard viewCounts={report.viewCounts} />
            <ResultsSection {...report} />
            <ScoreSection ranking={report.ranking} />
          </>
        )}
      </PostQueryView>
    </ScreenLayout>
  );
}

function renderThumbnail({ media: [{ feed }], access }) {
  if (!feed) return null;
  return <MediaImage link={feed} isExclusive={access === 'exclusive'} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radii.small },
});
