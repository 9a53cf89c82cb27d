import { callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';

let blocker;
let other;

beforeEach(async () => {
  [blocker, other] = await Promise.all([
    fixtures.createUser({ subPriceCents: 499 }),
    fixtures.createUser(),
  ]);
});

async function getHiddenUserIds(user) {
  return (await fixtures.getDocument(`privateUserData/${user.id}`)).hiddenUserIds;
}

test('a block hides both users from each other', async () => {
  await fixtures.blockUser(blocker, other.id);

  expect(await getHiddenUserIds(blocker)).toEqual([other.id]);
  expect(await getHiddenUserIds(other)).toEqual([blocker.id]);
});

test('a repeated block publishes one event', async () => {
  await callAs(blocker, 'blockUser', { userId: other.id });

  await callAs(blocker, 'blockUser', { userId: other.id });

  expect(await fixtures.listDocuments('localEvents')).toMatchObject([{ name: 'userBlocked' }]);
});

test('unblocking shows both users again', async () => {
  await fixtures.blockUser(blocker, other.id);

  await callAs(blocker, 'unblockUser', { userId: other.id });

  expect(await getHiddenUserIds(blocker)).toEqual([]);
  expect(await getHiddenUserIds(other)).toEqual([]);
});

test('a blocked user cannot lift the block by blocking and unblocking', async () => {
  await fixtures.blockUser(blocker, other.id);
  await fixtures.blockUser(other, blocker.id);

  await callAs(other, 'unblockUser', { userId: blocker.id });

  expect(await getHiddenUserIds(other)).toEqual([blocker.id]);
});

test('only the blocker sees the block in their list', async () => {
  await fixtures.blockUser(blocker, other.id);

  expect((await callAs(blocker, 'listBlockedUsers')).items).toMatchObject([{ id: other.id }]);
  expect((await callAs(other, 'listBlockedUsers')).items).toEqual([]);
});

test('blocking oneself is refused', async () => {
  const request = callAs(blocker, 'blockUser', { userId: blocker.id });

  expect(await getRefusalReason(request)).toBe('self-block');
});

test('blocking an unknown user is refused', async () => {
  const request = callAs(blocker, 'blockUser', { userId: 'unknown' });

  expect(await getRefusalReason(request)).toBe('user-not-found');
});

test('the impact of a block names the direction of a subscription', async () => {
  await fixtures.buySubscription(other, blocker.id);

  const impact = await callAs(blocker, 'getBlockImpact', { userId: other.id });

  expect(impact).toEqual({ isCallerSubscribed: false, isUserSubscribed: true });
});

test('the impact of a block includes a subscription that the store still tries to charge', async () => {
  await fixtures.applyStoreAction(await fixtures.buySubscription(other, blocker.id), 'hold');

  const impact = await callAs(other, 'getBlockImpact', { userId: blocker.id });

  expect(impact).toMatchObject({ isCallerSubscribed: true });
});

test('deleting an account removes its blocks in both directions', async () => {
  await fixtures.blockUser(blocker, other.id);
  await fixtures.blockUser(other, blocker.id);

  await fixtures.deleteAccount(other);

  expect(await fixtures.listDocuments('userBlocks')).toEqual([]);
  expect(await getHiddenUserIds(blocker)).toEqual([]);
});
