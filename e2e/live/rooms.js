import { expect, fixtures, navigate } from '../support/app.js';

const START_LABELS = { video: 'Go live', audio: 'Start room' };

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Opens the app as `user`, with a fake camera and microphone and with its WebRTC objects recorded. */
export async function openDevice(openApp, user, options) {
  const page = await openApp(user, { permissions: ['camera', 'microphone'], ...options });
  await recordMedia(page);
  return page;
}

export function recordMedia(page) {
  return page.evaluate(recordMediaObjects);
}

/** Starts a session through the Go Live screen, and returns its id. */
export async function goLive(page, { type = 'video', title = 'Studio tour', isExclusive } = {}) {
  await navigate(page, 'GoLive', { type });
  await page.getByLabel('Title').fill(title);
  if (isExclusive) await getButton(page, 'Exclusive').click();
  await getButton(page, START_LABELS[type]).click();
  await getButton(page, 'End').waitFor();
  const sessionId = await page.evaluate(
    () => globalThis.fondlyDev.navigationRef.getCurrentRoute().params.sessionId,
  );
  await waitForPublication(sessionId);
  return sessionId;
}

/** The emulator can miss a write that commits while a listener registers, so viewers join after this one. */
async function waitForPublication(sessionId) {
  const listMembers = () => fixtures.listDocuments(`sessions/${sessionId}/members`);
  await expect
    .poll(async () => (await listMembers()).some((member) => member.publicationId))
    .toBe(true);
}

/** Starts a session and returns once each viewer, created from `viewerOptions`, receives its media. */
export async function startRoom(openApp, viewerOptions, options = {}) {
  const host = await fixtures.createUser({ displayName: 'Maya', subPriceCents: 499 });
  const viewers = await Promise.all(viewerOptions.map((user) => fixtures.createUser(user)));
  const [hostPage, ...viewerPages] = await Promise.all(
    [host, ...viewers].map((user) => openDevice(openApp, user)),
  );
  const sessionId = await goLive(hostPage, options);
  for (const page of viewerPages) {
    await navigate(page, 'Session', { sessionId });
    await expectMedia(page, options.type);
  }
  return { sessionId, host, viewers, hostPage, viewerPages };
}

/** Sums the WebRTC statistics of the page's connected peers. */
export function getMediaStats(page) {
  return page.evaluate(async () => {
    const peers = globalThis.recordedPeers.filter((peer) => peer.connectionState === 'connected');
    const reports = (await Promise.all(peers.map((peer) => peer.getStats()))).flatMap((stats) => [
      ...stats.values(),
    ]);
    const filterReports = (type) => reports.filter((report) => report.type === type);
    const sumInbound = (field) =>
      filterReports('inbound-rtp').reduce((sum, report) => sum + (report[field] ?? 0), 0);
    const countAudio = (type) => filterReports(type).filter(({ kind }) => kind === 'audio').length;
    return {
      framesDecoded: sumInbound('framesDecoded'),
      audioEnergy: sumInbound('totalAudioEnergy'),
      inboundCount: countAudio('inbound-rtp'),
      outboundCount: countAudio('outbound-rtp'),
    };
  });
}

export function pollMediaStat(page, name) {
  return expect.poll(async () => (await getMediaStats(page))[name], { intervals: [100] });
}

/** Waits until the page receives new sound and, for `video`, decodes new frames. */
export async function expectMedia(page, type = 'video') {
  const before = await getMediaStats(page);
  await pollMediaStat(page, 'audioEnergy').toBeGreaterThan(before.audioEnergy);
  if (type === 'video') {
    await pollMediaStat(page, 'framesDecoded').toBeGreaterThan(before.framesDecoded);
  }
}

export function countLiveCaptureTracks(page) {
  return page.evaluate(
    () => globalThis.recordedTracks.filter((track) => track.readyState === 'live').length,
  );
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

export async function promoteListener(hostPage, listenerPage, name) {
  await chooseMemberAction(hostPage, name, 'Invite to speak');
  await getButton(listenerPage, 'Join as speaker').click();
}

/** Makes the page keep its connections and microphone on, like a modified app that ignores the server. */
export function ignoreServerControls(page) {
  return page.evaluate(() => {
    const ignoreCall = () => {};
    for (const peer of globalThis.recordedPeers) peer.close = ignoreCall;
    for (const track of globalThis.recordedTracks) {
      Object.defineProperties(track, { enabled: { set: ignoreCall }, stop: { value: ignoreCall } });
    }
  });
}

function recordMediaObjects() {
  const { liveMedia } = globalThis.fondlyDev.adapters;
  const { createPeerConnection, captureStream } = liveMedia;
  Object.assign(globalThis, { recordedPeers: [], recordedTracks: [] });
  liveMedia.createPeerConnection = (config) => {
    const peer = createPeerConnection(config);
    globalThis.recordedPeers.push(peer);
    return peer;
  };
  liveMedia.captureStream = async (constraints) => {
    const stream = await captureStream(constraints);
    globalThis.recordedTracks.push(...stream.getTracks());
    return stream;
  };
}
