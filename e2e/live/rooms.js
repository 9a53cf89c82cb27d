import { fixtures, navigate } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { expectMedia, recordMedia } from './webRtc.js';

const START_LABELS = { video: 'Go live', audio: 'Start room' };

/** Opens the app as `user`, with a fake camera and microphone and with its WebRTC objects recorded. */
export async function openDevice(openApp, user, options) {
  const page = await openApp(user, { permissions: ['camera', 'microphone'], ...options });
  await recordMedia(page);
  return page;
}

/** Starts a session through the Go Live screen, and returns its id. */
export async function goLive(page, { type = 'video', title = 'Studio tour', isExclusive } = {}) {
  await navigate(page, 'GoLive', { type });
  await page.getByLabel('Title').fill(title);
  if (isExclusive) await getButton(page, 'Exclusive').click();
  await getButton(page, START_LABELS[type]).click();
  await getButton(page, 'End').waitFor();
  return page.evaluate(() => globalThis.fondlyDev.navigationRef.getCurrentRoute().params.sessionId);
}

/**
 * Starts a session with one viewer for each of `viewerOptions`, and returns once all receive its media.
 * They join at the same moment, while the host is still publishing.
 */
export async function startRoom(openApp, viewerOptions, options = {}) {
  const host = await fixtures.createUser({ displayName: 'Maya', subPriceCents: 499 });
  const viewers = await Promise.all(viewerOptions.map((user) => fixtures.createUser(user)));
  const [hostPage, ...viewerPages] = await Promise.all(
    [host, ...viewers].map((user) => openDevice(openApp, user)),
  );
  const sessionId = await goLive(hostPage, options);
  await Promise.all(
    viewerPages.map(async (page) => {
      await navigate(page, 'Session', { sessionId });
      await expectMedia(page, options.type);
    }),
  );
  return { sessionId, host, viewers, hostPage, viewerPages };
}

export async function sendChat(page, text) {
  await page.getByLabel('Chat message').fill(text);
  await getButton(page, 'Send').click();
}

/** Opens the menu of the member or message whose label matches `name`, and chooses `action`. */
export async function chooseMemberAction(page, name, action) {
  await page.getByRole('button', { name }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

/** Starts an audio room, and returns once the host hears Kofi, a guest speaker. */
export async function startRoomWithSpeaker(openApp, listenerOptions = []) {
  const viewerOptions = [{ displayName: 'Kofi' }, ...listenerOptions];
  const { hostPage, viewerPages } = await startRoom(openApp, viewerOptions, { type: 'audio' });
  const [speakerPage, ...listenerPages] = viewerPages;
  await getButton(speakerPage, 'Raise hand').click();
  await chooseMemberAction(hostPage, 'Kofi, Hand raised', 'Invite to speak');
  await getButton(speakerPage, 'Join as speaker').click();
  await expectMedia(hostPage, 'audio');
  return { hostPage, speakerPage, listenerPages };
}

/** Opens a livestream on the devices of its host and its viewers at once, and returns the viewers' pages. */
export async function joinSimultaneously(openApp, { viewerCount }) {
  const { id: sessionId, hostId } = await fixtures.startSession();
  const viewers = await Promise.all(
    Array.from({ length: viewerCount }, () => fixtures.createUser()),
  );
  const pages = await Promise.all(
    [{ id: hostId }, ...viewers].map((user) => openDevice(openApp, user)),
  );
  await Promise.all(pages.map((page) => navigate(page, 'Session', { sessionId })));
  return pages.slice(1);
}
