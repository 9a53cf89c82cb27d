import { test } from '../support/app.js';
import { takeScreenshots } from '../support/screenshot.js';
import { enterSentCode } from '../support/signUp.js';

test('onboarding', async ({ openApp }) => {
  const page = await openApp();
  await takeScreenshots(page, 'onboarding/welcome');

  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Continue with phone' }).click();
  await takeScreenshots(page, 'onboarding/phone');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByLabel('Email address').fill('ada@example');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('alert').waitFor();
  await takeScreenshots(page, 'onboarding/email-error');

  await page.getByLabel('Email address').fill('ada@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').fill('402');
  await takeScreenshots(page, 'onboarding/code');

  await enterSentCode(page, 'ada@example.com');
  await page.getByLabel('Name', { exact: true }).fill('Ada Lovelace');
  await page.getByLabel('Handle').fill('ada');
  await page.getByText('That handle is available.').waitFor();
  await takeScreenshots(page, 'onboarding/name');

  await page.getByRole('button', { name: 'Back' }).click();
  await takeScreenshots(page, 'onboarding/leave');
  await page.getByRole('button', { name: 'Keep going' }).click();

  await page.getByRole('button', { name: 'Continue' }).click();
  await takeScreenshots(page, 'onboarding/avatar');

  await page.getByRole('button', { name: 'Skip for now' }).click();
  for (const name of ['Music', 'Travel', 'Science'])
    await page.getByRole('button', { name }).click();
  await takeScreenshots(page, 'onboarding/interests');

  await page.getByRole('button', { name: 'Start exploring' }).click();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await takeScreenshots(page, 'onboarding/first-home');
});
