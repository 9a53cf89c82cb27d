// A follow's `liveSessionId` names the session that its followee is hosting, so that a viewer finds
// the sessions of followed hosts with one query, however small they are.
import { FieldPath } from 'firebase-admin/firestore';
import { queryRecords } from '../core/records.js';
import { findLiveSession } from './sessionRefs.js';

export const SYNC_PAGE_SIZE = 400;

const selectFollowsOf = (db, hostId) => db.collection('follows').where('followeeId', '==', hostId);

export async function listFollowedSessionIds({ db }, viewerId, limit) {
  const follows = await queryRecords(
    db
      .collection('follows')
      .where('followerId', '==', viewerId)
      .where('liveSessionId', '!=', null)
      .limit(limit),
  );
  return follows.map(({ liveSessionId }) => liveSessionId);
}

/** Syncs one page of a host's follows, then enqueues itself for the next page. */
export async function syncLiveFollows({ db, tasks }, { hostId, lastFollowId }) {
  const query = selectFollowsOf(db, hostId).orderBy(FieldPath.documentId()).limit(SYNC_PAGE_SIZE);
  const follows = await syncFollows(
    db,
    hostId,
    lastFollowId ? query.startAfter(lastFollowId) : query,
  );
  if (follows.length === SYNC_PAGE_SIZE) {
    await tasks.enqueue('syncLiveFollows', { hostId, lastFollowId: follows.at(-1).id });
  }
}

export async function syncNewFollow({ db }, { followerId, followeeId }) {
  if (!(await findLiveSession(db, followeeId))) return;
  await syncFollows(
    db,
    followeeId,
    selectFollowsOf(db, followeeId).where('followerId', '==', followerId),
  );
}

/**
 * Makes the matches of `query` agree with the host's state, and returns them. The session is read
 * under their locks, so an older sync cannot commit last, but is not locked: that would stall viewers.
 */
function syncFollows(db, hostId, query) {
  return db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(query);
    const liveSessionId = (await findLiveSession(db, hostId))?.id ?? null;
    for (const { ref } of docs) transaction.update(ref, { liveSessionId });
    return docs;
  });
}
