import { randomUUID } from 'node:crypto';
import { fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { MAX_SPEAKER_COUNT } from '../../../common/liveSessions.js';
import { createSessionWithViewer, joinNewViewers } from './sessionHelpers.js';

let room;

function publishUnmuted() {
  const publication = { publicationId: randomUUID(), isMuted: false, isCameraPaused: false };
  return room.callInSession(room.viewer, 'setPublication', publication);
}

beforeEach(async () => {
  room = await createSessionWithViewer({ type: 'audio' });
});

test('an invited listener becomes a speaker only by accepting', async () => {
  await room.moderateMember('invite');
  expect((await room.getMember()).role).toBe('listener');

  await room.callInSession(room.viewer, 'acceptInvitation');

  expect((await room.getMember()).role).toBe('speaker');
});

test('a declined invitation cannot be accepted', async () => {
  await room.moderateMember('invite');
  await room.callInSession(room.viewer, 'becomeListener');

  expect(await getRefusalReason(room.callInSession(room.viewer, 'acceptInvitation'))).toBe(
    'not-invited',
  );
});

test('the number of speakers is limited', async () => {
  for (const listener of await joinNewViewers(room.sessionId, MAX_SPEAKER_COUNT - 1)) {
    await room.promoteListener(listener);
  }

  expect(await getRefusalReason(room.promoteListener())).toBe('speakers-full');
});

test.each(['mute', 'demote'])('after %s a speaker cannot publish', async (action) => {
  await room.promoteListener();
  await publishUnmuted();

  await room.moderateMember(action);

  expect((await room.getMember()).publicationId).toBeNull();
  expect(await getRefusalReason(publishUnmuted())).toBe('cannot-publish');
});

test("rejoining does not lift the host's mute", async () => {
  await room.promoteListener();
  await room.moderateMember('mute');

  await fixtures.joinSession(room.viewer, room.sessionId);

  expect(await getRefusalReason(publishUnmuted())).toBe('cannot-publish');
});

test('the host can allow a speaker to unmute, but cannot unmute them', async () => {
  await room.promoteListener();
  await room.moderateMember('mute');

  await room.moderateMember('allowUnmute');

  expect(await room.getMember()).toMatchObject({ isMuted: true, isMutedByHost: false });
});

test('a video session has no speakers', async () => {
  const { moderateMember } = await createSessionWithViewer({ type: 'video' });

  expect(await getRefusalReason(moderateMember('invite'))).toBe('audio-room-only');
});
