import { DAY_MS } from '../../functions/common/time.js';
import { advanceClock, expect, fixtures, test } from '../support/app.js';

async function openPayoutCard(openApp, holderName) {
  const moderator = await fixtures.createUser({ role: 'moderator' });
  const page = await openApp(moderator, { route: 'PayoutReview' });
  return { page, card: page.getByRole('group', { name: `Payout to ${holderName}` }) };
}

test('a creator requests a payout and staff mark it paid after the review period', async ({
  openApp,
}) => {
  const creator = await fixtures.createUserWithBalance(2350);
  const creatorPage = await openApp(creator, { route: 'Dashboard' });
  await creatorPage.getByRole('button', { name: 'Request payout' }).click();
  await creatorPage.getByRole('button', { name: 'Bank transfer' }).click();
  await creatorPage.getByLabel('Name on the account').fill(creator.handle);
  await creatorPage.getByLabel('IBAN or account number').fill('gb82 west 1234 5698 7654 32');
  await creatorPage.getByRole('button', { name: 'Request $23.50' }).click();
  await creatorPage.getByRole('button', { name: 'Send request' }).click();
  await expect(creatorPage.getByText('In review', { exact: true })).toBeVisible();

  await advanceClock(14 * DAY_MS);
  const { page, card } = await openPayoutCard(openApp, creator.handle);
  await card.getByRole('button', { name: 'Mark paid' }).click();
  await page.getByRole('button', { name: 'It’s been sent' }).click();
  await expect(card).toBeHidden();

  await creatorPage.getByRole('button', { name: 'Back' }).click();
  await creatorPage.getByRole('button', { name: /^Payouts/ }).click();
  await expect(creatorPage.getByText('Paid', { exact: true })).toBeVisible();
});

test('a rejected payout returns to the balance with its reason', async ({ openApp }) => {
  const creator = await fixtures.createUserWithBalance(2000);
  const destination = { method: 'paypal', holderName: creator.handle, account: creator.email };
  await fixtures.requestPayout(creator, { destination });
  const { page, card } = await openPayoutCard(openApp, creator.handle);

  await card.getByRole('button', { name: 'Reject' }).click();
  await page.getByLabel('Reason').fill('The name does not match.');
  await page.getByRole('button', { name: 'Reject $20.00' }).click();
  await expect(page.getByText('Payout rejected.')).toBeVisible();

  const creatorPage = await openApp(creator, { route: 'Payouts' });
  await expect(creatorPage.getByText('The name does not match.')).toBeVisible();
  await expect(creatorPage.getByLabel('Balance $20.00')).toBeVisible();
});
