import {
  chooseMemberAction,
  joinSimultaneously,
  startRoom,
  startRoomWithSpeaker,
} from '../../e2e/live/rooms.js';
import {
  expectMedia,
  getMediaStats,
  ignoreServerControls,
  pollMediaStat,
} from '../../e2e/live/webRtc.js';
import { expect, fixtures, test } from '../../e2e/support/app.js';
import { getButton } from '../../e2e/support/buttons.js';
import { startMediaMtx, configureLiveServer } from './liveServers.js';

configureLiveServer(startMediaMtx);

test('viewers who join at the same moment as the host all receive the stream', async ({
  openApp,
}) => {
  const viewerPages = await joinSimultaneously(openApp, { viewerCount: 3 });

  await Promise.all(viewerPages.map((page) => expectMedia(page)));
});

test('the host sends one stream for two viewers, and a block cuts one of them', async ({
  openApp,
}) => {
  const room = await startRoom(openApp, [{ displayName: 'Troll' }, {}]);
  const [blockedPage, otherPage] = room.viewerPages;
  expect((await getMediaStats(room.hostPage)).outboundCount).toBe(1);
  await ignoreServerControls(blockedPage);
  await getButton(room.hostPage, '2 viewers').click();
  await chooseMemberAction(room.hostPage, 'Options for Troll', 'Block from room');

  await getButton(room.hostPage, 'Block').click();

  await pollMediaStat(blockedPage, 'inboundCount').toBe(0);
  await expectMedia(otherPage);
  expect(await fixtures.listDocuments(`sessions/${room.sessionId}/signals`)).toEqual([]);
});

test("the relay drops a muted speaker's stream, even if their app ignores it", async ({
  openApp,
}) => {
  const { hostPage, speakerPage } = await startRoomWithSpeaker(openApp);
  await ignoreServerControls(speakerPage);

  await chooseMemberAction(hostPage, 'Kofi, Speaker', 'Mute microphone');

  await pollMediaStat(speakerPage, 'outboundCount').toBe(0);
  await pollMediaStat(hostPage, 'inboundCount').toBe(0);
});
