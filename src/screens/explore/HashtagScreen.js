import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TopicCover } from '../../components/explore/TopicCover';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useExplorePosts } from '../../hooks/discovery/useExplore';
import { spacing } from '../../theme';
import { formatPostCount } from '../../utils/formatPostCount';
import { listTopicCovers } from '../../utils/topicCovers';
import { PostGrid } from '../post/PostGrid';
import { NoTopicPosts } from './NoTopicPosts';

export function HashtagScreen({ route }) {
  const { tag } = route.params;
  const postsQuery = useExplorePosts(tag);
  const { postCount, items = [] } = postsQuery.firstPage ?? {};

  // `postCount` includes the posts that a block hides.
  const summary = items.length > 0 && (
    <View style={styles.summary}>
      <TopicCover link={listTopicCovers(tag, items)[0]} size={64} />
      <View style={styles.text}>
        <AppText variant="heading">{formatPostCount(postCount)}</AppText>
        <AppText variant="caption" color="textMuted">
          Newest first
        </AppText>
      </View>
    </View>
  );

  return (
    <ScreenLayout title={`#${tag}`}>
      <PostGrid
        query={postsQuery}
        source="explore"
        ListHeaderComponent={summary || null}
        emptyView={<NoTopicPosts tag={tag} />}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.gutter,
    paddingTop: spacing.sm,
  },
  text: { flex: 1 },
});
