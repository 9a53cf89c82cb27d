import { callAs, clock, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { DAY_MS } from '../../../common/time.js';

const REVIEW_PERIOD_MS = 14 * DAY_MS;
let moderator;

beforeEach(async () => {
  moderator = await fixtures.createUser({ role: 'moderator' });
});

const markPaid = (payout, staff = moderator) =>
  fixtures.call(staff, 'reviewPayout', { payoutId: payout.id, state: 'paid' });
const rejectPayout = (payout) =>
  fixtures.call(moderator, 'reviewPayout', {
    payoutId: payout.id,
    state: 'rejected',
    rejectionReason: 'The name does not match the account.',
  });
const getStoredPayout = (payout) => fixtures.getDocument(`payouts/${payout.id}`);

async function createOpenPayout({ balanceCents = 2500, isFinal } = {}) {
  const creator = await fixtures.createUserWithBalance(balanceCents);
  return { creator, payout: await fixtures.requestPayout(creator, { isFinal }) };
}

test('a payout cannot be marked paid during its review period', async () => {
  const { payout } = await createOpenPayout();
  clock.advance(REVIEW_PERIOD_MS - 1);

  expect(await getRefusalReason(markPaid(payout))).toBe('payout-under-review');
});

test('marking a payout paid twice deducts it once', async () => {
  const { creator, payout } = await createOpenPayout();
  clock.advance(REVIEW_PERIOD_MS);
  await markPaid(payout);

  await markPaid(payout);

  expect(await callAs(creator, 'getDashboard')).toMatchObject({
    balanceCents: 0,
    reservedCents: 0,
    paidCents: 2500,
  });
});

test('a rejection releases the amount', async () => {
  const { creator, payout } = await createOpenPayout();

  await rejectPayout(payout);

  expect(await fixtures.getBalance(creator.id)).toBe(2500);
});

test('a rejection tells the creator the reason', async () => {
  const { creator, payout } = await createOpenPayout();

  await rejectPayout(payout);

  expect(await fixtures.listDocuments(`users/${creator.id}/notifications`)).toMatchObject([
    { type: 'payout', body: expect.stringContaining('The name does not match') },
  ]);
});

test('a decision is written to the audit log', async () => {
  const { creator, payout } = await createOpenPayout();

  await rejectPayout(payout);

  expect(await fixtures.listDocuments('auditLog')).toMatchObject([
    { action: 'payoutRejected', moderatorId: moderator.id, userId: creator.id },
  ]);
});

test('a paid payout cannot be rejected', async () => {
  const { payout } = await createOpenPayout();
  clock.advance(REVIEW_PERIOD_MS);
  await markPaid(payout);

  expect(await getRefusalReason(rejectPayout(payout))).toBe('payout-closed');
});

test('a refund after a payout carries forward as a negative balance', async () => {
  const { creator, payout } = await createOpenPayout();
  clock.advance(REVIEW_PERIOD_MS);
  await markPaid(payout);

  await fixtures.createEarning(creator.id, { amountCents: -296 });
  await fixtures.createEarning(creator.id, { amountCents: 100 });

  expect(await fixtures.getBalance(creator.id)).toBe(-196);
});

test('a creator cannot review a payout', async () => {
  const { creator, payout } = await createOpenPayout();

  expect(await getRefusalReason(markPaid(payout, creator))).toBe('staff-only');
});

test('staff cannot pay their own payout', async () => {
  await fixtures.createEarning(moderator.id, { amountCents: 2000 });
  const payout = await fixtures.requestPayout(moderator);
  clock.advance(REVIEW_PERIOD_MS);

  expect(await getRefusalReason(markPaid(payout))).toBe('own-payout');
});

test('a final payout below the minimum is held until the account is deleted', async () => {
  const { payout } = await createOpenPayout({ balanceCents: 150, isFinal: true });
  clock.advance(REVIEW_PERIOD_MS);

  expect(await getRefusalReason(markPaid(payout))).toBe('account-not-deleted');
});

test('paying a deleted account erases the destination', async () => {
  const { creator, payout } = await createOpenPayout({ balanceCents: 150, isFinal: true });
  await fixtures.deleteAccount(creator);
  clock.advance(REVIEW_PERIOD_MS);

  await markPaid(payout);

  expect(await getStoredPayout(payout)).toMatchObject({ state: 'paid', destination: null });
});

test('account deletion erases the destinations of closed payouts only', async () => {
  const { creator, payout: closedPayout } = await createOpenPayout();
  await rejectPayout(closedPayout);
  const openPayout = await fixtures.requestPayout(creator);

  await fixtures.deleteAccount(creator);

  expect(await getStoredPayout(closedPayout)).toMatchObject({ destination: null });
  expect(await getStoredPayout(openPayout)).toMatchObject({ destination: { method: 'paypal' } });
});

test('the queue lists the oldest request first', async () => {
  const first = await createOpenPayout();
  clock.advance(1);
  const second = await createOpenPayout();

  const { items } = await callAs(moderator, 'listOpenPayouts');

  expect(items.map(({ id }) => id)).toEqual([first.payout.id, second.payout.id]);
});

test('staff see that the creator of an open payout has been suspended', async () => {
  const { creator } = await createOpenPayout();

  await fixtures.suspendUser(creator.id);

  expect((await callAs(moderator, 'listOpenPayouts')).items).toMatchObject([
    { isCreatorSuspended: true },
  ]);
});

test('staff see the amount from accounts refunded during the review period', async () => {
  const creator = await fixtures.createUserWithBalance(2000);
  await fixtures.createEarning(creator.id, { fromUserId: 'payer', amountCents: 300 });
  await fixtures.requestPayout(creator);
  clock.advance(DAY_MS);
  await fixtures.createEarning(creator.id, { fromUserId: 'payer', amountCents: 50 });
  await fixtures.updateDocument('purchases/pack', {
    userId: 'payer',
    refundedAt: new Date(clock.now()),
  });

  await fixtures.runSchedule('reassessOpenPayouts');

  expect((await callAs(moderator, 'listOpenPayouts')).items).toMatchObject([
    { amountCents: 2300, assessment: { refundedAccountCents: 300 } },
  ]);
});
