import { HEARTBEAT_INTERVAL_MS, HOST_TIMEOUT_MS } from '../../common/liveSessions.js';
import { getRecord, queryRecords } from '../core/records.js';
import { endSession } from './endSession.js';
import { ejectMember } from './membership.js';
import { pruneRelayResources } from './relayResources.js';
import { listLockedUserIds } from './sessionAccess.js';
import { getSessionRefs } from './sessionRefs.js';

const HEARTBEAT_TIMEOUT_MS = 3 * HEARTBEAT_INTERVAL_MS;
// A schedule runs at most once a minute, so each run spreads several checks over that minute.
const CHECK_DELAYS_SECONDS = [0, 15, 30, 45];

export async function schedulePresenceChecks({ db, tasks }) {
  const { docs } = await db.collection('sessions').where('state', '==', 'live').select().get();
  await Promise.all(
    docs.flatMap(({ id: sessionId }) =>
      CHECK_DELAYS_SECONDS.map((delaySeconds) =>
        tasks.enqueue('checkPresence', { sessionId }, { delaySeconds }),
      ),
    ),
  );
}

/** Ends a session whose host has timed out, and ejects members who timed out or lost entitlement. */
export async function checkPresence(context, { sessionId }) {
  const { db, clock } = context;
  const refs = getSessionRefs(db, sessionId);
  const session = await getRecord(refs.session);
  if (session?.state !== 'live') return;

  const staleHeartbeats = await queryRecords(
    refs.heartbeats.where('seenAt', '<=', new Date(clock.now() - HEARTBEAT_TIMEOUT_MS)),
  );
  const hostHeartbeat = staleHeartbeats.find(({ id }) => id === session.hostId);
  if (hostHeartbeat && clock.now() - hostHeartbeat.seenAt >= HOST_TIMEOUT_MS) {
    await endSession(context, sessionId, 'host-timeout');
    return;
  }

  for (const { id: userId } of staleHeartbeats) {
    await ejectMember(context, { sessionId, userId, status: 'left' });
  }
  if (session.access === 'exclusive') await ejectLockedMembers(context, session);
  // Repeats any DELETE that failed during an ejection.
  await pruneRelayResources(context, sessionId);
}

async function ejectLockedMembers(context, session) {
  const { docs } = await getSessionRefs(context.db, session.id).presentMembers.select().get();
  const userIds = docs.map(({ id }) => id);
  for (const userId of await listLockedUserIds(context, session, userIds)) {
    await ejectMember(context, { sessionId: session.id, userId, status: 'locked' });
  }
}
