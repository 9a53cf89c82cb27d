import { serverTimestamp } from 'firebase/firestore';
import { getFirestoreAs, isAllowed } from '../support/rules.js';
import { EXCLUDED_USER_IDS, writeSessionDocuments } from './sessionDocuments.js';

const getSessionAs = (userId) => getFirestoreAs(userId).doc('sessions/s');
const getDocumentAs = (userId, path) => getFirestoreAs(userId).doc(`sessions/s/${path}`);

function listReadPermissions(userId) {
  const session = getSessionAs(userId);
  const collections = [
    session.collection('members').where('status', '==', 'present'),
    session.collection('messages'),
    session.collection('loveBatches'),
  ];
  return Promise.all([session, ...collections].map((target) => isAllowed(target.get())));
}

beforeEach(writeSessionDocuments);

describe('reading the session, members, messages and loves', () => {
  test.each(['host', 'viewer'])('is allowed for %s', async (userId) => {
    expect(await listReadPermissions(userId)).toEqual([true, true, true, true]);
  });

  test.each([...EXCLUDED_USER_IDS, null])('is denied for %s', async (userId) => {
    expect(await listReadPermissions(userId)).toEqual([false, false, false, false]);
  });
});

test('sessions cannot be listed', async () => {
  expect(await isAllowed(getFirestoreAs('host').collection('sessions').get())).toBe(false);
});

test('a viewer cannot list the members who were blocked', async () => {
  const query = getSessionAs('viewer').collection('members').where('status', '==', 'blocked');

  expect(await isAllowed(query.get())).toBe(false);
});

test('not even the host can write the session', async () => {
  expect(await isAllowed(getSessionAs('host').update({ isChatMuted: true }))).toBe(false);
});

test.each([
  ['removed', 'members/removed', true],
  ['viewer', 'members/removed', false],
  ['blocked', 'blocks/blocked', true],
  ['viewer', 'blocks/viewer', true],
  ['host', 'blocks/blocked', true],
  ['viewer', 'blocks/blocked', false],
  ['viewer', 'signals/offer_viewer_host', true],
  ['host', 'signals/offer_viewer_host', true],
  ['otherViewer', 'signals/offer_viewer_host', false],
  ['viewer', 'heartbeats/viewer', false],
  ['viewer', 'reminders/viewer', false],
  ['host', 'relayResources/r', false],
])('read by %s of %s is allowed: %s', async (userId, path, expected) => {
  expect(await isAllowed(getDocumentAs(userId, path).get())).toBe(expected);
});

test.each([
  ['viewer', 'members/viewer', { handRaised: true }, true],
  ['viewer', 'members/viewer', { handRaised: 'yes' }, false],
  ['viewer', 'members/viewer', { role: 'speaker' }, false],
  ['viewer', 'members/otherViewer', { handRaised: true }, false],
  ['host', 'members/viewer', { role: 'speaker' }, false],
  ['mutedSpeaker', 'members/mutedSpeaker', { isMutedByHost: false }, false],
  ['removed', 'members/removed', { status: 'present' }, false],
  ['blocked', 'members/blocked', { handRaised: true }, false],
  ['nonMember', 'members/nonMember', { status: 'present' }, false],
  ['viewer', 'heartbeats/viewer', { seenAt: serverTimestamp() }, true],
  ['viewer', 'heartbeats/viewer', { seenAt: new Date(4e12) }, false],
  ['viewer', 'heartbeats/viewer', { seenAt: serverTimestamp(), extra: 1 }, false],
  ['viewer', 'heartbeats/host', { seenAt: serverTimestamp() }, false],
  ['blocked', 'heartbeats/blocked', { seenAt: serverTimestamp() }, false],
  ['viewer', 'messages/m', { text: 'edited' }, false],
  ['host', 'blocks/viewer', { userId: 'viewer' }, false],
  ['viewer', 'loveBatches/b', { count: 10 }, false],
  ['viewer', 'reminders/viewer', { userId: 'viewer' }, false],
  ['host', 'relayResources/r', { resourceUrl: 'url' }, false],
])('write by %s to %s of %j is allowed: %s', async (userId, path, data, expected) => {
  expect(await isAllowed(getDocumentAs(userId, path).set(data, { merge: true }))).toBe(expected);
});

test('a blocked viewer cannot delete their block', async () => {
  expect(await isAllowed(getDocumentAs('blocked', 'blocks/blocked').delete())).toBe(false);
});

describe('signals', () => {
  function sendSignalAs(userId, type, senderId, recipientId, fields) {
    const signal = { type, senderId, recipientId, connectionId: 'c', publicationId: 'p', sdp: 'v' };
    const signalRef = getDocumentAs(userId, `signals/${type}_${senderId}_${recipientId}`);
    return isAllowed(signalRef.set({ ...signal, ...fields }));
  }

  test.each([
    ['offer', 'viewer', 'host', true],
    ['offer', 'host', 'speaker', true],
    ['answer', 'host', 'viewer', true],
    ['offer', 'viewer', 'otherViewer', false],
    ['offer', 'blocked', 'host', false],
    ['offer', 'nonMember', 'host', false],
    ['answer', 'viewer', 'host', false],
    ['answer', 'mutedSpeaker', 'viewer', false],
    ['answer', 'host', 'blocked', false],
  ])('an %s from %s to %s is allowed: %s', async (type, senderId, recipientId, expected) => {
    expect(await sendSignalAs(senderId, type, senderId, recipientId)).toBe(expected);
  });

  test("a signal cannot be sent in another member's name", async () => {
    expect(await sendSignalAs('otherViewer', 'offer', 'viewer', 'host')).toBe(false);
  });

  test.each([{ sdp: 'v'.repeat(20_001) }, { extra: 1 }, { recipientId: 'speaker' }])(
    'invalid signal %# is refused',
    async (fields) => {
      expect(await sendSignalAs('viewer', 'offer', 'viewer', 'host', fields)).toBe(false);
    },
  );

  test.each([
    ['host', true],
    ['otherViewer', false],
  ])("a query by %s for the host's signals is allowed: %s", async (userId, expected) => {
    const query = getSessionAs(userId).collection('signals').where('recipientId', '==', 'host');

    expect(await isAllowed(query.get())).toBe(expected);
  });
});
