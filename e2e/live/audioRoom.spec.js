import { expect, test } from '../support/app.js';
import {
  chooseMemberAction,
  countLiveCaptureTracks,
  expectMedia,
  getButton,
  ignoreServerControls,
  pollMediaStat,
  promoteListener,
  startRoom,
} from './rooms.js';

test('a speaker is heard until the host mutes them, even if their app ignores it', async ({
  openApp,
}) => {
  const listeners = [{ displayName: 'Kofi' }, { displayName: 'Sam' }];
  const { hostPage, viewerPages } = await startRoom(openApp, listeners, { type: 'audio' });
  const [speakerPage, listenerPage] = viewerPages;
  await getButton(speakerPage, 'Raise hand').click();
  await promoteListener(hostPage, speakerPage, 'Kofi, Hand raised');
  await expectMedia(hostPage, 'audio');
  await pollMediaStat(listenerPage, 'inboundCount').toBe(2);
  await getButton(listenerPage, 'Kofi, Speaker, Speaking').waitFor();
  await ignoreServerControls(speakerPage);

  await chooseMemberAction(hostPage, 'Kofi, Speaker', 'Mute microphone');

  await pollMediaStat(hostPage, 'inboundCount').toBe(0);
  await pollMediaStat(listenerPage, 'inboundCount').toBe(1);
  await expect(getButton(listenerPage, 'Kofi, Speaker, Muted')).toBeVisible();
});

test('a demoted speaker is no longer heard, and their microphone is released', async ({
  openApp,
}) => {
  const room = await startRoom(openApp, [{ displayName: 'Kofi' }], { type: 'audio' });
  const [speakerPage] = room.viewerPages;
  await promoteListener(room.hostPage, speakerPage, 'Kofi');
  await expectMedia(room.hostPage, 'audio');

  await chooseMemberAction(room.hostPage, 'Kofi, Speaker', 'Move to listeners');

  await pollMediaStat(room.hostPage, 'inboundCount').toBe(0);
  await expect.poll(() => countLiveCaptureTracks(speakerPage)).toBe(0);
  await expectMedia(speakerPage, 'audio');
});

test('listeners silence a host who is shown as muted but keeps sending', async ({ openApp }) => {
  const { hostPage, viewerPages } = await startRoom(openApp, [{}], { type: 'audio' });
  await ignoreServerControls(hostPage);

  await getButton(hostPage, 'Mute microphone').click();

  const isAudioEnabled = () => globalThis.recordedPeers.at(-1).getReceivers()[0].track.enabled;
  await expect.poll(() => viewerPages[0].evaluate(isAudioEnabled)).toBe(false);
});
