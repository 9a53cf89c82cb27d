import { queryClient } from './queryClient';

/** Every query whose data holds post cards has a key that starts with this one. */
export const POSTS_QUERY_KEY = 'posts';

const isPostCard = (value) => value?.isLocked !== undefined && value.author && value.media;

/** Replaces each cached card with `updatePost(card)`. Unchanged cards keep their identity. */
export function updateCachedPosts(updatePost) {
  updatePostQueries((data) => mapPostCards(data, updatePost));
}

export function updateCachedPost(postId, updatePost) {
  updateCachedPosts((post) => (post.id === postId ? updatePost(post) : post));
}

/** Removes the matching cards from every cached list. */
export function removeCachedPosts(isRemoved) {
  updatePostQueries((data) =>
    Array.isArray(data) || !isPostCard(data)
      ? mapPostCards(data, (post) => (isRemoved(post) ? null : post))
      : data,
  );
}

/** Returns a cached card of the post from any list, or undefined. */
export function findCachedPost(postId) {
  const cachedData = queryClient.getQueriesData({ queryKey: [POSTS_QUERY_KEY] });
  return cachedData.flatMap(([, data]) => listPostCards(data)).find(({ id }) => id === postId);
}

export function invalidatePosts() {
  return reloadQueries([POSTS_QUERY_KEY]);
}

/** Invalidation alone would let a first load that began before the change finish with old data. */
export async function reloadQueries(queryKey) {
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
}

/** A local edit keeps each query's age and staleness, so that it does not postpone a refetch. */
function updatePostQueries(updateData) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: [POSTS_QUERY_KEY] })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (!data) continue;
    queryClient.setQueryData(query.queryKey, updateData(data), { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

function mapPostCards(value, mapPost) {
  if (value === null || typeof value !== 'object') return value;
  if (isPostCard(value)) return mapPost(value);
  if (Array.isArray(value)) {
    return value
      .map((item) => mapPostCards(item, mapPost))
      .filter((item, index) => item !== null || value[index] === null);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, mapPostCards(child, mapPost)]),
  );
}

function listPostCards(value) {
  if (value === null || typeof value !== 'object') return [];
  return isPostCard(value) ? [value] : Object.values(value).flatMap(listPostCards);
}
