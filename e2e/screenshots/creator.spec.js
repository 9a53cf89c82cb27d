import { fixtures, navigate, test } from '../support/app.js';
import { takeStateScreenshots } from '../support/screenshot.js';
import {
  clickButton,
  createScreenshotSteps,
  LONG_NAME,
  MODERATOR,
  RIGHT_TO_LEFT_NAME,
  stubEmptyPage,
} from '../support/screenshotSteps.js';

const { captureWhenShown, captureScrolledTo } = createScreenshotSteps('creator');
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
    await fixtures.applyStoreAction(await fixtures.subscribe(subscriber, creator.id), action);
  }
  return creator;
}

test('dashboard', async ({ openApp }) => {
  const screen = { name: 'dashboard', route: 'Dashboard', callable: 'getDashboard' };
  const page = await openWithStates(openApp, { id: 'maya' }, screen);
  await captureWhenShown(page, 'Last 30 days', 'dashboard');
  await page.getByRole('tab', { name: '7 days' }).click();
  await page.getByRole('slider').click({ position: { x: 230, y: 60 } });
  await captureScrolledTo(page, /^7 days/, 'dashboard-day');
  await page.getByRole('tab', { name: '90 days' }).click();
  await captureScrolledTo(page, /^7 days/, 'dashboard-90-days');
  await captureScrolledTo(page, /^Manage$/, 'dashboard-links');
  await captureScrolledTo(page, 'Top-earning posts', 'dashboard-top-posts');
});

test('dashboard with a large balance', async ({ openApp }) => {
  const creator = await fixtures.createUserWithBalance(LARGE_BALANCE_CENTS);
  const page = await openApp(creator, { route: 'Dashboard' });
  await captureWhenShown(page, 'Last 30 days', 'dashboard-large-balance');
  await captureScrolledTo(page, 'All time', 'dashboard-large-totals');
});

test('dashboard with a negative balance', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUserWithBalance(-296), { route: 'Dashboard' });
  await captureWhenShown(page, 'below zero', 'dashboard-negative');
});

test('subscribers', async ({ openApp }) => {
  const screen = { name: 'subscribers', route: 'Subscribers', callable: 'listSubscribers' };
  const page = await openWithStates(openApp, await createCreatorWithSubscribers(), screen);
  await captureWhenShown(page, 'Payment due', 'subscribers');
});

test('statement', async ({ openApp }) => {
  const screen = { name: 'statement', route: 'Statement', callable: 'listStatement' };
  const page = await openWithStates(openApp, await createCreatorWithSubscribers(), screen);
  await captureWhenShown(page, 'Export CSV', 'statement');
  await clickButton(page, 'Export CSV');
  await captureWhenShown(page, 'This month', 'statement-export');
});

test('price editor', async ({ openApp }) => {
  const screen = { name: 'price', route: 'PriceEditor', callable: 'getDashboard' };
  const page = await openWithStates(openApp, { id: 'maya' }, screen);
  await captureWhenShown(page, 'All prices', 'price');
  await page.getByLabel('Monthly price').fill('4.50');
  await clickButton(page, 'Save price');
  await captureWhenShown(page, 'Closest prices', 'price-invalid');
});

test('payouts and the request form', async ({ openApp }) => {
  const screen = { name: 'payouts', route: 'Payouts', callable: 'getDashboard' };
  const page = await openWithStates(openApp, { id: 'maya' }, screen);
  await captureWhenShown(page, /^Requested/, 'payouts');
  await clickButton(page, 'Request payout');
  await captureWhenShown(page, 'PayPal email', 'payout-request');
  await clickButton(page, 'Bank transfer');
  await clickButton(page, /^Request \$/);
  await captureWhenShown(page, 'check it for typos', 'payout-request-invalid');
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
  await captureWhenShown(page, /^Requested/, 'payouts-open');
  await captureScrolledTo(page, 'History', 'payouts-history');
});

test('final payout', async ({ openApp }) => {
  const creator = await fixtures.createUserWithBalance(750);
  const page = await openApp(creator, { route: 'Payouts', params: { isFinal: true } });
  await captureWhenShown(page, 'No payouts yet', 'final-payout');
  await clickButton(page, 'Request final payout');
  await page.getByLabel('Name on the account').fill('Nadia Petrova');
  await page.getByLabel('PayPal email').fill('nadia@example.com');
  await captureWhenShown(page, 'We keep these details', 'final-payout-request');
  await clickButton(page, 'Request $7.50');
  await captureWhenShown(page, 'Send request', 'final-payout-confirmation');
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
    await captureWhenShown(page, text, `${route.toLowerCase()}-empty`);
  }
});

test('payout review', async ({ openApp }) => {
  const screen = { name: 'payout-review', route: 'PayoutReview', callable: 'listOpenPayouts' };
  const page = await openWithStates(openApp, MODERATOR, screen);
  await captureWhenShown(page, /accounts with refunds/, 'payout-review');
  await page.getByRole('button', { name: 'Reject' }).first().click();
  await captureWhenShown(page, 'Reject payout', 'payout-rejection');
});

test('payout review without requests', async ({ openApp }) => {
  const page = await openApp(MODERATOR);
  await stubEmptyPage(page, 'listOpenPayouts');
  await navigate(page, 'PayoutReview');
  await captureWhenShown(page, 'No open requests', 'payout-review-empty');
});
