import { toRecord } from '../core/records.js';
import { pruneRelayResources } from './relayResources.js';
import { getOwnSession } from './sessionAccess.js';
import { getSessionRefs } from './sessionRefs.js';

/**
 * Ends a live session or cancels a scheduled one. A missing or ended session is left as it is.
 * @param {string} cause Stored as `endCause`: `host`, `host-timeout`, `lapsed`, `suspended`,
 *   `removed` or `account-deleted`.
 */
export async function endSession({ db, clock, events }, sessionId, cause) {
  const sessionRef = getSessionRefs(db, sessionId).session;
  await db.runTransaction(async (transaction) => {
    const session = toRecord(await transaction.get(sessionRef));
    if (!session || session.state === 'ended') return;
    // The host may have started it since the caller read it as scheduled.
    if (cause === 'lapsed' && session.state === 'live') return;
    transaction.update(sessionRef, {
      state: 'ended',
      endCause: cause,
      endedAt: new Date(clock.now()),
      viewerCount: 0,
    });
    events.add(transaction, 'sessionEnded', { sessionId });
  });
}

export async function endOwnSession(context, caller, { sessionId }) {
  await getOwnSession(context, caller, sessionId);
  await endSession(context, sessionId, 'host');
}

/** Cuts relayed media and deletes the documents that only a live session needs. */
export async function cleanUpSession(context, sessionId) {
  const { signals, heartbeats } = getSessionRefs(context.db, sessionId);
  await pruneRelayResources(context, sessionId);
  await context.db.recursiveDelete(signals);
  await context.db.recursiveDelete(heartbeats);
}
