import { getBuyPackButton, getSubscribeButton } from '../billing/purchaseActions.js';
import { fixtures, navigate, test } from '../support/app.js';
import {
  takeScreenshotsFromText,
  takeScreenshotsWithText,
  takeStateScreenshots,
} from '../support/screenshot.js';
import { LONG_NAME, RIGHT_TO_LEFT_NAME } from './sampleData.js';

const createCreator = (displayName, subPriceCents = 499) =>
  fixtures.createUser({ displayName, subPriceCents });

async function subscribeAndApplyAction(viewer, creator, action) {
  await fixtures.applyStoreAction(await fixtures.buySubscription(viewer, creator.id), action);
}

test('subscribe sheet before a purchase', async ({ openApp }) => {
  const viewer = await fixtures.createUser();
  const page = await openApp(viewer);
  await takeStateScreenshots(page, 'billing/subscribe', {
    route: 'Subscribe',
    params: { creatorId: 'maya' },
    callable: 'getSubscriptionOffer',
  });
  await takeScreenshotsWithText(page, 'Renews every month', 'billing/subscribe');

  const textByOutcome = { cancel: 'Purchase cancelled', refusal: 'The store declined' };
  for (const [outcome, text] of Object.entries(textByOutcome)) {
    await fixtures.setNextPurchaseOutcome(viewer.id, outcome);
    await getSubscribeButton(page).click();
    await takeScreenshotsWithText(page, text, `billing/subscribe-${outcome}`);
  }
  await navigate(page, 'Subscribe', { creatorId: 'sam' });
  await takeScreenshotsWithText(page, 'No subscription here', 'billing/subscribe-unavailable');
});

test('subscribe sheet through the states of a subscription', async ({ openApp }) => {
  const viewer = await fixtures.createUser();
  const { id: creatorId } = await createCreator(LONG_NAME, 9900);
  const page = await openApp(viewer, { route: 'Subscribe', params: { creatorId } });
  await fixtures.setNextPurchaseOutcome(viewer.id, 'pending');
  await getSubscribeButton(page).click();
  await takeScreenshotsWithText(page, 'Payment pending', 'billing/subscribe-pending');

  const [order] = await fixtures.listStoreOrders(viewer.id);
  for (const [action, text, name] of [
    ['approve', 'Renews on', 'active'],
    ['failRenewal', 'Payment due', 'grace'],
    ['hold', 'On hold', 'on-hold'],
  ]) {
    await fixtures.applyStoreAction(order, action);
    await takeScreenshotsWithText(page, text, `billing/subscribe-${name}`);
  }
});

test('love store', async ({ openApp }) => {
  const viewer = await fixtures.createUser({ credits: 1_234_567 });
  const page = await openApp(viewer, { route: 'LoveStore' });
  await page.getByRole('radio').last().click();
  await takeScreenshotsWithText(page, 'never expires', 'billing/love-store');

  await page.context().setOffline(true);
  await takeScreenshotsWithText(page, 'Reconnect to buy', 'billing/love-store-offline');
});

test('love store in a build without a billing library', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await page.evaluate(() => {
    const { billing } = globalThis.fondlyDev.adapters;
    billing.getProducts = () => Promise.reject({ reason: 'billing-unavailable' });
  });
  await navigate(page, 'LoveStore');
  await takeScreenshotsWithText(
    page,
    'Purchases aren’t available',
    'billing/love-store-unavailable',
  );
});

for (const [outcome, text] of [
  ['interrupted', 'Waiting for the store'],
  ['outage', 'Confirming your payment'],
]) {
  test(`love store after the outcome ${outcome}`, async ({ openApp }) => {
    const viewer = await fixtures.createUser();
    const page = await openApp(viewer, { route: 'LoveStore' });
    await fixtures.setNextPurchaseOutcome(viewer.id, outcome);
    await getBuyPackButton(page).click();
    await takeScreenshotsWithText(page, text, `billing/love-store-${outcome}`);
  });
}

test('wallet', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' });
  await takeStateScreenshots(page, 'billing/wallet', {
    route: 'Wallet',
    callable: 'listPurchases',
  });
  await takeScreenshotsWithText(page, 'Love pack ·', 'billing/wallet');
  await page.getByRole('button', { name: 'Loves sent' }).click();
  await page.getByText('Post ·').first().waitFor();
  await takeScreenshotsFromText(page, 'Love packs this month', 'billing/wallet-loves');
});

test('wallet without purchases, and then with refunds', async ({ openApp }) => {
  const viewer = await fixtures.createUser();
  const page = await openApp(viewer, { route: 'Wallet' });
  await takeScreenshotsWithText(page, 'No purchases yet', 'billing/wallet-empty');

  await subscribeAndApplyAction(viewer, await createCreator(RIGHT_TO_LEFT_NAME), 'refundHalf');
  const pack = await fixtures.buyLovePack(viewer, 2000);
  await fixtures.updateDocument(`loveWallets/${viewer.id}`, { credits: 1880 });
  await fixtures.applyStoreAction(pack, 'refund');
  await page.getByText('had already been spent').waitFor();
  await takeScreenshotsWithText(page, /^Refunded/, 'billing/wallet-refunds');
});

test('spending limit', async ({ openApp }) => {
  const viewer = await fixtures.createUser();
  await fixtures.buyLovePack(viewer, 500);
  const page = await openApp(viewer);
  await takeStateScreenshots(page, 'billing/spending-limit', {
    route: 'SpendingLimit',
    callable: 'getSpending',
  });
  await page.getByRole('button', { name: '$10', exact: true }).click();
  await takeScreenshotsWithText(page, 'Save limit', 'billing/spending-limit');

  await page.getByRole('button', { name: 'Save limit' }).click();
  await page.getByText('Limit saved').waitFor();
  await navigate(page, 'Wallet');
  await page.getByText('Limit saved').waitFor({ state: 'hidden' });
  await takeScreenshotsWithText(page, 'Edit limit', 'billing/wallet-limit');
  await page.getByRole('button', { name: 'Get loves' }).click();
  await takeScreenshotsWithText(page, 'would go over it', 'billing/love-store-limit');
});

test('subscriptions', async ({ openApp }) => {
  const viewer = await fixtures.createUser();
  const page = await openApp(viewer);
  await takeStateScreenshots(page, 'billing/subscriptions', {
    route: 'Subscriptions',
    callable: 'listSubscriptions',
  });
  await takeScreenshotsWithText(page, 'No subscriptions yet', 'billing/subscriptions-empty');

  await subscribeAndApplyAction(viewer, await createCreator('Ines Duarte', 299), 'refund');
  await subscribeAndApplyAction(viewer, await createCreator(RIGHT_TO_LEFT_NAME), 'cancel');
  await subscribeAndApplyAction(viewer, await createCreator('Nadia Petrova', 999), 'renew');
  await takeScreenshotsWithText(page, 'Renews on', 'billing/subscriptions');

  const blockedCreator = await createCreator('Tomás Ferreira');
  await fixtures.buySubscription(viewer, blockedCreator.id);
  await fixtures.blockUser(blockedCreator, viewer.id);
  await subscribeAndApplyAction(viewer, await createCreator('Kenji Mori'), 'hold');
  await subscribeAndApplyAction(viewer, await createCreator(LONG_NAME, 9900), 'failRenewal');
  await takeScreenshotsWithText(page, 'Payment due', 'billing/subscriptions-urgent');
});
