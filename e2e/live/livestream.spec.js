import { MAX_CHAT_MESSAGE_LENGTH } from '../../functions/common/limits.js';
import { expect, fixtures, navigate, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import {
  chooseMemberAction,
  goLive,
  joinSimultaneously,
  openDevice,
  sendChat,
  startRoom,
} from './rooms.js';
import {
  countLiveCaptureTracks,
  expectMedia,
  ignoreServerControls,
  pollMediaStat,
} from './webRtc.js';

const EJECTION_LIMIT_MS = 3000;
const BLOCKED_MESSAGE = 'The host has blocked you from it.';

test(
  'a blocked viewer is ejected and cannot rejoin',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const room = await startRoom(openApp, [{ displayName: 'Troll' }, { displayName: 'Sam' }]);
    const [blockedPage, otherPage] = room.viewerPages;
    await sendChat(blockedPage, 'first!');
    await otherPage.getByText('first!').waitFor();
    await ignoreServerControls(blockedPage);
    await chooseMemberAction(room.hostPage, 'Troll: first!', 'Block from room');

    await getButton(room.hostPage, 'Block').click();

    await expect(blockedPage.getByText(BLOCKED_MESSAGE)).toBeVisible({
      timeout: EJECTION_LIMIT_MS,
    });
    await pollMediaStat(room.hostPage, 'outboundCount').toBe(1);
    await expect(otherPage.getByText('first!')).toBeHidden();
    await expectMedia(otherPage);
    await getButton(blockedPage, 'Go back').click();
    await navigate(blockedPage, 'Session', { sessionId: room.sessionId });
    await expect(blockedPage.getByText(BLOCKED_MESSAGE)).toBeVisible();
  },
);

test('a denied camera shows an explanation', { tag: '@acceptance' }, async ({ openApp }) => {
  const user = await fixtures.createUser();

  const page = await openApp(user, { route: 'GoLive', params: { type: 'video' }, permissions: [] });

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(getButton(page, 'Go live')).toBeDisabled();
});

test('a burst of 30 taps charges 10 loves, which the host sees and earns', async ({ openApp }) => {
  const { hostPage, viewers, viewerPages } = await startRoom(openApp, [{ credits: 50 }]);
  await viewerPages[0].getByLabel('50 loves left').last().waitFor();

  await getButton(viewerPages[0], 'Send a love').evaluate((button) => {
    for (let tapIndex = 0; tapIndex < 30; tapIndex += 1) button.click();
  });

  await expect(hostPage.getByTestId('rising-heart')).toHaveCount(10);
  await getButton(hostPage, 'End').click();
  await getButton(hostPage, 'End now').click();
  await expect(hostPage.getByLabel('Earned: $0.10')).toBeVisible();
  await expect(viewerPages[0].getByText('This stream has ended')).toBeVisible();
  expect(await fixtures.getCredits(viewers[0].id)).toBe(40);
  expect(await countLiveCaptureTracks(hostPage)).toBe(0);
});

test('an exclusive stream gives no media or chat until the viewer subscribes', async ({
  openApp,
}) => {
  const host = await fixtures.createUser({ subPriceCents: 499 });
  const viewer = await fixtures.createUser();
  const [hostPage, page] = await Promise.all(
    [host, viewer].map((user) => openDevice(openApp, user)),
  );
  const sessionId = await goLive(hostPage, { isExclusive: true });
  await sendChat(hostPage, 'just for subscribers');

  await navigate(page, 'Session', { sessionId });

  await expect(page.getByText('For subscribers only')).toBeVisible();
  await expect(page.getByText('just for subscribers')).toBeHidden();
  expect(await page.evaluate(() => globalThis.recordedPeers.length)).toBe(0);

  await getButton(page, 'Subscribe · $4.99/month').click();
  await fixtures.buySubscription(viewer, host.id);
  await getButton(page, 'Close').last().click();
  await expect(page.getByText('just for subscribers')).toBeVisible();
  await expectMedia(page);
});

test('a stream resumes when its host returns', async ({ openApp }) => {
  const { host, sessionId, hostPage, viewerPages } = await startRoom(openApp, [{}]);
  const { joinId } = await fixtures.getDocument(`sessions/${sessionId}/members/${host.id}`);
  await hostPage.route('**/joinSession', (route) => route.abort());

  await fixtures.call(host, 'leaveSession', { sessionId, joinId });

  await expect(viewerPages[0].getByText('The host will be right back')).toBeVisible();
  await expect(hostPage.getByText('Reconnecting…', { exact: true })).toBeVisible();
  await hostPage.unroute('**/joinSession');
  await expectMedia(viewerPages[0]);
  await expect(viewerPages[0].getByText('The host will be right back')).toBeHidden();
});

test('viewers who join at the same moment as the host all receive the stream', async ({
  openApp,
}) => {
  const viewerPages = await joinSimultaneously(openApp, { viewerCount: 2 });

  await Promise.all(viewerPages.map((page) => expectMedia(page)));
});

test('the host restores a publication that another device overwrote', async ({ openApp }) => {
  const { host, sessionId } = await startRoom(openApp, [], { type: 'audio' });
  const memberPath = `sessions/${sessionId}/members/${host.id}`;
  const getPublicationId = async () => (await fixtures.getDocument(memberPath)).publicationId;
  await expect.poll(getPublicationId).not.toBeNull();
  const publicationId = await getPublicationId();

  await fixtures.updateDocument(memberPath, { publicationId: 'other-device' });

  await expect.poll(getPublicationId).toBe(publicationId);
});

test.describe('chat field', () => {
  async function openChat(openApp) {
    const { id: sessionId } = await fixtures.startSession();
    const viewer = await fixtures.createUser();
    const viewport = { width: 360, height: 640 };
    const page = await openApp(viewer, { route: 'Session', params: { sessionId }, viewport });
    return { page, sessionId, viewer, field: page.getByLabel('Chat message') };
  }

  test('accepts 200 characters ending in an emoji, and refuses one more', async ({ openApp }) => {
    const { page, sessionId, field } = await openChat(openApp);
    const text = `${'a'.repeat(MAX_CHAT_MESSAGE_LENGTH - 2)}😀`;

    await field.fill(`a${text}`);
    await expect(page.getByText('201/200')).toBeVisible();
    await expect(getButton(page, 'Send')).toBeDisabled();

    await sendChat(page, text);
    await expect
      .poll(() => fixtures.listDocuments(`sessions/${sessionId}/messages`))
      .toMatchObject([{ text }]);
  });

  test('stays visible with Send in the space that a keyboard leaves', async ({ openApp }) => {
    const { page, sessionId, viewer, field } = await openChat(openApp);
    for (let index = 0; index < 10; index += 1) {
      await fixtures.sendChatMessage(viewer, sessionId, `message ${index}`);
    }
    await field.fill('hello');

    await page.setViewportSize({ width: 360, height: 640 - 320 });

    await expect(field).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Send')).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('message 9')).toBeInViewport();
  });
});
