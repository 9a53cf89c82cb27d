import { getRecord, queryRecords } from '../core/records.js';
import { cleanUpSession, endSession } from './endSession.js';
import { syncLiveFollows } from './liveFollows.js';
import { ejectMember } from './membership.js';
import { sendReminders } from './reminders.js';
import { findLiveSession, getHostedSessionsQuery, getSessionRefs } from './sessionRefs.js';

export async function handleSessionStarted(context, { sessionId, hostId }) {
  await syncLiveFollows(context, { hostId });
  await sendReminders(context, { sessionId, reminderType: 'started' });
}

export async function handleSessionEnded(context, { sessionId }) {
  await cleanUpSession(context, sessionId);
  const session = await getRecord(getSessionRefs(context.db, sessionId).session);
  if (session?.startedAt) await syncLiveFollows(context, { hostId: session.hostId });
  else await sendReminders(context, { sessionId, reminderType: 'cancelled' });
}

/** Ejects each of the two users from the session that the other hosts. */
export async function handleUserBlocked(context, { blockerId, blockedId }) {
  const account = await getRecord(context.db.doc(`privateUserData/${blockerId}`));
  if (!account?.hiddenUserIds.includes(blockedId)) return;
  await ejectFromHostedSession(context, { hostId: blockerId, userId: blockedId });
  await ejectFromHostedSession(context, { hostId: blockedId, userId: blockerId });
}

export async function handleUserSuspended(context, { userId }) {
  const account = await getRecord(context.db.doc(`privateUserData/${userId}`));
  if (account?.suspendedAt) await withdrawFromSessions(context, userId, 'suspended');
}

export async function handleAccountDeleted(context, { userId }) {
  await withdrawFromSessions(context, userId, 'account-deleted');
  await context.tasks.enqueue('eraseSessionData', { userId });
}

async function ejectFromHostedSession(context, { hostId, userId }) {
  const session = await findLiveSession(context.db, hostId);
  if (session) await ejectMember(context, { sessionId: session.id, userId, status: 'unavailable' });
}

/** Ends the sessions that a user hosts and ejects them from the others. */
async function withdrawFromSessions(context, userId, cause) {
  const { db } = context;
  const hosted = await queryRecords(getHostedSessionsQuery(db, userId, ['live', 'scheduled']));
  for (const session of hosted) await endSession(context, session.id, cause);

  const memberships = await db
    .collectionGroup('members')
    .where('userId', '==', userId)
    .where('status', '==', 'present')
    .get();
  for (const { ref } of memberships.docs) {
    await ejectMember(context, { sessionId: ref.parent.parent.id, userId, status: 'unavailable' });
  }
}
