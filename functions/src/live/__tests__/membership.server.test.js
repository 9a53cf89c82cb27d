import { randomUUID } from 'node:crypto';
import { callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { matchesHiddenWordDigest } from '../../../common/hiddenWordDigests.js';
import { DIRECT_CAPACITY } from '../../../common/liveSessions.js';
import { createSessionWithViewer, joinNewViewers } from './sessionHelpers.js';

const getJoinRefusal = (user, sessionId) => getRefusalReason(fixtures.joinSession(user, sessionId));

test('a non-subscriber cannot join an exclusive session', async () => {
  const viewer = await fixtures.createUser();
  const { id: sessionId } = await fixtures.startSession({ access: 'exclusive' });

  expect(await getJoinRefusal(viewer, sessionId)).toBe('session-locked');
  expect(await callAs(viewer, 'getSession', { sessionId })).toMatchObject({ isLocked: true });
});

test('a subscriber whose access ends is ejected from an exclusive session', async () => {
  const { host, viewer, getMember } = await createSessionWithViewer({ access: 'exclusive' });
  await fixtures.updateDocument(`subscriptions/${viewer.id}_${host.id}`, { state: 'expired' });

  await fixtures.runSchedule('checkLiveSessions');

  expect((await getMember()).status).toBe('locked');
  expect((await getMember(host)).status).toBe('present');
});

test('a full session refuses a new viewer and readmits a present one', async () => {
  const { viewer, sessionId } = await createSessionWithViewer();
  await joinNewViewers(sessionId, DIRECT_CAPACITY.video - 1);

  expect(await getJoinRefusal(await fixtures.createUser(), sessionId)).toBe('session-full');
  expect(await fixtures.joinSession(viewer, sessionId)).toMatchObject({ transport: 'direct' });
});

test('a session reports that it is full before anyone pays to join it', async () => {
  const { sessionId, viewer, callInSession } = await createSessionWithViewer();
  expect((await callInSession(viewer, 'getSession')).isFull).toBe(false);

  await fixtures.updateDocument(`sessions/${sessionId}`, { capacity: 1 });

  expect((await callInSession(viewer, 'getSession')).isFull).toBe(true);
});

test('leaving on an earlier device does not end a later visit', async () => {
  const { viewer, sessionId, joinId, callInSession, getMember } = await createSessionWithViewer();
  await fixtures.joinSession(viewer, sessionId);

  await callInSession(viewer, 'leaveSession', { joinId });

  expect((await getMember()).status).toBe('present');
});

test("a session carries digests of the host's hidden words", async () => {
  const host = await fixtures.createUser();
  await fixtures.updateDocument(`users/${host.id}/preferences/safety`, { hiddenWords: 'spoiler' });
  const { id } = await fixtures.startSession({ host });

  const { hiddenWordDigests } = await fixtures.getDocument(`sessions/${id}`);

  expect(matchesHiddenWordDigest('Spoiler!', hiddenWordDigests)).toBe(true);
});

describe('host controls', () => {
  test('a blocked viewer cannot rejoin', async () => {
    const { viewer, sessionId, moderateMember } = await createSessionWithViewer();

    await moderateMember('block');

    expect(await getJoinRefusal(viewer, sessionId)).toBe('session-blocked');
  });

  test("a block hides the viewer's messages", async () => {
    const { viewer, sessionId, moderateMember, listDocuments } = await createSessionWithViewer();
    await fixtures.sendChatMessage(viewer, sessionId, 'spam');

    await moderateMember('block');

    expect(await listDocuments('messages')).toMatchObject([{ text: 'spam', isHidden: true }]);
  });

  test.each(['block', 'remove'])("%s deletes the viewer's signals", async (action) => {
    const { viewer, sessionId, moderateMember, listDocuments } = await createSessionWithViewer();
    await fixtures.updateDocument(`sessions/${sessionId}/signals/offer`, { senderId: viewer.id });

    await moderateMember(action);

    expect(await listDocuments('signals')).toEqual([]);
  });

  test('a removed viewer can rejoin, with their chat still muted', async () => {
    const { viewer, sessionId, moderateMember, getMember } = await createSessionWithViewer();
    await moderateMember('muteChat');
    await moderateMember('remove');
    expect((await getMember()).status).toBe('removed');

    await fixtures.joinSession(viewer, sessionId);

    expect(await getMember()).toMatchObject({ status: 'present', isChatMuted: true });
  });

  test.each([
    ['moderateMember', { userId: 'someone', action: 'block' }],
    ['setSessionChatMuted', { isChatMuted: true }],
  ])('a viewer cannot call %s', async (name, data) => {
    const { viewer, callInSession } = await createSessionWithViewer();

    expect(await getRefusalReason(callInSession(viewer, name, data))).toBe('host-only');
  });

  test('the host cannot block themselves', async () => {
    const { host, moderateMember } = await createSessionWithViewer();

    expect(await getRefusalReason(moderateMember('block', host))).toBe('not-in-session');
  });
});

describe('account changes', () => {
  test.each(['host', 'viewer'])('a user block by the %s ejects the viewer', async (blockerRole) => {
    const { host, viewer, sessionId, getMember } = await createSessionWithViewer();
    const [blocker, blocked] = blockerRole === 'host' ? [host, viewer] : [viewer, host];

    await fixtures.blockUser(blocker, blocked.id);

    expect((await getMember()).status).toBe('unavailable');
    expect(await getJoinRefusal(viewer, sessionId)).toBe('session-not-found');
  });

  test('a suspended viewer is ejected', async () => {
    const { viewer, getMember } = await createSessionWithViewer();

    await fixtures.suspendUser(viewer.id);

    expect((await getMember()).status).toBe('unavailable');
  });

  test("deleting an account anonymises the viewer's messages and loves", async () => {
    const room = await createSessionWithViewer({ credits: 1 });
    await fixtures.sendChatMessage(room.viewer, room.sessionId, 'hello');
    await room.callInSession(room.viewer, 'sendLiveLoves', { requestId: randomUUID(), count: 1 });

    await fixtures.deleteAccount(room.viewer);

    const anonymous = { userId: null, displayName: null };
    expect(await room.listDocuments('messages')).toMatchObject([{ ...anonymous, text: 'hello' }]);
    expect(await room.listDocuments('loveBatches')).toMatchObject([anonymous]);
    expect(await room.getMember()).toBeNull();
  });

  test("deleting the host's account ends the session and erases its title", async () => {
    const { host, getSession } = await createSessionWithViewer();

    await fixtures.deleteAccount(host);

    expect(await getSession()).toMatchObject({ state: 'ended', title: '' });
  });
});
