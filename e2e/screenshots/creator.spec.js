import { fixtures, navigate, test } from '../support/app.js';
import { clickLastButton } from '../support/buttons.js';
import {
  takeScreenshotsFromText,
  takeScreenshotsWithText,
  takeStateScreenshots,
} from '../support/screenshot.js';
import { LONG_NAME, MODERATOR, RIGHT_TO_LEFT_NAME, stubEmptyPage } from './sampleData.js';

const LARGE_BALANCE_CENTS = 123_456_789;

async function openWithStates(openApp, user, { name, route, callable }) {
  const page = await openApp(user);
  await takeStateScreenshots(page, `creator/${name}`, { route, callable });
  return page;
}

async function createCreatorWithSubscribers() {
  const creator = await fixtures.createUser({ subPriceCents: 9900 });
  for (const [displayName, action] of [
    ['Nadia Petrova', 'refundHalf'],
    [RIGHT_TO_LEFT_NAME, 'cancel'],
    [LONG_NAME, 'failRenewal'],
  ]) {
    const subscriber = await fixtures.createUser({ displayName });
    await fixtures.applyStoreAction(await fixtures.buySubscription(subscriber, creator.id), action);
  }
  return creator;
}

test('dashboard', async ({ openApp }) => {
  const screen = { name: 'dashboard', route: 'Dashboard', callable: 'getDashboard' };
  const page = await openWithStates(openApp, { id: 'maya' }, screen);
  await takeScreenshotsWithText(page, 'Last 30 days', 'creator/dashboard');
  await page.getByRole('tab', { name: '7 days' }).click();
  await page.getByRole('slider').click({ position: { x: 230, y: 60 } });
  await takeScreenshotsFromText(page, /^7 days/, 'creator/dashboard-day');
  await page.getByRole('tab', { name: '90 days' }).click();
  await takeScreenshotsFromText(page, /^7 days/, 'creator/dashboard-90-days');
  await takeScreenshotsFromText(page, /^Manage$/, 'creator/dashboard-links');
  await takeScreenshotsFromText(page, 'Top-earning posts', 'creator/dashboard-top-posts');
});

test('dashboard with a large balance', async ({ openApp }) => {
  const creator = await fixtures.createUserWithBalance(LARGE_BALANCE_CENTS);
  const page = await openApp(creator, { route: 'Dashboard' });
  await takeScreenshotsWithText(page, 'Last 30 days', 'creator/dashboard-large-balance');
  await takeScreenshotsFromText(page, 'All time', 'creator/dashboard-large-totals');
});

test('dashboard with a negative balance', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUserWithBalance(-296), { route: 'Dashboard' });
  await takeScreenshotsWithText(page, 'below zero', 'creator/dashboard-negative');
});

test('subscribers', async ({ openApp }) => {
  const screen = { name: 'subscribers', route: 'Subscribers', callable: 'listSubscribers' };
  const page = await openWithStates(openApp, await createCreatorWithSubscribers(), screen);
  await takeScreenshotsWithText(page, 'Payment due', 'creator/subscribers');
});

test('statement', async ({ openApp }) => {
  const screen = { name: 'statement', route: 'Statement', callable: 'listStatement' };
  const page = await openWithStates(openApp, await createCreatorWithSubscribers(), screen);
  await takeScreenshotsWithText(page, 'Export CSV', 'creator/statement');
  await clickLastButton(page, 'Export CSV');
  await takeScreenshotsWithText(page, 'This month', 'creator/statement-export');
});

test('price editor', async ({ openApp }) => {
  const screen = { name: 'price', route: 'PriceEditor', callable: 'getDashboard' };
  const page = await openWithStates(openApp, { id: 'maya' }, screen);
  await takeScreenshotsWithText(page, 'All prices', 'creator/price');
  await page.getByLabel('Monthly price').fill('4.50');
  await clickLastButton(page, 'Save price');
  await takeScreenshotsWithText(page, 'Closest prices', 'creator/price-invalid');
});

test('payouts and the request form', async ({ openApp }) => {
  const screen = { name: 'payouts', route: 'Payouts', callable: 'getDashboard' };
  const page = await openWithStates(openApp, { id: 'maya' }, screen);
  await takeScreenshotsWithText(page, /^Requested/, 'creator/payouts');
  await clickLastButton(page, 'Request payout');
  await takeScreenshotsWithText(page, 'PayPal email', 'creator/payout-request');
  await clickLastButton(page, 'Bank transfer');
  await clickLastButton(page, /^Request \$/);
  await takeScreenshotsWithText(page, 'check it for typos', 'creator/payout-request-invalid');
});

test('a rejected and an open payout', async ({ openApp }) => {
  const creator = await fixtures.createUserWithBalance(LARGE_BALANCE_CENTS, {
    displayName: RIGHT_TO_LEFT_NAME,
  });
  const { id: payoutId } = await fixtures.requestPayout(creator);
  const rejectionReason = 'The name doesn’t match the PayPal account.';
  await fixtures.call(MODERATOR, 'reviewPayout', { payoutId, state: 'rejected', rejectionReason });
  await fixtures.requestPayout(creator);
  const page = await openApp(creator, { route: 'Payouts' });
  await takeScreenshotsWithText(page, /^Requested/, 'creator/payouts-open');
  await takeScreenshotsFromText(page, 'History', 'creator/payouts-history');
});

test('final payout', async ({ openApp }) => {
  const creator = await fixtures.createUserWithBalance(750);
  const page = await openApp(creator, { route: 'Payouts', params: { isFinal: true } });
  await takeScreenshotsWithText(page, 'No payouts yet', 'creator/final-payout');
  await clickLastButton(page, 'Request final payout');
  await page.getByLabel('Name on the account').fill('Nadia Petrova');
  await page.getByLabel('PayPal email').fill('nadia@example.com');
  await takeScreenshotsWithText(page, 'We keep these details', 'creator/final-payout-request');
  await clickLastButton(page, 'Request $7.50');
  await takeScreenshotsWithText(page, 'Send request', 'creator/final-payout-confirmation');
});

test('a creator without earnings', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  for (const [route, text] of [
    ['Dashboard', 'Last 30 days'],
    ['Subscribers', 'No subscribers yet'],
    ['Statement', 'No earnings here yet'],
    ['Payouts', 'No payouts yet'],
  ]) {
    await navigate(page, route);
    await takeScreenshotsWithText(page, text, `creator/${route.toLowerCase()}-empty`);
  }
});

test('payout review', async ({ openApp }) => {
  const screen = { name: 'payout-review', route: 'PayoutReview', callable: 'listOpenPayouts' };
  const page = await openWithStates(openApp, MODERATOR, screen);
  await takeScreenshotsWithText(page, /accounts with refunds/, 'creator/payout-review');
  await page.getByRole('button', { name: 'Reject' }).first().click();
  await takeScreenshotsWithText(page, 'Reject payout', 'creator/payout-rejection');
});

test('payout review without requests', async ({ openApp }) => {
  const page = await openApp(MODERATOR);
  await stubEmptyPage(page, 'listOpenPayouts');
  await navigate(page, 'PayoutReview');
  await takeScreenshotsWithText(page, 'No open requests', 'creator/payout-review-empty');
});
