import { serverTimestamp } from 'firebase/firestore';
import { MAX_CHAT_MESSAGE_LENGTH } from '../../functions/common/limits.js';
import { CHAT_INTERVAL_MS } from '../../functions/common/liveSessions.js';
import { MINUTE_MS } from '../../functions/common/time.js';
import { getFirestoreAs, isAllowed, writeDocuments } from '../support/rules.js';
import {
  createMember,
  EXCLUDED_USER_IDS,
  SESSION,
  writeSessionDocuments,
} from './sessionDocuments.js';

const TEXT_AT_LIMIT = `${'a'.repeat(MAX_CHAT_MESSAGE_LENGTH - 2)}😀`;

function sendMessageAs(userId, fields, { messageIds = ['first'], updatesMember = true } = {}) {
  const db = getFirestoreAs(userId);
  const batch = db.batch();
  const message = { userId, displayName: userId, text: 'hi', sentAt: serverTimestamp(), ...fields };
  for (const id of messageIds) batch.set(db.doc(`sessions/s/messages/${id}`), message);
  if (updatesMember) {
    const rateLimit = { lastMessageAt: serverTimestamp(), lastMessageId: messageIds[0] };
    batch.set(db.doc(`sessions/s/members/${userId}`), rateLimit, { merge: true });
  }
  return isAllowed(batch.commit());
}

beforeEach(writeSessionDocuments);

test('a message at the length limit that ends in an emoji is accepted', async () => {
  expect(await sendMessageAs('viewer', { text: TEXT_AT_LIMIT })).toBe(true);
});

test.each([
  ['one more character', { text: `a${TEXT_AT_LIMIT}` }],
  ['only spaces', { text: '   ' }],
  ["another member's id", { userId: 'host' }],
  ["another member's name", { displayName: 'host' }],
  ['a time of its own', { sentAt: new Date(4e12) }],
  ['an unknown field', { isPinned: true }],
])('a message with %s is refused', async (_description, fields) => {
  expect(await sendMessageAs('viewer', fields)).toBe(false);
});

test.each([...EXCLUDED_USER_IDS, 'chatMuted'])('a message from %s is refused', async (userId) => {
  expect(await sendMessageAs(userId)).toBe(false);
});

test('only the host can write while chat is muted', async () => {
  await writeDocuments({ 'sessions/s': { ...SESSION, isChatMuted: true } });

  expect(await sendMessageAs('viewer')).toBe(false);
  expect(await sendMessageAs('host')).toBe(true);
});

test('an ended session accepts no message', async () => {
  await writeDocuments({ 'sessions/s': { ...SESSION, state: 'ended' } });

  expect(await sendMessageAs('viewer')).toBe(false);
});

describe('rate limit', () => {
  // The rules read real time, so a future `lastMessageAt` stands for an interval that has not passed.
  test.each([
    [-CHAT_INTERVAL_MS, true],
    [MINUTE_MS, false],
  ])('with lastMessageAt at %i ms, a message is allowed: %s', async (offsetMs, expected) => {
    const lastMessageAt = new Date(Date.now() + offsetMs);
    await writeDocuments({
      'sessions/s/members/viewer': createMember('viewer', { lastMessageAt }),
    });

    expect(await sendMessageAs('viewer')).toBe(expected);
  });

  test('a message that does not update lastMessageAt is refused', async () => {
    expect(await sendMessageAs('viewer', {}, { updatesMember: false })).toBe(false);
  });

  test('two messages in one batch are refused', async () => {
    expect(await sendMessageAs('viewer', {}, { messageIds: ['first', 'second'] })).toBe(false);
  });
});
