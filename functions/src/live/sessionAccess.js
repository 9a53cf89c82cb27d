import { hasEntitlement } from '../../common/entitlement.js';
import { isPresent } from '../../common/liveSessions.js';
import { getRecord, getRecordsById } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { getSessionRefs } from './sessionRefs.js';

/** Returns a session. One whose host is hidden by a user block is refused like a missing one. */
export async function getVisibleSession({ db }, caller, sessionId) {
  const session = await getRecord(getSessionRefs(db, sessionId).session);
  if (!session?.hostId || caller.hiddenUserIds.includes(session.hostId)) {
    throw createSessionNotFoundRefusal(sessionId);
  }
  return session;
}

export async function getOwnSession(context, caller, sessionId) {
  const session = await getVisibleSession(context, caller, sessionId);
  if (session.hostId !== caller.id) {
    const message = `user ${caller.id} is not the host of session ${sessionId}`;
    throw createRefusal('permission-denied', 'host-only', message);
  }
  return session;
}

/** Returns a live session and the caller's member record, or refuses a caller who is not in it. */
export async function getMembership(context, caller, sessionId) {
  const [session, member] = await Promise.all([
    getVisibleSession(context, caller, sessionId),
    getRecord(getSessionRefs(context.db, sessionId).members.doc(caller.id)),
  ]);
  assertLive(session);
  assertPresent(member, caller.id);
  return { session, member };
}

/** Returns those of `userIds` who lack the subscription that the session requires. */
export async function listLockedUserIds({ db, clock }, session, userIds) {
  if (session.access === 'free') return [];
  const subscriptions = await getRecordsById(
    db.collection('subscriptions'),
    userIds.map((userId) => `${userId}_${session.hostId}`),
  );
  const subscriptionsByUserId = new Map(subscriptions.map((item) => [item.subscriberId, item]));
  const now = clock.now();
  return userIds.filter((viewerId) => {
    const subscription = subscriptionsByUserId.get(viewerId);
    return !hasEntitlement({ viewerId, creatorId: session.hostId, subscription, now });
  });
}

export async function isSessionLocked(context, session, userId) {
  return (await listLockedUserIds(context, session, [userId])).length > 0;
}

export function assertLive({ id, state }) {
  if (state === 'live') return;
  const reason = state === 'ended' ? 'session-ended' : 'session-not-started';
  throw createRefusal('failed-precondition', reason, `session ${id} is ${state}, expected live`);
}

export function assertPresent(member, userId) {
  if (isPresent(member)) return;
  const message = `member ${userId} has status ${member?.status}, expected present`;
  throw createRefusal('failed-precondition', 'not-in-session', message);
}

export function createSessionNotFoundRefusal(sessionId) {
  return createRefusal('not-found', 'session-not-found', `session ${sessionId} is not available`);
}
