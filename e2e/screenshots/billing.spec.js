import { getBuyPackButton, getSubscribeButton } from '../billing/purchaseActions.js';
import { fixtures, navigate, test } from '../support/app.js';
import { takeScreenshots, takeStateScreenshots } from '../support/screenshot.js';

const TEXT_BY_OUTCOME = {
  cancel: 'Purchase cancelled',
  refusal: 'The store declined',
  pending: 'Payment pending',
};

async function captureAfterText(page, text, name) {
  await page.getByText(text).last().waitFor();
  await takeScreenshots(page, `billing/${name}`);
}

const closeSheet = (page) => page.getByRole('button', { name: 'Close', exact: true }).click();

test('subscribe sheet', async ({ openApp }) => {
  const viewer = await fixtures.createUser({ displayName: 'Nadia Petrova' });
  const page = await openApp(viewer);
  const sheet = { route: 'Subscribe', params: { creatorId: 'maya' } };
  await takeStateScreenshots(page, 'billing/subscribe', {
    ...sheet,
    callable: 'getSubscriptionOffer',
  });
  await captureAfterText(page, 'Renews every month', 'subscribe');

  for (const [outcome, text] of Object.entries(TEXT_BY_OUTCOME)) {
    await fixtures.setNextPurchaseOutcome(viewer.id, outcome);
    await getSubscribeButton(page).click();
    await captureAfterText(page, text, `subscribe-${outcome}`);
  }
  const [order] = await fixtures.listStoreOrders(viewer.id);
  await fixtures.applyStoreAction(order, 'approve');
  await captureAfterText(page, 'Renews on', 'subscribe-active');
  await fixtures.applyStoreAction(order, 'failRenewal');
  await captureAfterText(page, 'Payment due', 'subscribe-grace');
});

test('love store and wallet', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' });
  await takeStateScreenshots(page, 'billing/wallet', {
    route: 'Wallet',
    callable: 'listPurchases',
  });
  await captureAfterText(page, 'Love pack ·', 'wallet');
  await page.getByRole('button', { name: 'Loves sent' }).click();
  await captureAfterText(page, /Post ·|No loves sent/, 'wallet-loves');

  await page.getByRole('button', { name: 'Get loves' }).click();
  await captureAfterText(page, 'never expires', 'love-store');
  await fixtures.setNextPurchaseOutcome('sam', 'interrupted');
  await getBuyPackButton(page).click();
  await captureAfterText(page, 'Waiting for the store', 'love-store-slow');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Set a limit' }).click();
  await page.getByRole('button', { name: '$5', exact: true }).click();
  await takeScreenshots(page, 'billing/spending-limit');
  await page.getByRole('button', { name: 'Save limit' }).click();
  await page.getByRole('button', { name: 'Get loves' }).click();
  await page.getByRole('radio').last().click();
  await captureAfterText(page, 'would go over it', 'love-store-limit');
});

test('a new account’s wallet', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await takeStateScreenshots(page, 'billing/spending-limit', {
    route: 'SpendingLimit',
    callable: 'getSpending',
  });
  await navigate(page, 'Wallet');
  await captureAfterText(page, 'No purchases yet', 'wallet-empty');

  await page.getByRole('button', { name: 'Get loves' }).click();
  await page.getByText('never expires').waitFor();
  await page.context().setOffline(true);
  await captureAfterText(page, 'Reconnect to buy', 'love-store-offline');
});

test('subscriptions', async ({ openApp }) => {
  const viewer = await fixtures.createUser({ displayName: 'Tomás Ferreira' });
  const page = await openApp(viewer);
  await takeStateScreenshots(page, 'billing/subscriptions', {
    route: 'Subscriptions',
    callable: 'listSubscriptions',
  });
  await captureAfterText(page, 'No subscriptions yet', 'subscriptions-empty');

  const displayName = 'Maximiliana Featherstonehaugh-Cholmondeley III';
  const creator = await fixtures.createUser({ displayName, subPriceCents: 9900 });
  const actionsByCreatorId = { yuki_brews: 'refund', astro_ines: 'cancel', maya: 'renew' };
  for (const [id, action] of Object.entries({
    ...actionsByCreatorId,
    [creator.id]: 'failRenewal',
  })) {
    await fixtures.applyStoreAction(await fixtures.subscribe(viewer, id), action);
  }
  await captureAfterText(page, 'Payment due', 'subscriptions');

  await fixtures.blockUser(creator, viewer.id);
  await captureAfterText(page, 'No access', 'subscriptions-revoked');
  await navigate(page, 'Wallet');
  await captureAfterText(page, 'Refunded', 'wallet-refund');
});
