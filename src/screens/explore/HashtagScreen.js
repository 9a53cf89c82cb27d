import Hash from 'lucide-react-native/icons/hash';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useExplorePosts } from '../../hooks/discovery/useExplore';
import { spacing } from '../../theme';
import { formatPostCount } from '../../utils/formatPostCount';
import { PostGrid } from '../post/PostGrid';
import { NoTopicPosts } from './NoTopicPosts';

export function HashtagScreen({ route }) {
  const { tag } = route.params;
  const postsQuery = useExplorePosts(tag);
  const postCount = postsQuery.firstPage?.postCount;

  return (
    <ScreenLayout title={`#${tag}`}>
      <PostGrid
        query={postsQuery}
        source="explore"
        ListHeaderComponent={
          postCount ? (
            <View style={styles.summary}>
              <ListRow icon={Hash} title={formatPostCount(postCount)} subtitle="Newest first" />
            </View>
          ) : null
        }
        emptyView={<NoTopicPosts tag={tag} />}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
