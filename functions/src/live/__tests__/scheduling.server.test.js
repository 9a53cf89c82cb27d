import {
  backend,
  callAs,
  clock,
  fixtures,
  getRefusalReason,
} from '../../../../test/support/backend.js';
import { HOUR_MS, MINUTE_MS } from '../../../common/time.js';
import { endSession } from '../endSession.js';

let host, viewer, sessionId;

const listNotifications = (user) => fixtures.listDocuments(`users/${user.id}/notifications`);
const listNoticeTitles = async (user) => (await listNotifications(user)).map(({ title }) => title);

async function runScheduleAfter(durationMs) {
  clock.advance(durationMs);
  await fixtures.runSchedule('processScheduledSessions');
}

beforeEach(async () => {
  host = await fixtures.createUser({ displayName: 'Maya' });
  viewer = await fixtures.createUser();
  sessionId = (await fixtures.scheduleSession({ host, scheduledAt: clock.now() + HOUR_MS })).id;
  await callAs(viewer, 'setSessionReminder', { sessionId, isEnabled: true });
});

test('a scheduled session cannot be joined', async () => {
  const join = fixtures.joinSession(viewer, sessionId);

  expect(await getRefusalReason(join)).toBe('session-not-started');
});

test('the viewer and the host are reminded once, 10 minutes before the start', async () => {
  await runScheduleAfter(49 * MINUTE_MS);
  expect(await listNoticeTitles(viewer)).toEqual([]);

  await runScheduleAfter(MINUTE_MS);
  await runScheduleAfter(MINUTE_MS);

  expect(await listNoticeTitles(viewer)).toEqual(['Maya goes live soon']);
  expect(await listNoticeTitles(host)).toEqual(['Your room starts soon']);
});

test('a reminder that was turned off is not sent', async () => {
  await callAs(viewer, 'setSessionReminder', { sessionId, isEnabled: false });

  await runScheduleAfter(50 * MINUTE_MS);

  expect(await listNoticeTitles(viewer)).toEqual([]);
});

test('the start is announced to a viewer with a reminder', async () => {
  await fixtures.call(host, 'startSession', { sessionId });

  expect(await listNoticeTitles(viewer)).toEqual(['Maya is live now']);
});

test('a follower with a reminder is notified of the start once', async () => {
  await fixtures.call(viewer, 'followUser', { userId: host.id });

  await fixtures.call(host, 'startSession', { sessionId });

  expect(await listNotifications(viewer)).toMatchObject([{ type: 'live' }]);
});

test('a right-to-left name does not reverse the notice', async () => {
  await fixtures.updateDocument(`users/${host.id}`, { displayName: 'نور' });

  await fixtures.call(host, 'startSession', { sessionId });

  expect(await listNoticeTitles(viewer)).toEqual(['\u200e\u2068نور\u2069 is live now']);
});

test('a cancellation is announced', async () => {
  await fixtures.call(host, 'endSession', { sessionId });

  expect(await listNoticeTitles(viewer)).toEqual(['Maya’s room was cancelled']);
});

test('a session that is not started within an hour lapses', async () => {
  await runScheduleAfter(2 * HOUR_MS);

  expect(await callAs(viewer, 'getSession', { sessionId })).toMatchObject({ endCause: 'lapsed' });
  expect(await getRefusalReason(callAs(host, 'startSession', { sessionId }))).toBe('session-ended');
});

test('a session that starts while it is being lapsed stays live', async () => {
  await callAs(host, 'startSession', { sessionId });

  await endSession(backend.context, sessionId, 'lapsed');

  expect(await callAs(viewer, 'getSession', { sessionId })).toMatchObject({ state: 'live' });
});
