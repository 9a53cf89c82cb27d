import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../components/PagedList';
import { PostSkeleton } from '../../components/post/PostSkeleton';
import { useIsAudioPlaying } from '../../hooks/playback/useAudioPlayback';
import { useIsAutoplayOn } from '../../hooks/playback/useIsAutoplayOn';
import { useViewedPosts } from '../../hooks/playback/useViewedPosts';
import { spacing } from '../../theme';
import { PostCard } from './PostCard';

const getMediaType = (post) => post.media[0]?.type ?? 'locked';

/** A `PagedList` of post cards, in which the first visible video plays. A header brings its own gutter. */
export function PostFeed({ query, source, ...listProps }) {
  const isAutoplayOn = useIsAutoplayOn();
  // On iOS a video player makes the audio session mixable, which removes the lock-screen controls.
  const isAudioPlaying = useIsAudioPlaying();
  const { visiblePosts, viewabilityProps } = useViewedPosts(query.data, source);
  const playingPostId =
    isAutoplayOn &&
    !isAudioPlaying &&
    visiblePosts.find((post) => getMediaType(post) === 'video')?.id;

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => (
        <PostCard post={item} source={source} shouldPlay={item.id === playingPostId} />
      )}
      getItemType={getMediaType}
      ItemSeparatorComponent={CardSeparator}
      skeleton={<PostSkeleton />}
      contentContainerStyle={styles.content}
      {...viewabilityProps}
      {...listProps}
    />
  );
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0 },
  separator: { height: spacing.lg },
});
