import { createHiddenWordDigests } from '../../common/hiddenWordDigests.js';
import { isPresent } from '../../common/liveSessions.js';
import { getRecord, toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { createJoinedMember, getDepartureFields } from './memberTransitions.js';
import { pruneRelayResources } from './relayResources.js';
import { assertLive, getVisibleSession, isSessionLocked } from './sessionAccess.js';
import { getViewersQuery, scheduleRecount } from './sessionCounts.js';
import { getSentSignalsQuery, getSessionRefs } from './sessionRefs.js';

/**
 * Admits the caller. The member document that this writes is what firestore.rules checks.
 * `joinId` identifies this visit, so that a later one from another device replaces it.
 */
export async function joinSession(context, caller, { sessionId, joinId }) {
  const { db, clock, liveNetwork } = context;
  const [session, user] = await Promise.all([
    getVisibleSession(context, caller, sessionId),
    getRecord(db.doc(`users/${caller.id}`)),
  ]);
  assertLive(session);
  if (await isSessionLocked(context, session, caller.id)) {
    const message = `session ${sessionId} requires a subscription to ${session.hostId}`;
    throw createRefusal('permission-denied', 'session-locked', message);
  }

  const refs = getSessionRefs(db, sessionId);
  const isHost = session.hostId === caller.id;
  const hiddenWordDigests = isHost ? await getHiddenWordDigests(db, caller.id) : null;
  await db.runTransaction(async (transaction) => {
    const memberRef = refs.members.doc(caller.id);
    const [previousMember, block] = (
      await transaction.getAll(memberRef, refs.blocks.doc(caller.id))
    ).map(toRecord);
    if (block) {
      const message = `user ${caller.id} is blocked from session ${sessionId}`;
      throw createRefusal('permission-denied', 'session-blocked', message);
    }
    if (!isHost && !isPresent(previousMember)) await assertHasCapacity(transaction, refs, session);

    const joinedAt = new Date(clock.now());
    const member = createJoinedMember({ previousMember, user, isHost, joinId, joinedAt });
    // Merging keeps `lastMessageAt`, so rejoining does not reset the chat rate limit.
    transaction.set(memberRef, member, { merge: true });
    transaction.set(refs.heartbeats.doc(caller.id), { seenAt: joinedAt });
    if (isHost) transaction.update(refs.session, { hiddenWordDigests });
  });
  await scheduleRecount(context, sessionId);

  return {
    transport: session.transport,
    iceConfig: liveNetwork.createIceConfig(caller.id, session.transport),
  };
}

export function leaveSession(context, caller, { sessionId, joinId }) {
  return ejectMember(context, { sessionId, userId: caller.id, status: 'left', joinId });
}

/**
 * Takes a present member out of a live session and cuts their relayed media. Direct publishers close
 * their connections on seeing the new `status`.
 * @param {string} [request.joinId] Limits the ejection to that visit.
 */
export async function ejectMember(context, { sessionId, userId, status, joinId }) {
  const refs = getSessionRefs(context.db, sessionId);
  const isEjected = await context.db.runTransaction(async (transaction) => {
    const memberRef = refs.members.doc(userId);
    const member = toRecord(await transaction.get(memberRef));
    if (!isPresent(member) || (joinId && member.joinId !== joinId)) return false;
    const sentSignals = await transaction.get(getSentSignalsQuery(refs, userId));
    for (const { ref } of sentSignals.docs) transaction.delete(ref);
    transaction.update(memberRef, getDepartureFields(member, status));
    // The host's heartbeat stays, because HOST_TIMEOUT_MS is measured from it.
    if (member.role !== 'host') transaction.delete(refs.heartbeats.doc(userId));
    return true;
  });
  await pruneRelayResources(context, sessionId, userId);
  if (isEjected) await scheduleRecount(context, sessionId);
}

async function getHiddenWordDigests(db, hostId) {
  const preferences = await getRecord(db.doc(`users/${hostId}/preferences/safety`));
  return createHiddenWordDigests(preferences?.hiddenWords ?? '');
}

async function assertHasCapacity(transaction, refs, { id, capacity }) {
  if (capacity === null) return;
  const { size } = await transaction.get(getViewersQuery(refs.presentMembers));
  if (size < capacity) return;
  const message = `session ${id} has ${size} viewers and capacity ${capacity}`;
  throw createRefusal('resource-exhausted', 'session-full', message, { capacity });
}
