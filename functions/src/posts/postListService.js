import { queryPage } from '../core/pagination.js';
import { getRecordsById } from '../core/records.js';
import { assemblePostCards } from './postCards.js';

/** Returns the pager's feed: every published short video, newest first. */
export async function listShortVideos(context, caller, { cursor }) {
  const query = context.db
    .collection('posts')
    .where('kind', '==', 'short_video')
    .where('status', '==', 'published');
  const { records, nextCursor } = await queryPage(query, { cursor, field: 'publishedAt' });
  return { items: await assemblePostCards(context, caller, records), nextCursor };
}

/** Returns the caller's saved posts, last saved first. Saving grants no access. */
export async function listSavedPosts(context, caller, { cursor }) {
  const { db } = context;
  const { records, nextCursor } = await queryPage(db.collection(`users/${caller.id}/savedPosts`), {
    cursor,
  });
  const postIds = records.map(({ id }) => id);
  const posts = await getRecordsById(db.collection('posts'), postIds);
  return { items: await assemblePostCards(context, caller, posts), nextCursor };
}
