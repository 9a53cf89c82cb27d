import { useEffect, useState } from 'react';
import { recordPostView } from '../discovery/recordPostView';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 55, minimumViewTime: 150 };

/**
 * Returns the posts that a FlashList shows, and records a view of each. It keeps indexes, because
 * the list reports nothing when a refresh puts another post at a visible index.
 */
export function useViewedPosts(posts, source) {
  const [visibleIndexes, setVisibleIndexes] = useState([]);
  const visiblePosts = visibleIndexes.map((index) => posts?.[index]).filter(Boolean);

  const joinedIds = visiblePosts.map(({ id }) => id).join(' ');
  useEffect(() => {
    for (const postId of joinedIds.split(' ').filter(Boolean)) recordPostView(postId, source);
  }, [joinedIds, source]);

  const viewabilityProps = {
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: ({ viewableItems }) =>
      setVisibleIndexes(viewableItems.map(({ index }) => index)),
  };
  return { visiblePosts, viewabilityProps };
}
