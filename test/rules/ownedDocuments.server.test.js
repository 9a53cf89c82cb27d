import { ACTIVE_ACCOUNT, getFirestoreAs, isAllowed, writeDocuments } from '../support/rules.js';

const READABLE_BY_OWNER = [
  ['loveWallets/owner', { credits: 5 }],
  ['posts/post', { authorId: 'owner', status: 'published', mediaKeys: [], loveCount: 0 }],
  ['purchases/purchase', { userId: 'owner' }],
  ['earnings/earning', { creatorId: 'owner' }],
  ['payouts/payout', { creatorId: 'owner' }],
  ['userBlocks/owner_other', { blockerId: 'owner', blockedId: 'stranger' }],
  ['follows/owner_other', { followerId: 'owner', followeeId: 'other' }],
  ['follows/other_owner', { followerId: 'other', followeeId: 'owner' }],
  ['loves/sent', { fromUserId: 'owner', toUserId: 'other' }],
  ['loves/received', { fromUserId: 'other', toUserId: 'owner' }],
  ['subscriptions/owner_other', { subscriberId: 'owner', creatorId: 'other' }],
  ['subscriptions/other_owner', { subscriberId: 'other', creatorId: 'owner' }],
  ['users/owner/notifications/notification', { isRead: false }],
];

const SERVER_ONLY_PATHS = [
  'posts/post/comments/comment',
  'users/owner/timeline/post',
  'handles/@owner',
  'signInCodes/code',
  'purchaseIntents/intent',
  'reports/report',
  'events/event',
  'config/billing',
  'storeChecks/check',
  'payoutAccounts/owner',
  'creatorTotals/owner/shards/all_0',
  'commentRequests/request',
  'pushDevices/device',
  'contactHashes/hash',
  'rateLimits/counter',
];

beforeEach(() =>
  writeDocuments({
    'privateUserData/owner': ACTIVE_ACCOUNT,
    'privateUserData/stranger': ACTIVE_ACCOUNT,
  }),
);

describe.each(READABLE_BY_OWNER)('%s', (path, data) => {
  beforeEach(() => writeDocuments({ [path]: data }));

  test('is readable by its owner', async () => {
    expect(await isAllowed(getFirestoreAs('owner').doc(path).get())).toBe(true);
  });

  test.each(['stranger', null])('is not readable by %s', async (userId) => {
    expect(await isAllowed(getFirestoreAs(userId).doc(path).get())).toBe(false);
  });

  test.each(['suspendedAt', 'deletedAt'])('is not readable once %s is set', async (field) => {
    await writeDocuments({ 'privateUserData/owner': { ...ACTIVE_ACCOUNT, [field]: new Date() } });

    expect(await isAllowed(getFirestoreAs('owner').doc(path).get())).toBe(false);
  });

  test('is not writable by its owner', async () => {
    const document = getFirestoreAs('owner').doc(path);

    expect(await isAllowed(document.set({ ...data, credits: 1000 }))).toBe(false);
    expect(await isAllowed(document.delete())).toBe(false);
  });
});

test.each([{ status: 'failed' }, { mediaKeys: ['posts/other/media.jpg'] }, { loveCount: 9 }])(
  'an author cannot write %j to their post',
  async (fields) => {
    await writeDocuments({ 'posts/post': { authorId: 'owner', status: 'published' } });

    expect(await isAllowed(getFirestoreAs('owner').doc('posts/post').update(fields))).toBe(false);
  },
);

test.each(SERVER_ONLY_PATHS)('%s is closed to clients', async (path) => {
  await writeDocuments({ [path]: { userId: 'owner', authorId: 'owner' } });
  const document = getFirestoreAs('owner').doc(path);

  expect(await isAllowed(document.get())).toBe(false);
  expect(await isAllowed(document.set({ userId: 'owner' }))).toBe(false);
});

describe.each(['topics/travel', 'config/public'])('%s', (path) => {
  test.each([
    ['owner', true],
    [null, false],
  ])('read by %s is allowed: %s', async (userId, expected) => {
    expect(await isAllowed(getFirestoreAs(userId).doc(path).get())).toBe(expected);
  });

  test('is not writable', async () => {
    expect(await isAllowed(getFirestoreAs('owner').doc(path).set({ score: 1 }))).toBe(false);
  });
});

describe('privateUserData', () => {
  test.each([
    ['owner', true],
    ['stranger', false],
  ])('read by %s is allowed: %s', async (userId, expected) => {
    expect(await isAllowed(getFirestoreAs(userId).doc('privateUserData/owner').get())).toBe(
      expected,
    );
  });

  test('is not writable by its owner', async () => {
    const account = getFirestoreAs('owner').doc('privateUserData/owner');

    expect(await isAllowed(account.update({ hiddenUserIds: [] }))).toBe(false);
  });
});
