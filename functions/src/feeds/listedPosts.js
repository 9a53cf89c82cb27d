import { queryPage } from '../core/pagination.js';
import { assemblePostCards } from '../posts/postCards.js';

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

/** Turns a page of post records into a page of cards, without those hidden from the caller. */
export async function createCardPage(context, caller, { records, nextCursor }) {
  const items = await assemblePostCards(context, caller, records.filter(isListedPost));
  return { items, nextCursor };
}

/** Returns a page of cards for a query on posts, newest first. */
export async function loadNewestCardPage(context, caller, cursor, query) {
  return createCardPage(context, caller, await queryNewestPage(query, { cursor }));
}
