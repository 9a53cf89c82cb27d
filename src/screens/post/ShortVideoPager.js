import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { recordPostView } from '../../hooks/discovery/recordPostView';
import { showErrorToast } from '../../hooks/overlays';
import { useShortVideos } from '../../hooks/playback/postQueries';
import { useIsAutoplayOn } from '../../hooks/playback/useIsAutoplayOn';
import { useLayoutSize } from '../../hooks/playback/useLayoutSize';
import { useViewedPosts } from '../../hooks/playback/useViewedPosts';
import { ShortVideoPage } from './ShortVideoPage';

/** Starts at `firstPost`, and continues with every other short video, newest first. */
export function ShortVideoPager({ firstPost, source = 'other' }) {
  const query = useShortVideos();
  const isAutoplayOn = useIsAutoplayOn();
  const [size, handleLayout] = useLayoutSize();
  const posts = [firstPost, ...(query.data ?? []).filter(({ id }) => id !== firstPost.id)];
  const { visiblePosts, viewabilityProps } = useViewedPosts(posts, 'other');
  const currentPostId = visiblePosts[0]?.id;

  // Only the first post was reached from `source`.
  useEffect(() => {
    recordPostView(firstPost.id, source);
  }, [firstPost.id, source]);
  useEffect(() => {
    if (query.error) showErrorToast(query.error);
  }, [query.error]);

  function loadMorePosts() {
    if (query.isFetching) return;
    if (query.hasNextPage) query.fetchNextPage();
    else if (query.isError) query.refetch();
  }

  return (
    <View testID="short-video-pager" onLayout={handleLayout} style={styles.pager}>
      {size && (
        <FlashList
          data={posts}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <ShortVideoPage
              post={item}
              height={size.height}
              isCurrent={item.id === currentPostId}
              shouldAutoplay={isAutoplayOn || index === 0}
              isFirst={index === 0}
            />
          )}
          pagingEnabled
          showsVerticalScrollIndicator={false}
          onEndReached={loadMorePosts}
          onEndReachedThreshold={3}
          {...viewabilityProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
