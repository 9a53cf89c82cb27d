import { readFile } from 'node:fs/promises';
import { expect, fixtures, test } from '../support/app.js';

test('a subscription appears in the Dashboard, the subscribers list and the exported statement', async ({
  openApp,
}) => {
  const creator = await fixtures.createUser({ subPriceCents: 499 });
  await fixtures.buySubscription(
    await fixtures.createUser({ displayName: '=SUM(A1)' }),
    creator.id,
  );
  const page = await openApp(creator, { route: 'Dashboard' });
  await expect(page.getByLabel('Balance $2.96')).toBeVisible();

  await page.getByRole('button', { name: /^Subscribers/ }).click();
  await expect(page.getByText('$4.99/mo')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Statement/ }).click();
  await expect(page.getByText('Gross $4.99 · Store fee $1.50 · Fondly fee $0.53')).toBeVisible();

  await page.getByRole('button', { name: 'Export CSV' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('menuitem', { name: 'All time' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(`"'=SUM(A1)"`);
});

test('tapping a bar of the chart shows the earnings of that day', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUserWithBalance(500), { route: 'Dashboard' });
  await expect(page.getByLabel('Subscriptions $5.00', { exact: true })).toBeVisible();

  await page.getByRole('slider', { name: 'Daily earnings' }).click();

  await expect(page.getByLabel('Subscriptions $0.00', { exact: true })).toBeVisible();
});
