import { isDeepStrictEqual } from 'node:util';
import { queryPage } from '../core/pagination.js';
import { toRecord } from '../core/records.js';
import { indexCreator } from '../explore/creatorSearch.js';
import { toStoredSummary } from './userSummary.js';

const REFRESH_PAGE_SIZE = 200;

/** Updates the copies of a profile. This is a trigger because the app writes `displayName` itself. */
export async function propagateProfileChange(context, { before, after }) {
  const [previous, current] = [before, after].map(toRecord).map(toStoredSummary);
  const userId = current.id;
  if (previous.displayName !== current.displayName) await indexCreator(context, { userId });
  if (!isDeepStrictEqual(previous, current)) await refreshAuthorSummaries(context, { userId });
}

/**
 * Rewrites `author` on one page of a user's posts, then enqueues itself for the next page.
 * The user is read in the transaction, so the refresh of an earlier edit cannot win.
 */
export async function refreshAuthorSummaries({ db, events, tasks }, { userId, cursor }) {
  const posts = db.collection('posts');
  const { records, nextCursor } = await queryPage(
    posts.where('authorId', '==', userId).select('createdAt', 'kind'),
    { cursor, pageSize: REFRESH_PAGE_SIZE },
  );
  if (records.length === 0) return;

  await db.runTransaction(async (transaction) => {
    const user = toRecord(await transaction.get(db.doc(`users/${userId}`)));
    if (user.deletedAt) return;
    for (const { id } of records)
      transaction.update(posts.doc(id), { author: toStoredSummary(user) });
    if (records.some(({ kind }) => kind === 'story')) {
      events.add(transaction, 'storyAuthorUpdated', { authorId: userId });
    }
  });
  if (nextCursor) await tasks.enqueue('refreshAuthorSummaries', { userId, cursor: nextCursor });
}
