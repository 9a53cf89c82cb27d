import { DIRECT_CAPACITY } from '../../common/liveSessions.js';
import {
  createSessionNotFoundRefusal,
  getVisibleSession,
  isSessionLocked,
} from './sessionAccess.js';
import { getSessionSummary } from './sessionCounts.js';
import { assembleSessionCards } from './sessionListing.js';
import { getSessionRefs } from './sessionRefs.js';

/** Returns a session's card and what the caller needs before joining it or after it has ended. */
export async function getSession(context, caller, { sessionId }) {
  const session = await getVisibleSession(context, caller, sessionId);
  const hasSummary = session.hostId === caller.id && session.startedAt && session.endedAt;
  const [[card], isLocked, reminder, summary] = await Promise.all([
    assembleSessionCards(context, caller, [session]),
    isSessionLocked(context, session, caller.id),
    getSessionRefs(context.db, sessionId).reminders.doc(caller.id).get(),
    hasSummary ? getSessionSummary(context, session) : null,
  ]);
  if (!card) throw createSessionNotFoundRefusal(sessionId);
  const { endCause, capacity, viewerCount } = session;
  const isFull = Number.isInteger(capacity) && viewerCount >= capacity;
  return { ...card, endCause, isLocked, isFull, hasReminder: reminder.exists, summary };
}

/** `capacity` is the viewer limit per session type, or null when a relay carries the media. */
export function getLiveCapabilities({ liveNetwork }) {
  return {
    isAvailable: liveNetwork.isAvailable,
    capacity: liveNetwork.relay ? null : DIRECT_CAPACITY,
  };
}
