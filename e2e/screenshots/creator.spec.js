import { fixtures, navigate, test } from '../support/app.js';
import { takeScreenshots, takeStateScreenshots } from '../support/screenshot.js';

async function captureRoute(page, route, expectedText, name) {
  await navigate(page, route);
  await page.getByText(expectedText).last().waitFor();
  await takeScreenshots(page, `creator/${name}`);
}

async function captureScrolledTo(page, text, name) {
  await page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
  await takeScreenshots(page, `creator/${name}`);
}

test('dashboard', async ({ openApp }) => {
  const page = await openApp({ id: 'maya' });
  await takeStateScreenshots(page, 'creator/dashboard', {
    route: 'Dashboard',
    callable: 'getDashboard',
  });
  await captureRoute(page, 'Dashboard', 'Last 30 days', 'dashboard');
  await page.getByRole('tab', { name: '7 days' }).click();
  await page.getByRole('slider').click({ position: { x: 230, y: 60 } });
  await captureScrolledTo(page, '7 days', 'dashboard-day');
  await page.getByRole('tab', { name: '90 days' }).click();
  await captureScrolledTo(page, '7 days', 'dashboard-90-days');
  await captureScrolledTo(page, 'Manage', 'dashboard-links');
  await captureScrolledTo(page, 'Top-earning posts', 'dashboard-top-posts');
});

test('subscribers and statement', async ({ openApp }) => {
  const page = await openApp({ id: 'maya' });
  await takeStateScreenshots(page, 'creator/subscribers', {
    route: 'Subscribers',
    callable: 'listSubscribers',
  });
  await captureRoute(page, 'Subscribers', /^Since/, 'subscribers');
  await takeStateScreenshots(page, 'creator/statement', {
    route: 'Statement',
    callable: 'listStatement',
  });
  await captureRoute(page, 'Statement', /^Gross/, 'statement');
  await page.getByRole('button', { name: 'Subscriptions' }).click();
  await page.getByRole('button', { name: 'Export CSV' }).click();
  await takeScreenshots(page, 'creator/statement-export');
});

test('payouts and price', async ({ openApp }) => {
  const page = await openApp({ id: 'maya' });
  await takeStateScreenshots(page, 'creator/payouts', {
    route: 'Payouts',
    callable: 'getDashboard',
  });
  await captureRoute(page, 'Payouts', /^Requested/, 'payouts');
  await page.getByRole('button', { name: 'Request payout' }).click();
  await takeScreenshots(page, 'creator/payout-request');
  await page.getByRole('button', { name: 'Bank transfer' }).click();
  await page.getByRole('button', { name: /^Request \$/ }).click();
  await takeScreenshots(page, 'creator/payout-request-error');

  await captureRoute(page, 'PriceEditor', 'All prices', 'price');
  await page.getByLabel('Monthly price').fill('4.50');
  await page.getByRole('button', { name: 'Save price' }).click();
  await takeScreenshots(page, 'creator/price-error');
});

test('a new creator', async ({ openApp }) => {
  const page = await openApp(await fixtures.createUser());
  await captureRoute(page, 'Dashboard', 'Last 30 days', 'empty-dashboard');
  await captureRoute(page, 'Subscribers', 'No subscribers yet', 'empty-subscribers');
  await captureRoute(page, 'Statement', 'No earnings here yet', 'empty-statement');
  await captureRoute(page, 'Payouts', 'No payouts yet', 'empty-payouts');
});

test('payout review', async ({ openApp }) => {
  const displayName = 'عبد الرحمن بن محمد الحسيني للتصوير الفوتوغرافي';
  const creator = await fixtures.createUserWithBalance(123_456_789, { displayName });
  await fixtures.requestPayout(creator);
  await captureRoute(await openApp(creator), 'Payouts', /^Requested/, 'payouts-open');

  const page = await openApp({ id: 'robin' });
  await takeStateScreenshots(page, 'creator/payout-review', {
    route: 'PayoutReview',
    callable: 'listOpenPayouts',
  });
  await captureRoute(page, 'PayoutReview', /accounts with refunds/, 'payout-review');
  await page.getByRole('button', { name: 'Reject' }).first().click();
  await takeScreenshots(page, 'creator/payout-rejection');
});
