import { REMINDER_LEAD_MS } from '../../common/liveSessions.js';
import { formatName } from '../../common/notifications.js';
import { HOUR_MS } from '../../common/time.js';
import { getRecord, getRecordsById, queryRecords } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { endSession } from './endSession.js';
import { getVisibleSession } from './sessionAccess.js';
import { getSessionRefs } from './sessionRefs.js';

const LAPSE_DELAY_MS = HOUR_MS;
const REMINDER_PAGE_SIZE = 200;

const NOTICE_TITLES = {
  upcoming: (hostName) => `${hostName} goes live soon`,
  started: (hostName) => `${hostName} is live now`,
  cancelled: (hostName) => `${hostName}’s room was cancelled`,
};

export async function setSessionReminder(context, caller, { sessionId, isEnabled }) {
  const { state } = await getVisibleSession(context, caller, sessionId);
  if (state !== 'scheduled') {
    const message = `session ${sessionId} is ${state}, expected scheduled`;
    throw createRefusal('failed-precondition', 'session-not-scheduled', message);
  }
  const reminderRef = getSessionRefs(context.db, sessionId).reminders.doc(caller.id);
  if (isEnabled) await reminderRef.set({ userId: caller.id, isUpcomingSent: false });
  else await reminderRef.delete();
}

/** Announces sessions that start within REMINDER_LEAD_MS, and ends those that were never started. */
export async function processScheduledSessions(context) {
  const now = context.clock.now();
  const sessions = await queryRecords(
    context.db
      .collection('sessions')
      .where('state', '==', 'scheduled')
      .where('scheduledAt', '<=', new Date(now + REMINDER_LEAD_MS)),
  );
  for (const session of sessions) {
    const hasLapsed = now >= session.scheduledAt + LAPSE_DELAY_MS;
    if (hasLapsed) await endSession(context, session.id, 'lapsed');
    else if (!session.isReminderSent) await announceUpcomingSession(context, session);
  }
}

/**
 * Sends one page of notices and continues in a task. A reminder is marked or deleted in the commit of
 * its notice, so a repeated task sends nothing twice.
 * @param {'upcoming' | 'started' | 'cancelled'} payload.reminderType
 */
export async function sendReminders(context, { sessionId, reminderType }) {
  const { db, tasks } = context;
  const refs = getSessionRefs(db, sessionId);
  const session = await getRecord(refs.session);
  if (!session?.hostId) return;
  const isUpcoming = reminderType === 'upcoming';
  const query = isUpcoming ? refs.reminders.where('isUpcomingSent', '==', false) : refs.reminders;
  const { docs } = await query.limit(REMINDER_PAGE_SIZE).get();
  if (docs.length === 0) return;

  const host = await getRecord(db.doc(`users/${session.hostId}`));
  const excludedIds = await getExcludedUserIds(context, session, reminderType, docs);
  const title = NOTICE_TITLES[reminderType](formatName(host));
  const batch = db.batch();
  for (const { id, ref, updateTime } of docs) {
    if (isUpcoming) batch.update(ref, { isUpcomingSent: true }, { lastUpdateTime: updateTime });
    else batch.delete(ref, { lastUpdateTime: updateTime });
    if (!host.deletedAt && !excludedIds.has(id)) addNotice(context, batch, session, id, title);
  }
  await batch.commit();
  if (docs.length === REMINDER_PAGE_SIZE) {
    await tasks.enqueue('sendSessionReminders', { sessionId, reminderType });
  }
}

async function announceUpcomingSession(context, session) {
  await context.tasks.enqueue('sendSessionReminders', {
    sessionId: session.id,
    reminderType: 'upcoming',
  });
  const batch = context.db.batch();
  batch.update(getSessionRefs(context.db, session.id).session, { isReminderSent: true });
  addNotice(context, batch, session, session.hostId, 'Your room starts soon');
  await batch.commit();
}

/** Excludes users hidden by a block and, at the start, followers, who are notified as followers. */
async function getExcludedUserIds({ db }, { hostId }, reminderType, reminders) {
  const followIds = reminderType === 'started' ? reminders.map(({ id }) => `${id}_${hostId}`) : [];
  const [hostAccount, follows] = await Promise.all([
    getRecord(db.doc(`privateUserData/${hostId}`)),
    getRecordsById(db.collection('follows'), followIds),
  ]);
  return new Set([...hostAccount.hiddenUserIds, ...follows.map((follow) => follow.followerId)]);
}

function addNotice({ events }, batch, session, recipientId, title) {
  events.add(batch, 'noticeRequested', {
    recipientId,
    type: 'reminder',
    title,
    body: session.title,
    target: { route: 'Session', params: { sessionId: session.id } },
  });
}
