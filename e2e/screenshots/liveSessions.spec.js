import { HOUR_MS } from '../../functions/common/time.js';
import { goLive, openDevice } from '../live/rooms.js';
import { fixtures, getCallableUrl, navigate } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import {
  takeScreenshots,
  takeScreenshotsWithText,
  takeStateScreenshots,
} from '../support/screenshot.js';
import { liveTest as test, LONG_TITLE, makeCaptureFail, openCameraDevice } from './liveSetup.js';
import { LONG_NAME } from './sampleData.js';

const getStartTime = () => Date.now() + 3 * HOUR_MS;

async function openSession(openApp, { id: sessionId }, user) {
  return openApp(user ?? (await fixtures.createUser()), {
    route: 'Session',
    params: { sessionId },
  });
}

test('go live', async ({ openApp, createHost }) => {
  const page = await openCameraDevice(openApp, await createHost());
  await navigate(page, 'GoLive', { type: 'video' });
  await getButton(page, 'Flip camera').waitFor();
  await takeScreenshots(page, 'live/go-live');

  await getButton(page, 'Go live').click();
  await takeScreenshotsWithText(page, 'Add a title', 'live/go-live-invalid');

  await page.getByLabel('Title').fill(LONG_TITLE);
  await page.route(getCallableUrl('createSession'), (route) => route.abort());
  await getButton(page, 'Go live').click();
  await page.getByRole('alert').waitFor();
  await takeScreenshots(page, 'live/go-live-error');

  await page.context().setOffline(true);
  await takeScreenshotsWithText(page, 'You’re offline', 'live/go-live-offline');
});

test('go live without a camera', async ({ openApp }) => {
  const user = await fixtures.createUser();
  const deniedPage = await openApp(user, { route: 'GoLive', params: { type: 'video' } });
  await takeScreenshotsWithText(deniedPage, 'Camera access is off', 'live/go-live-denied');

  const page = await openDevice(openApp, user);
  await makeCaptureFail(page);
  await navigate(page, 'GoLive', { type: 'video' });
  await takeScreenshotsWithText(page, 'didn’t start', 'live/go-live-capture-failed');
});

test('audio room without a microphone', async ({ openApp }) => {
  const user = await fixtures.createUser();
  const page = await openApp(user, { route: 'GoLive', params: { type: 'audio' } });
  await takeScreenshotsWithText(page, 'Microphone access is off', 'live/go-live-audio-denied');
});

test('scheduling an audio room', async ({ openApp, createHost }) => {
  const page = await openDevice(openApp, await createHost());
  await navigate(page, 'GoLive', { type: 'audio' });
  await takeScreenshotsWithText(page, 'Your microphone is ready', 'live/go-live-audio');

  await page.getByLabel('Title').fill('قصص من الطريق');
  await getButton(page, 'Later').click();
  await takeScreenshots(page, 'live/go-live-schedule');
  await getButton(page, 'Schedule').click();
  await takeScreenshotsWithText(page, 'Start now', 'live/scheduled-host');

  await getButton(page, 'Start now').click();
  await takeScreenshotsWithText(page, 'Your microphone is ready', 'live/go-live-scheduled');
});

test('scheduled session', async ({ openApp, createHost }) => {
  const host = await createHost({ displayName: LONG_NAME, subPriceCents: 9900 });
  const options = { host, title: LONG_TITLE, access: 'exclusive', scheduledAt: getStartTime() };
  const { id: sessionId } = await fixtures.scheduleSession(options);
  const page = await openApp(await fixtures.createUser());
  const target = { route: 'Session', params: { sessionId }, callable: 'getSession' };
  await takeStateScreenshots(page, 'live/session', target);
  await takeScreenshotsWithText(page, 'Remind me', 'live/scheduled');

  await fixtures.call(host, 'endSession', { sessionId });
  await takeScreenshotsWithText(page, 'was cancelled', 'live/cancelled');
});

test('refused session', async ({ openApp, createHost }) => {
  const host = await createHost({ displayName: LONG_NAME, subPriceCents: 9900 });
  const session = await fixtures.startSession({ host, title: LONG_TITLE, access: 'exclusive' });
  const page = await openSession(openApp, session);
  await takeScreenshotsWithText(page, 'For subscribers only', 'live/locked');

  await fixtures.updateDocument(`sessions/${session.id}`, { capacity: 0 });
  await takeScreenshotsWithText(await openSession(openApp, session), 'is full', 'live/locked-full');

  await navigate(page, 'Session', { sessionId: 'missing' });
  await takeScreenshotsWithText(page, 'This room isn’t available', 'live/unavailable');
});

test('leaving a session', async ({ openApp, createHost }) => {
  const [host, viewer] = await Promise.all([createHost(), fixtures.createUser()]);
  const session = await fixtures.startSession({ host, title: 'Dialling in a new bean' });
  const sessionId = session.id;
  const setCapacity = (capacity) => fixtures.updateDocument(`sessions/${sessionId}`, { capacity });

  await setCapacity(0);
  const page = await openSession(openApp, session, viewer);
  await takeScreenshotsWithText(page, 'This room is full', 'live/full');

  await setCapacity(1);
  await getButton(page, 'Try again').click();
  await page.getByText('Connecting…').waitFor();
  await fixtures.joinSession(viewer, sessionId);
  await takeScreenshotsWithText(page, 'You left this room', 'live/superseded');

  await fixtures.call(host, 'moderateMember', { sessionId, userId: viewer.id, action: 'block' });
  await takeScreenshotsWithText(page, 'The host has blocked you', 'live/blocked');

  await fixtures.call(host, 'endSession', { sessionId });
  await takeScreenshotsWithText(await openSession(openApp, session), 'has ended', 'live/ended');
});

test('sessions in lists', async ({ openApp, createHost }) => {
  const host = await createHost();
  const viewer = await fixtures.createUser();
  await fixtures.followUser(viewer, host.id);
  await fixtures.scheduleSession({ host, title: 'قصص من الطريق', scheduledAt: getStartTime() });
  const options = { host, type: 'audio', title: LONG_TITLE, access: 'exclusive' };
  const { id: sessionId } = await fixtures.startSession(options);
  await fixtures.updateDocument(`sessions/${sessionId}`, { viewerCount: 12_400 });

  const page = await openApp(viewer);
  await page.getByLabel('Elena Marsh is live').waitFor();
  await takeScreenshots(page, 'live/story-bar');

  await navigate(page, 'Profile', { userId: host.id });
  await page
    .getByText('12.4K listening')
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await takeScreenshots(page, 'live/profile-rows');
});

test('another session, opened while hosting', async ({ openApp, createHost }) => {
  const { id: sessionId } = await fixtures.startSession({ host: await createHost() });
  const page = await openCameraDevice(openApp, await createHost());
  await goLive(page);
  await navigate(page, 'Session', { sessionId });
  await takeScreenshotsWithText(page, 'You’re live right now', 'live/hosting-elsewhere');
});

for (const [endCause, text] of [
  ['lapsed', 'within an hour'],
  ['host-timeout', 'your connection was lost'],
]) {
  test(`session ended by ${endCause}`, async ({ openApp, createHost }) => {
    const host = await createHost();
    const session =
      endCause === 'lapsed'
        ? await fixtures.scheduleSession({ host, scheduledAt: getStartTime() })
        : await fixtures.startSession({ host });
    await fixtures.call(host, 'endSession', { sessionId: session.id });
    await fixtures.updateDocument(`sessions/${session.id}`, { endCause });
    const page = await openSession(openApp, session, host);
    await takeScreenshotsWithText(page, text, `live/${endCause}`);
  });
}
