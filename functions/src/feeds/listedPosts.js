import { queryPage } from '../core/pagination.js';
import { assemblePostCards } from '../posts/postCards.js';

const MAX_SKIPPED_PAGE_COUNT = 5;

/** Feeds and grids list published posts, except stories: the only posts that expire. */
export function isListedPost(post) {
  return post?.status === 'published' && !post.expiresAt;
}

/** The query form of `isListedPost`. */
export function selectListedPosts(db) {
  return db.collection('posts').where('status', '==', 'published').where('expiresAt', '==', null);
}

export function queryNewestPage(query, options) {
  return queryPage(query, { ...options, field: 'publishedAt' });
}

/**
 * Returns a page of cards. A page whose posts are all hidden from the caller is skipped, because a
 * list that receives no rows does not ask for more.
 * @param {(cursor: ?object) => Promise<{ records: object[], nextCursor: ?object }>} loadPosts
 * @param {(post: object) => object} [getExtraFields] Returns fields to add to the post's card.
 */
export async function loadCardPage(context, caller, cursor, loadPosts, getExtraFields) {
  let page = { items: [], nextCursor: cursor };
  for (let skippedCount = 0; skippedCount <= MAX_SKIPPED_PAGE_COUNT; skippedCount += 1) {
    const { records, nextCursor } = await loadPosts(page.nextCursor);
    const cards = await assemblePostCards(context, caller, records.filter(isListedPost));
    const items = cards.map((card) => ({
      ...card,
      ...getExtraFields?.(records.find(({ id }) => id === card.id)),
    }));
    page = { items, nextCursor };
    if (items.length > 0 || !nextCursor) break;
  }
  return page;
}

/** Returns a page of cards for a query on posts, newest first. */
export function loadNewestCardPage(context, caller, cursor, query) {
  return loadCardPage(context, caller, cursor, (pageCursor) =>
    queryNewestPage(query, { cursor: pageCursor }),
  );
}
