import { randomUUID } from 'node:crypto';
import { callAs, clock, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { SECOND_MS } from '../../../common/time.js';
import { createSessionWithViewer } from './sessionHelpers.js';

function sendBatch(user, sessionId, count, requestId = randomUUID()) {
  return callAs(user, 'sendLiveLoves', { sessionId, requestId, count });
}

function sendBurst(user, sessionId) {
  return Promise.allSettled(Array.from({ length: 30 }, () => sendBatch(user, sessionId, 1)));
}

test('a batch moves its credits to the host and is counted', async () => {
  const { host, viewer, callInSession, getSession } = await createSessionWithViewer({ credits: 5 });

  await callInSession(viewer, 'sendLiveLoves', { requestId: randomUUID(), count: 3 });

  expect(await fixtures.getCredits(viewer.id)).toBe(2);
  expect(await fixtures.listDocuments('earnings')).toMatchObject([
    { creatorId: host.id, amountCents: 3 },
  ]);
  expect((await getSession()).loveCount).toBe(3);
});

test('30 loves in one second charge 10', async () => {
  const { viewer, sessionId } = await createSessionWithViewer({ credits: 50 });

  await sendBurst(viewer, sessionId);

  expect(await fixtures.getCredits(viewer.id)).toBe(40);
});

test('a burst never charges more than the balance', async () => {
  const { viewer, sessionId } = await createSessionWithViewer({ credits: 4 });

  await sendBurst(viewer, sessionId);

  expect(await fixtures.getCredits(viewer.id)).toBe(0);
  expect(await fixtures.listDocuments('earnings')).toHaveLength(4);
});

test('10 more loves are accepted one second later', async () => {
  const { viewer, sessionId } = await createSessionWithViewer({ credits: 50 });
  await sendBatch(viewer, sessionId, 10);
  clock.advance(SECOND_MS);

  await sendBatch(viewer, sessionId, 10);

  expect(await fixtures.getCredits(viewer.id)).toBe(30);
});

test('a repeated batch charges nothing', async () => {
  const { viewer, sessionId } = await createSessionWithViewer({ credits: 50 });
  const requestId = randomUUID();
  await sendBatch(viewer, sessionId, 10, requestId);

  expect(await sendBatch(viewer, sessionId, 10, requestId)).toEqual({
    credits: 40,
    isDuplicate: true,
  });
});

test('a host cannot love their own session', async () => {
  const { host, sessionId } = await createSessionWithViewer({ credits: 5 });

  expect(await getRefusalReason(sendBatch(host, sessionId, 1))).toBe('own-content');
});

test('a blocked viewer cannot send loves', async () => {
  const { viewer, sessionId, moderateMember } = await createSessionWithViewer({ credits: 5 });

  await moderateMember('block');

  expect(await getRefusalReason(sendBatch(viewer, sessionId, 1))).toBe('not-in-session');
});
