import { expect, fixtures, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import {
  chooseMemberAction,
  goLive,
  openDevice,
  startRoom,
  startRoomWithSpeaker,
} from './rooms.js';
import {
  countLiveCaptureTracks,
  expectMedia,
  ignoreServerControls,
  pollMediaStat,
} from './webRtc.js';

test('a host who is alone sees their speaking ring', async ({ openApp }) => {
  const page = await openDevice(openApp, await fixtures.createUser({ displayName: 'Maya' }));

  await goLive(page, { type: 'audio' });

  // The fake microphone beeps briefly, so the label is checked on every frame.
  await page.waitForFunction(() => document.querySelector('[aria-label="Maya, Host, Speaking"]'));
});

test('a speaker is heard until the host mutes them, even if their app ignores it', async ({
  openApp,
}) => {
  const { hostPage, speakerPage, listenerPages } = await startRoomWithSpeaker(openApp, [{}]);
  const [listenerPage] = listenerPages;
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
  const { hostPage, speakerPage } = await startRoomWithSpeaker(openApp);

  await chooseMemberAction(hostPage, 'Kofi, Speaker', 'Move to listeners');

  await pollMediaStat(hostPage, 'inboundCount').toBe(0);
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
