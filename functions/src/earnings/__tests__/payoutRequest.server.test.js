import { randomUUID } from 'node:crypto';
import { requestPayout } from '../../../../dev/fixtures/earnings.js';
import { backend, callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';

test('a request reserves the whole balance', async () => {
  const creator = await fixtures.createUserWithBalance(2000);

  await fixtures.requestPayout(creator);

  expect(await fixtures.getBalance(creator.id)).toBe(0);
  expect((await callAs(creator, 'listPayouts')).items).toMatchObject([
    { amountCents: 2000, state: 'requested' },
  ]);
});

test('a balance of $19.99 is below the minimum', async () => {
  const creator = await fixtures.createUserWithBalance(1999);

  expect(await getRefusalReason(fixtures.requestPayout(creator))).toBe('below-minimum-payout');
});

test('sandbox earnings do not count toward the minimum', async () => {
  const creator = await fixtures.createUserWithBalance(1999);
  await fixtures.createEarning(creator.id, { isPayable: false });

  expect(await getRefusalReason(fixtures.requestPayout(creator))).toBe('below-minimum-payout');
});

test('two simultaneous requests cannot overdraw the balance', async () => {
  const creator = await fixtures.createUserWithBalance(2500);

  await Promise.allSettled([requestPayout(backend, creator), requestPayout(backend, creator)]);

  expect(await fixtures.listDocuments('payouts')).toMatchObject([{ amountCents: 2500 }]);
  expect(await fixtures.getBalance(creator.id)).toBe(0);
});

test('a repeated request returns the same payout', async () => {
  const creator = await fixtures.createUserWithBalance(2500);
  const requestId = randomUUID();
  const payout = await fixtures.requestPayout(creator, { requestId });

  expect(await fixtures.requestPayout(creator, { requestId })).toEqual(payout);
});

test('only one payout may be open', async () => {
  const creator = await fixtures.createUserWithBalance(2000);
  await fixtures.requestPayout(creator);
  await fixtures.createEarning(creator.id, { amountCents: 3000 });

  expect(await getRefusalReason(fixtures.requestPayout(creator))).toBe('payout-already-open');
});

test('an invalid destination is refused with its cause', async () => {
  const creator = await fixtures.createUserWithBalance(2000);
  const destination = { method: 'paypal', holderName: 'Alex', account: 'alex' };

  const request = fixtures.requestPayout(creator, { destination });

  expect(await getRefusalReason(request)).toBe('paypal-email-invalid');
});

test('a final request may be below the minimum', async () => {
  const creator = await fixtures.createUserWithBalance(150);

  const payout = await fixtures.requestPayout(creator, { isFinal: true });

  expect(payout.amountCents).toBe(150);
});

test('a final request absorbs the open payout', async () => {
  const creator = await fixtures.createUserWithBalance(2000);
  const openPayout = await fixtures.requestPayout(creator);
  await fixtures.createEarning(creator.id, { amountCents: 150 });

  const finalPayout = await fixtures.requestPayout(creator, { isFinal: true });

  expect(finalPayout.amountCents).toBe(2150);
  expect(await fixtures.getDocument(`payouts/${openPayout.id}`)).toMatchObject({
    state: 'rejected',
  });
  expect(await fixtures.getBalance(creator.id)).toBe(0);
});

test('a final request without a balance is refused', async () => {
  const request = fixtures.requestPayout(await fixtures.createUser(), { isFinal: true });

  expect(await getRefusalReason(request)).toBe('nothing-to-pay-out');
});
