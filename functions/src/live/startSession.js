import { DIRECT_CAPACITY, MAX_SCHEDULE_AHEAD_MS } from '../../common/liveSessions.js';
import { getRecord, toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { assertLive, getOwnSession } from './sessionAccess.js';
import { getHostedSessionsQuery, getSessionRefs } from './sessionRefs.js';

const MAX_SCHEDULED_SESSION_COUNT = 10;

/** Creates a session, live at once unless it has `scheduledAt`. `requestId` becomes its id. */
export async function createSession(context, caller, { requestId, scheduledAt, ...details }) {
  const { db, clock } = context;
  assertLiveAvailable(context);
  if (details.access === 'exclusive') await assertHasPrice(context, caller);
  if (scheduledAt) assertSchedulable(scheduledAt, clock.now());

  const sessionRef = getSessionRefs(db, requestId).session;
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(sessionRef)).exists) return;
    const session = {
      ...details,
      hostId: caller.id,
      state: 'scheduled',
      viewerCount: 0,
      loveCount: 0,
      isChatMuted: false,
      hiddenWordDigests: [],
      isReminderSent: false,
      scheduledAt: scheduledAt ? new Date(scheduledAt) : null,
      startedAt: null,
      endedAt: null,
      endCause: null,
      createdAt: new Date(clock.now()),
    };
    if (scheduledAt) {
      await assertBelowScheduleLimit(context, transaction, caller.id);
      transaction.create(sessionRef, session);
    } else {
      const liveFields = await prepareStart(context, transaction, { ...session, id: requestId });
      transaction.create(sessionRef, { ...session, ...liveFields });
    }
  });
  return { sessionId: requestId };
}

/** Starts a scheduled session. Starting one that is already live changes nothing. */
export async function startSession(context, caller, { sessionId }) {
  assertLiveAvailable(context);
  await getOwnSession(context, caller, sessionId);
  const sessionRef = getSessionRefs(context.db, sessionId).session;
  await context.db.runTransaction(async (transaction) => {
    const session = toRecord(await transaction.get(sessionRef));
    if (session.state === 'scheduled') {
      transaction.update(sessionRef, await prepareStart(context, transaction, session));
    } else {
      assertLive(session);
    }
  });
}

/** Adds the writes that accompany a start, and returns the session's fields for the live state. */
async function prepareStart({ db, clock, events, liveNetwork }, transaction, session) {
  const { id: sessionId, hostId, type, title } = session;
  const [liveSession] = (await transaction.get(getHostedSessionsQuery(db, hostId, ['live']))).docs;
  if (liveSession) {
    const message = `user ${hostId} is already hosting session ${liveSession.id}`;
    throw createRefusal('already-exists', 'already-live', message, { sessionId: liveSession.id });
  }
  const startedAt = new Date(clock.now());
  transaction.set(getSessionRefs(db, sessionId).heartbeats.doc(hostId), { seenAt: startedAt });
  events.add(transaction, 'sessionStarted', { sessionId, hostId, type, title });
  return {
    state: 'live',
    startedAt,
    transport: liveNetwork.relay ? 'relay' : 'direct',
    capacity: liveNetwork.relay ? null : DIRECT_CAPACITY[type],
  };
}

function assertLiveAvailable({ liveNetwork }) {
  if (liveNetwork.isAvailable) return;
  const message = 'neither LIVE_TURN_URLS nor LIVE_WHIP_URL is configured';
  throw createRefusal('failed-precondition', 'live-unavailable', message);
}

async function assertHasPrice({ db }, caller) {
  const { subPriceCents } = await getRecord(db.doc(`users/${caller.id}`));
  if (subPriceCents) return;
  const message = `access exclusive requires user ${caller.id} to have subPriceCents`;
  throw createRefusal('failed-precondition', 'price-required', message);
}

function assertSchedulable(scheduledAt, now) {
  const latest = now + MAX_SCHEDULE_AHEAD_MS;
  if (scheduledAt > now && scheduledAt <= latest) return;
  const message = `scheduledAt must be after ${now} and at most ${latest}, received ${scheduledAt}`;
  throw createRefusal('invalid-argument', 'schedule-out-of-range', message);
}

async function assertBelowScheduleLimit({ db }, transaction, hostId) {
  const { size } = await transaction.get(getHostedSessionsQuery(db, hostId, ['scheduled']));
  if (size < MAX_SCHEDULED_SESSION_COUNT) return;
  const message = `user ${hostId} has ${size} scheduled sessions, which is the limit`;
  throw createRefusal('resource-exhausted', 'too-many-scheduled', message);
}
