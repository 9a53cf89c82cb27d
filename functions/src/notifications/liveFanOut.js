import { queryPage } from '../core/pagination.js';
import { getRecord } from '../core/records.js';
import { deliverNotification } from './deliverNotification.js';

export const FOLLOWER_PAGE_SIZE = 100;

/** Notifies one page of the host's followers, and stops when the session has ended. */
export async function notifyFollowersOfSession(context, { sessionId, cursor }) {
  const { db, tasks } = context;
  const session = await getRecord(db.doc(`sessions/${sessionId}`));
  if (session?.state !== 'live') return;

  const { records: follows, nextCursor } = await queryPage(
    db.collection('follows').where('followeeId', '==', session.hostId),
    { cursor, pageSize: FOLLOWER_PAGE_SIZE },
  );
  // The next page is enqueued first, so that pages are delivered in parallel.
  if (nextCursor) {
    await tasks.enqueue(
      'notifyFollowersOfSession',
      { sessionId, cursor: nextCursor },
      { deduplicationKey: `${sessionId}:${nextCursor.id}` },
    );
  }

  const notification = {
    id: `live_${sessionId}`,
    type: 'live',
    actorIds: [session.hostId],
    sessionId,
    createdAt: session.startedAt,
  };
  await Promise.all(
    follows.map(({ followerId }) => deliverNotification(context, followerId, notification)),
  );
}
