import { backend, callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';

test('a deleted account is refused before any background work has run', async () => {
  const user = await fixtures.createUser();

  await callAs(user, 'deleteAccount');

  expect(await getRefusalReason(callAs(user, 'listBlockedUsers'))).toBe('account-deleted');
});

test('deletion frees the sign-in address and the handle', async () => {
  const { handle, email, id } = await fixtures.createUser();
  await fixtures.deleteAccount({ id });

  const newUser = await fixtures.createUser({ handle, email });

  expect(newUser.id).not.toBe(id);
});

test('deletion finishes on the retry after a storage failure', async () => {
  const user = await fixtures.createUser({ avatarPhoto: 'cat' });
  const { avatarKey } = await fixtures.getDocument(`users/${user.id}`);
  jest.spyOn(backend.context.objectStorage, 'remove').mockRejectedValueOnce(new Error('timeout'));
  await expect(fixtures.deleteAccount(user)).rejects.toThrow('timeout');

  await backend.runBackgroundWork();

  expect(backend.mediaStore.listKeys()).not.toContain(avatarKey);
});

test('the summary names credits, balance and the subscriptions to cancel', async () => {
  const user = await fixtures.createUserWithBalance(750, { credits: 40 });
  const creator = await fixtures.createUser({ displayName: 'Maya', subPriceCents: 499 });
  await fixtures.buySubscription(user, creator.id);

  expect(await callAs(user, 'getDeletionSummary')).toMatchObject({
    credits: 40,
    balanceCents: 750,
    subscriptions: [{ creatorName: 'Maya', priceCents: 499 }],
  });
});

test('the summary names only the store product of a creator who has blocked the user', async () => {
  const user = await fixtures.createUser();
  const creator = await fixtures.createUser({ subPriceCents: 499 });
  await fixtures.buySubscription(user, creator.id);
  await fixtures.blockUser(creator, user.id);

  expect((await callAs(user, 'getDeletionSummary')).subscriptions).toEqual([
    { creatorName: null, storeProductId: 'subscription_1_499', priceCents: 499 },
  ]);
});
