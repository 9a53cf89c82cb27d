import { serverTimestamp } from 'firebase/firestore';
import { INTERESTS } from '../../functions/common/interests.js';
import { MAX_BIO_LENGTH, MAX_DISPLAY_NAME_LENGTH } from '../../functions/common/limits.js';
import { ACTIVE_ACCOUNT, getFirestoreAs, isAllowed, writeDocuments } from '../support/rules.js';

const updateProfileAs = (userId, fields) =>
  isAllowed(getFirestoreAs(userId).doc('users/owner').update(fields));

beforeEach(() =>
  writeDocuments({
    'users/owner': { handle: 'owner', displayName: 'Owner', bio: '', interests: [] },
    'privateUserData/owner': { ...ACTIVE_ACCOUNT, hiddenUserIds: ['blocked'] },
    'privateUserData/blocked': { ...ACTIVE_ACCOUNT, hiddenUserIds: ['owner'] },
    'privateUserData/stranger': ACTIVE_ACCOUNT,
  }),
);

describe('profile', () => {
  test.each([
    ['owner', true],
    ['stranger', true],
    ['blocked', false],
    [null, false],
  ])('read by %s is allowed: %s', async (userId, expected) => {
    expect(await isAllowed(getFirestoreAs(userId).doc('users/owner').get())).toBe(expected);
  });

  test('profiles cannot be listed', async () => {
    expect(await isAllowed(getFirestoreAs('owner').collection('users').get())).toBe(false);
  });

  test.each([
    { displayName: 'a'.repeat(MAX_DISPLAY_NAME_LENGTH) },
    { bio: `${'a'.repeat(MAX_BIO_LENGTH - 2)}😀` },
    { interests: INTERESTS.slice(0, 10) },
    { interests: INTERESTS.slice(10) },
  ])('the owner can write valid field %#', async (fields) => {
    expect(await updateProfileAs('owner', fields)).toBe(true);
  });

  test.each([
    { displayName: ' ' },
    { displayName: 'a'.repeat(MAX_DISPLAY_NAME_LENGTH + 1) },
    { bio: `${'a'.repeat(MAX_BIO_LENGTH - 1)}😀` },
    { interests: INTERESTS.slice(0, 11) },
    { interests: ['unknown'] },
    { handle: 'other' },
    { subPriceCents: 99 },
    { subscriberCount: 1000 },
    { role: 'moderator' },
  ])('the owner cannot write invalid or server-owned field %#', async (fields) => {
    expect(await updateProfileAs('owner', fields)).toBe(false);
  });

  test('a stranger cannot write it', async () => {
    expect(await updateProfileAs('stranger', { bio: 'Hello' })).toBe(false);
  });

  test('a suspended owner cannot write it', async () => {
    await writeDocuments({
      'privateUserData/owner': { ...ACTIVE_ACCOUNT, suspendedAt: new Date() },
    });

    expect(await updateProfileAs('owner', { bio: 'Hello' })).toBe(false);
  });
});

describe.each([
  ['preferences/notifications', { mutedTypes: ['love'] }, { mutedTypes: ['billing'] }],
  ['preferences/safety', { hiddenWords: 'spam' }, { hiddenWords: 'a'.repeat(2001) }],
  ['preferences/data', { isAutoplayOff: true }, { isAutoplayOff: 'yes' }],
  ['preferences/spending', { monthlyLimitCents: 1000 }, { monthlyLimitCents: -1 }],
  ['savedPosts/post', { postId: 'post', createdAt: serverTimestamp() }, { postId: 'other' }],
])('%s', (relativePath, validData, invalidFields) => {
  const getDocumentAs = (userId) => getFirestoreAs(userId).doc(`users/owner/${relativePath}`);

  test.each([
    ['owner', true],
    ['stranger', false],
  ])('access by %s is allowed: %s', async (userId, expected) => {
    expect(await isAllowed(getDocumentAs(userId).set(validData))).toBe(expected);
    expect(await isAllowed(getDocumentAs(userId).get())).toBe(expected);
  });

  test.each([invalidFields, { unknownField: true }])('refuses invalid data %#', async (fields) => {
    expect(await isAllowed(getDocumentAs('owner').set({ ...validData, ...fields }))).toBe(false);
  });
});

test.each([
  ['owner', true],
  ['stranger', false],
])('marking a notification read by %s is allowed: %s', async (userId, expected) => {
  const path = 'users/owner/notifications/notification';
  await writeDocuments({ [path]: { isRead: false } });

  expect(await isAllowed(getFirestoreAs(userId).doc(path).update({ isRead: true }))).toBe(expected);
});
