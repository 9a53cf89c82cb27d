import { expect, fixtures, test } from '../support/app.js';
import { getBuyPackButton } from './purchaseActions.js';

const countStoreOrders = async (user) => (await fixtures.listStoreOrders(user.id)).length;

test('a pack bought from the wallet shows in its balance and history', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser(), { route: 'Wallet' });
  await page.getByRole('button', { name: 'Get loves' }).click();

  await page.getByRole('radio', { name: '500 loves, $9.99' }).click();
  await getBuyPackButton(page).click();

  await expect(page.getByText('Love Store')).toBeHidden();
  await expect(page.getByLabel('Balance: 500')).toBeVisible();
  await expect(page.getByText('500 loves', { exact: true })).toBeVisible();
});

test('a purchase interrupted after payment completes at the next start', async ({ openApp }) => {
  const viewer = await fixtures.createUser();
  const page = await openApp(viewer, { route: 'LoveStore' });
  await fixtures.setNextPurchaseOutcome(viewer.id, 'interrupted');
  await getBuyPackButton(page).click();
  await expect.poll(() => countStoreOrders(viewer)).toBe(1);
  expect(await fixtures.getCredits(viewer.id)).toBe(0);

  await page.reload();

  await expect(page.getByText('Your purchase is complete')).toBeVisible();
  expect(await fixtures.getCredits(viewer.id)).toBe(100);
  expect(await fixtures.listStoreOrders(viewer.id)).toMatchObject([{ isFinished: true }]);
});

test('a pending payment is credited when the store approves it', async ({ openApp }) => {
  const viewer = await fixtures.createUser();
  const page = await openApp(viewer, { route: 'LoveStore' });
  await fixtures.setNextPurchaseOutcome(viewer.id, 'pending');
  await getBuyPackButton(page).click();
  await expect(page.getByText('Payment pending')).toBeVisible();
  await expect(page.getByLabel('Balance: 0')).toBeVisible();

  const [order] = await fixtures.listStoreOrders(viewer.id);
  await fixtures.applyStoreAction(order, 'approve');

  await expect(page.getByLabel('Balance: 100')).toBeVisible();
  await expect(page.getByText('Payment pending')).toBeHidden();
});
