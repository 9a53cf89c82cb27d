import { HOUR_MS } from '../../functions/common/time.js';
import { getButton, goLive, openDevice, sendChat } from '../live/rooms.js';
import { expectMedia } from '../live/webRtc.js';
import { fixtures, navigate, test } from '../support/app.js';
import { takeScreenshots, takeStateScreenshots } from '../support/screenshot.js';

const LONG_TITLE =
  'Packing for a three-day ridge walk: every item, its weight, and what stays home';
const CHAT = [
  ['priya', 'Hello from Mumbai!'],
  ['omar', 'ما أجمل هذا المنظر'],
  ['chloe', 'Which sleeping bag would you take for October? Mine was far too cold last year 🥶'],
];

async function addAudience(sessionId) {
  for (const [id, text] of CHAT) {
    await fixtures.joinSession({ id }, sessionId);
    await fixtures.sendChatMessage({ id }, sessionId, text);
  }
}

test('go live', async ({ openApp }) => {
  const deniedPage = await openApp({ id: 'sam' }, { route: 'GoLive', params: { type: 'video' } });
  await deniedPage.getByText('Camera access is off').waitFor();
  await takeScreenshots(deniedPage, 'live/go-live-denied');

  const page = await openDevice(openApp, { id: 'maya' });
  await navigate(page, 'GoLive', { type: 'video' });
  await getButton(page, 'Flip camera').waitFor();
  await takeScreenshots(page, 'live/go-live');
  await page.context().setOffline(true);
  await takeScreenshots(page, 'live/go-live-offline');
  await page.context().setOffline(false);

  await navigate(page, 'GoLive', { type: 'audio' });
  await page.getByLabel('Title').fill('Trail stories');
  await getButton(page, 'Later').click();
  await takeScreenshots(page, 'live/go-live-schedule');
  await getButton(page, 'Schedule').click();
  await getButton(page, 'Start now').waitFor();
  await takeScreenshots(page, 'live/scheduled-host');
});

test('live room', async ({ openApp }) => {
  const [hostPage, page] = await Promise.all(
    ['maya', 'sam'].map((id) => openDevice(openApp, { id })),
  );
  const sessionId = await goLive(hostPage, { title: LONG_TITLE });
  await navigate(page, 'Session', { sessionId });
  await expectMedia(page);
  await addAudience(sessionId);
  await sendChat(hostPage, 'Welcome, everyone');
  await getButton(page, 'Send a love').click();
  await takeScreenshots(page, 'live/room-viewer');
  await takeScreenshots(hostPage, 'live/room-host');

  await hostPage.getByRole('button', { name: /viewers/ }).click();
  await takeScreenshots(hostPage, 'live/viewers');
  await getButton(hostPage, 'Options for Sam Rivera').click();
  await takeScreenshots(hostPage, 'live/member-menu');
  await hostPage.getByRole('menuitem', { name: 'Remove from room' }).click();
  await page.getByText('You were removed').waitFor();
  await takeScreenshots(page, 'live/removed');

  await getButton(hostPage, 'Close').click();
  await getButton(hostPage, 'End').click();
  await getButton(hostPage, 'End now').click();
  await hostPage.getByText('Earned').waitFor();
  await takeScreenshots(hostPage, 'live/summary');
});

test('audio room', async ({ openApp }) => {
  const host = { id: 'kofi_drums' };
  const [hostPage, page] = await Promise.all(
    [host, { id: 'sam' }].map((user) => openDevice(openApp, user)),
  );
  const sessionId = await goLive(hostPage, { type: 'audio', title: 'Grooves for a lunch break' });
  const moderate = (userId, action) =>
    fixtures.call(host, 'moderateMember', { sessionId, userId, action });
  await navigate(page, 'Session', { sessionId });
  await getButton(page, 'Raise hand').click();
  await addAudience(sessionId);
  await moderate('priya', 'invite');
  await fixtures.call({ id: 'priya' }, 'acceptInvitation', { sessionId });
  await moderate('priya', 'mute');
  await takeScreenshots(hostPage, 'live/audio-host');

  await moderate('sam', 'invite');
  await takeScreenshots(page, 'live/audio-invited');
  await getButton(page, 'Join as speaker').click();
  await getButton(page, 'Stop speaking').waitFor();
  await takeScreenshots(page, 'live/audio-speaker');
});

test('session states', async ({ openApp }) => {
  const host = await fixtures.createUser({
    displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff',
    subPriceCents: 9900,
  });
  const options = { host, title: LONG_TITLE, access: 'exclusive' };
  const scheduled = await fixtures.scheduleSession({
    ...options,
    scheduledAt: Date.now() + HOUR_MS,
  });
  const locked = await fixtures.startSession(options);
  const page = await openApp({ id: 'sam' });
  const params = { sessionId: scheduled.id };
  await takeStateScreenshots(page, 'live/session', {
    route: 'Session',
    params,
    callable: 'getSession',
  });
  await getButton(page, 'Remind me').waitFor();
  await takeScreenshots(page, 'live/scheduled');

  await navigate(page, 'Session', { sessionId: locked.id });
  await page.getByText('For subscribers only').waitFor();
  await takeScreenshots(page, 'live/locked');

  const { id: sessionId } = await fixtures.startSession({ host: { id: 'noor_cooks' } });
  await fixtures.updateDocument(`sessions/${sessionId}`, {
    isHostAway: true,
    loveCount: 1_250_000,
  });
  await navigate(page, 'Session', { sessionId });
  await page.getByText('The host will be right back').waitFor();
  await takeScreenshots(page, 'live/host-away');

  await navigate(page, 'Profile', { userId: host.id });
  await page.getByText('Livestream', { exact: true }).last().waitFor();
  await takeScreenshots(page, 'live/profile-rows');
  await navigate(page, 'Tabs', { screen: 'Explore' });
  await page.getByText('Ask me anything').last().waitFor();
  await takeScreenshots(page, 'live/explore-rows');

  const homePage = await openApp({ id: 'sam' });
  await homePage.getByLabel('Noor Haddad is live').waitFor();
  await takeScreenshots(homePage, 'live/story-bar');
});

test('leaving a session', async ({ openApp }) => {
  const viewer = await fixtures.createUser();
  const page = await openApp(viewer);
  const captureState = async (text, name) => {
    await page.getByText(text).waitFor();
    await takeScreenshots(page, `live/${name}`);
  };
  const host = { id: 'yuki_brews' };
  const { id: sessionId } = await fixtures.startSession({ host, title: 'Dialling in a new bean' });
  const setCapacity = (capacity) => fixtures.updateDocument(`sessions/${sessionId}`, { capacity });

  await setCapacity(0);
  await navigate(page, 'Session', { sessionId });
  await captureState('This room is full', 'full');
  await setCapacity(1);
  await getButton(page, 'Try again').click();
  await captureState('Connecting…', 'connecting');
  await page.context().setOffline(true);
  await captureState('Reconnecting…', 'reconnecting');
  await page.context().setOffline(false);
  await fixtures.call(host, 'moderateMember', { sessionId, userId: viewer.id, action: 'block' });
  await captureState('The host has blocked you', 'blocked');

  await fixtures.call(host, 'endSession', { sessionId });
  const latePage = await openApp({ id: 'sam' }, { route: 'Session', params: { sessionId } });
  await latePage.getByText('This stream has ended').waitFor();
  await takeScreenshots(latePage, 'live/ended');
});
