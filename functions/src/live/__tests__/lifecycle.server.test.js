import { randomUUID } from 'node:crypto';
import { callAs, clock, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../common/time.js';
import { createSessionWithViewer } from './sessionHelpers.js';

const createRequest = (fields) => ({
  requestId: randomUUID(),
  type: 'video',
  title: 'Studio tour',
  access: 'free',
  ...fields,
});

describe('creating', () => {
  test('a repeated request creates one session', async () => {
    const host = await fixtures.createUser();
    const request = createRequest();

    await callAs(host, 'createSession', request);
    await callAs(host, 'createSession', request);

    expect(await fixtures.listDocuments('sessions')).toMatchObject([{ state: 'live' }]);
  });

  test.each([
    ['price-required', () => ({ access: 'exclusive' })],
    ['invalid-input', () => ({ title: '   ' })],
    ['schedule-out-of-range', () => ({ scheduledAt: clock.now() - 1 })],
    ['schedule-out-of-range', () => ({ scheduledAt: clock.now() + 31 * DAY_MS })],
  ])('request %# is refused with %s', async (expectedReason, getFields) => {
    const request = callAs(
      await fixtures.createUser(),
      'createSession',
      createRequest(getFields()),
    );

    expect(await getRefusalReason(request)).toBe(expectedReason);
  });

  test('a host cannot be live twice', async () => {
    const host = await fixtures.createUser();
    await fixtures.startSession({ host });

    const request = callAs(host, 'createSession', createRequest());

    expect(await getRefusalReason(request)).toBe('already-live');
  });
});

describe('listing', () => {
  test("a followed host's session comes before a larger one", async () => {
    const { viewer, sessionId } = await createSessionWithViewer();
    const followedSession = await fixtures.startSession();
    await fixtures.call(viewer, 'followUser', { userId: followedSession.hostId });

    expect(await callAs(viewer, 'listLiveSessions')).toMatchObject([
      { id: followedSession.id, viewerCount: 0 },
      { id: sessionId, viewerCount: 1 },
    ]);
  });

  test('scheduled sessions are listed on request and for their host', async () => {
    const viewer = await fixtures.createUser();
    const { hostId } = await fixtures.scheduleSession({ scheduledAt: clock.now() + HOUR_MS });

    expect(await callAs(viewer, 'listLiveSessions')).toHaveLength(0);
    expect(await callAs(viewer, 'listLiveSessions', { includesScheduled: true })).toHaveLength(1);
    expect(await callAs(viewer, 'listLiveSessions', { hostId })).toHaveLength(1);
  });

  test("a blocked host's session is not listed", async () => {
    const { host, viewer } = await createSessionWithViewer();

    await fixtures.blockUser(viewer, host.id);

    expect(await callAs(viewer, 'listLiveSessions')).toEqual([]);
  });
});

describe('ending', () => {
  test('only the host can end a session', async () => {
    const { viewer, callInSession } = await createSessionWithViewer();

    expect(await getRefusalReason(callInSession(viewer, 'endSession'))).toBe('host-only');
  });

  test('only the host gets the summary of viewers, loves and earnings', async () => {
    const { host, viewer, joinId, callInSession } = await createSessionWithViewer({ credits: 9 });
    await callInSession(viewer, 'sendLiveLoves', { requestId: randomUUID(), count: 7 });
    await callInSession(viewer, 'leaveSession', { joinId });
    clock.advance(MINUTE_MS);

    await callInSession(host, 'endSession');

    expect((await callInSession(host, 'getSession')).summary).toEqual({
      viewerCount: 1,
      loveCount: 7,
      earningsCents: 7,
      durationMs: MINUTE_MS,
    });
    expect((await callInSession(viewer, 'getSession')).summary).toBeNull();
  });

  test('a suspension ends the session, and loves and restarts are refused', async () => {
    const { host, viewer, callInSession, getSession } = await createSessionWithViewer({
      credits: 5,
    });

    await fixtures.suspendUser(host.id);

    expect(await getSession()).toMatchObject({ state: 'ended', endCause: 'suspended' });
    const love = callInSession(viewer, 'sendLiveLoves', { requestId: randomUUID(), count: 1 });
    expect(await getRefusalReason(love)).toBe('session-ended');
    const restart = callAs(host, 'createSession', createRequest());
    expect(await getRefusalReason(restart)).toBe('account-suspended');
  });
});

describe('heartbeats', () => {
  async function checkPresenceAfter(durationMs) {
    clock.advance(durationMs);
    await fixtures.runSchedule('checkLiveSessions');
  }

  test('a host silent for 89 s is away, and can return', async () => {
    const { host, sessionId, getMember } = await createSessionWithViewer();

    await checkPresenceAfter(89 * SECOND_MS);
    expect((await getMember(host)).status).toBe('left');

    await fixtures.joinSession(host, sessionId);
    expect((await getMember(host)).status).toBe('present');
  });

  test('a session ends when its host has been silent for 90 s', async () => {
    const { getSession } = await createSessionWithViewer();

    await checkPresenceAfter(90 * SECOND_MS);

    expect(await getSession()).toMatchObject({ state: 'ended', endCause: 'host-timeout' });
  });

  test('a silent viewer is no longer counted', async () => {
    const { host, sessionId, getSession, getMember } = await createSessionWithViewer();
    clock.advance(20 * SECOND_MS);
    await fixtures.sendHeartbeat(host, sessionId);

    await checkPresenceAfter(10 * SECOND_MS);

    expect((await getSession()).viewerCount).toBe(0);
    expect((await getMember(host)).status).toBe('present');
  });
});
