import { randomUUID } from 'node:crypto';
import { fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { MAX_SPEAKER_COUNT } from '../../../common/liveSessions.js';
import { createSessionWithViewer, joinNewViewers } from './sessionHelpers.js';

let room;

function publishUnmuted() {
  const publication = { publicationId: randomUUID(), isMuted: false, isCameraPaused: false };
  return room.call(room.viewer, 'setPublication', publication);
}

beforeEach(async () => {
  room = await createSessionWithViewer({ type: 'audio' });
});

test('an invited listener becomes a speaker only by accepting', async () => {
  await room.moderate('invite');
  expect((await room.getMember()).role).toBe('listener');

  await room.call(room.viewer, 'acceptInvitation');

  expect((await room.getMember()).role).toBe('speaker');
});

test('a declined invitation cannot be accepted', async () => {
  await room.moderate('invite');
  await room.call(room.viewer, 'becomeListener');

  expect(await getRefusalReason(room.call(room.viewer, 'acceptInvitation'))).toBe('not-invited');
});

test('the number of speakers is limited', async () => {
  for (const listener of await joinNewViewers(room.sessionId, MAX_SPEAKER_COUNT - 1)) {
    await room.promote(listener);
  }

  expect(await getRefusalReason(room.promote())).toBe('speakers-full');
});

test.each(['mute', 'demote'])('after %s a speaker cannot publish', async (action) => {
  await room.promote();
  await publishUnmuted();

  await room.moderate(action);

  expect((await room.getMember()).publicationId).toBeNull();
  expect(await getRefusalReason(publishUnmuted())).toBe('cannot-publish');
});

test("rejoining does not lift the host's mute", async () => {
  await room.promote();
  await room.moderate('mute');

  await fixtures.joinSession(room.viewer, room.sessionId);

  expect(await getRefusalReason(publishUnmuted())).toBe('cannot-publish');
});

test('the host can allow a speaker to unmute, but cannot unmute them', async () => {
  await room.promote();
  await room.moderate('mute');

  await room.moderate('allowUnmute');

  expect(await room.getMember()).toMatchObject({ isMuted: true, isMutedByHost: false });
});

test('a video session has no speakers', async () => {
  const { moderate } = await createSessionWithViewer({ type: 'video' });

  expect(await getRefusalReason(moderate('invite'))).toBe('audio-room-only');
});
