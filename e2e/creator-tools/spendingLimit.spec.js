import { getBuyPackButton } from '../billing/purchaseActions.js';
import { expect, fixtures, test } from '../support/app.js';

test('a monthly limit allows packs up to it and then keeps the store closed', async ({
  openApp,
}) => {
  const viewer = await fixtures.createUser();
  const page = await openApp(viewer, { route: 'Wallet' });
  await page.getByRole('button', { name: 'Set a limit' }).click();
  await page.getByLabel('Most to spend each month').fill('3,50');
  await page.getByRole('button', { name: 'Save limit' }).click();

  await page.getByRole('button', { name: 'Get loves' }).click();
  await getBuyPackButton(page).click();
  await expect(page.getByText('$1.99 of $3.50')).toBeVisible();
  await page.getByRole('button', { name: 'Get loves' }).click();

  await expect(page.getByText('You’ve spent $1.99 of your $3.50 monthly limit')).toBeVisible();
  await expect(getBuyPackButton(page)).toBeHidden();
  expect(await fixtures.listStoreOrders(viewer.id)).toHaveLength(1);
});
