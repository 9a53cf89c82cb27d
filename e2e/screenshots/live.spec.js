import { goLive, openDevice, sendChat } from '../live/rooms.js';
import { expectMedia } from '../live/webRtc.js';
import { fixtures, navigate } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { takeScreenshots, takeScreenshotsWithText } from '../support/screenshot.js';
import {
  addAudience,
  liveTest as test,
  LONG_TITLE,
  makeCaptureFail,
  openCameraDevice,
} from './liveSetup.js';
import { LONG_NAME } from './sampleData.js';

const createViewer = () => fixtures.createUser({ displayName: 'Sam Okoro', credits: 120 });

test('livestream', async ({ openApp, createHost }) => {
  const hostPage = await openCameraDevice(openApp, await createHost());
  const page = await openDevice(openApp, await createViewer());
  const sessionId = await goLive(hostPage, { title: LONG_TITLE });
  await takeScreenshotsWithText(hostPage, 'Messages from your audience', 'live/room-host-empty');
  await getButton(hostPage, '0 viewers').click();
  await takeScreenshotsWithText(hostPage, 'Nobody’s here yet', 'live/viewers-empty');
  await getButton(hostPage, 'Close').click();

  await navigate(page, 'Session', { sessionId });
  await expectMedia(page);
  await addAudience(sessionId);
  await sendChat(hostPage, 'Welcome, everyone');
  await getButton(page, 'Send a love').click();
  await takeScreenshots(page, 'live/room-viewer');
  await takeScreenshots(hostPage, 'live/room-host');

  await getButton(hostPage, 'Mute chat').click();
  await page.getByPlaceholder('Chat is muted').waitFor();
  await takeScreenshots(page, 'live/room-chat-muted');

  await hostPage.getByRole('button', { name: /viewers/ }).click();
  await takeScreenshots(hostPage, 'live/viewers');
  await getButton(hostPage, 'Options for Sam Okoro').click();
  await takeScreenshots(hostPage, 'live/member-menu');
  await hostPage.getByRole('menuitem', { name: 'Remove from room' }).click();
  await takeScreenshotsWithText(page, 'You were removed', 'live/removed');

  await getButton(hostPage, 'Close').click();
  await getButton(hostPage, 'End').click();
  await takeScreenshotsWithText(hostPage, 'End your stream?', 'live/end-confirmation');
  await getButton(hostPage, 'End now').click();
  await takeScreenshotsWithText(hostPage, 'Earned', 'live/summary');
});

test('livestream without media', async ({ openApp, createHost }) => {
  const host = await createHost({ displayName: LONG_NAME });
  const viewer = await fixtures.createUser({ credits: 125_000 });
  await fixtures.buySubscription(viewer, host.id);
  const { id: sessionId } = await fixtures.startSession({ host, access: 'exclusive' });
  const page = await openApp(viewer, { route: 'Session', params: { sessionId } });
  await takeScreenshotsWithText(page, 'Connecting…', 'live/connecting');

  await page.context().setOffline(true);
  await takeScreenshotsWithText(page, 'Reconnecting…', 'live/reconnecting');
  await page.context().setOffline(false);

  await fixtures.updateDocument(`sessions/${sessionId}/members/${host.id}`, { status: 'left' });
  await fixtures.updateDocument(`sessions/${sessionId}`, { loveCount: 1_250_000 });
  await page.getByLabel('Chat message').fill('So glad I caught this one live! '.repeat(7));
  await takeScreenshotsWithText(page, 'The host will be right back', 'live/host-away');
});

for (const type of ['video', 'audio']) {
  test(`${type} room whose capture fails`, async ({ openApp, createHost }) => {
    const host = await createHost();
    const { id: sessionId } = await fixtures.startSession({ host, type });
    await addAudience(sessionId);
    const page = await openDevice(openApp, host);
    await makeCaptureFail(page);

    await navigate(page, 'Session', { sessionId });

    await takeScreenshotsWithText(page, 'didn’t start', `live/${type}-capture-failed`);
  });
}

test('audio room', async ({ openApp, createHost }) => {
  const host = await createHost({ displayName: 'Kwame Boateng', avatarPhoto: 'drum-room' });
  const viewer = await createViewer();
  const [hostPage, page] = await Promise.all(
    [host, viewer].map((user) => openDevice(openApp, user)),
  );
  const sessionId = await goLive(hostPage, { type: 'audio', title: 'Grooves for a lunch break' });
  const moderateUser = ({ id: userId }, action) =>
    fixtures.call(host, 'moderateMember', { sessionId, userId, action });
  await takeScreenshotsWithText(hostPage, 'People who join', 'live/audio-empty');

  await navigate(page, 'Session', { sessionId });
  await getButton(page, 'Raise hand').click();
  const [speaker] = await addAudience(sessionId);
  await moderateUser(speaker, 'invite');
  await fixtures.call(speaker, 'acceptInvitation', { sessionId });
  await moderateUser(speaker, 'mute');
  await takeScreenshots(hostPage, 'live/audio-host');
  await takeScreenshots(page, 'live/audio-listener');

  await moderateUser(viewer, 'invite');
  await takeScreenshotsWithText(page, 'invited you to speak', 'live/audio-invited');
  await getButton(page, 'Join as speaker').click();
  await takeScreenshotsWithText(page, 'Stop speaking', 'live/audio-speaker');
});
