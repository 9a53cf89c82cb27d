import { getCallableUrl, signInAs, test } from '../support/app.js';
import { takeScreenshots } from '../support/screenshot.js';
import { enterSentCode } from '../support/signUp.js';

const LONG_EMAIL = 'augusta.ada.king.countess.of.lovelace@analytical-engines.example.com';

test('welcome', async ({ openApp }) => {
  const page = await openApp();
  await takeScreenshots(page, 'onboarding/welcome');

  await page.getByRole('button', { name: 'Continue with email' }).click();
  await takeScreenshots(page, 'onboarding/welcome-terms-required');
});

test('phone number', async ({ openApp }) => {
  const page = await openApp(null, { route: 'SignIn', params: { channel: 'phone' } });
  await takeScreenshots(page, 'onboarding/phone');
});

test('email address', async ({ openApp }) => {
  const page = await openApp(null, { route: 'SignIn', params: { channel: 'email' } });
  await page.getByLabel('Email address').fill('ada@example');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('alert').waitFor();
  await takeScreenshots(page, 'onboarding/email-error');

  await page.route(getCallableUrl('requestSignInCode'), () => {});
  await page.getByLabel('Email address').fill('ada@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await takeScreenshots(page, 'onboarding/email-sending');
});

test('email address, offline', async ({ openApp }) => {
  const page = await openApp(null, { route: 'SignIn', params: { channel: 'email' } });
  await page.context().setOffline(true);
  await page.getByLabel('Email address').fill('ada@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await takeScreenshots(page, 'onboarding/email-offline');
});

test('code', async ({ openApp }) => {
  const params = { channel: 'email', destination: LONG_EMAIL };
  const page = await openApp(null, { route: 'Code', params });
  await page.getByLabel('Six-digit code').fill('402');
  await takeScreenshots(page, 'onboarding/code');

  await page.getByLabel('Six-digit code').fill('402917');
  await page.getByRole('alert').waitFor();
  await takeScreenshots(page, 'onboarding/code-error');
});

test('profile setup with a taken handle', async ({ openApp }) => {
  const page = await openApp();
  await signInAs(page, { id: 'unregistered' });
  await page.getByLabel('Name', { exact: true }).fill('ليلى عبد الرحمن');
  await page.getByLabel('Handle').fill('Maya');
  await page.getByText('That handle is taken.').waitFor();
  await takeScreenshots(page, 'onboarding/handle-taken');

  await page.getByRole('button', { name: 'Back' }).click();
  await takeScreenshots(page, 'onboarding/leave');
});

test('profile setup', async ({ openApp }) => {
  const page = await openApp(null, { route: 'SignIn', params: { channel: 'email' } });
  await page.getByLabel('Email address').fill('ada@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterSentCode(page, 'ada@example.com');
  await page.getByLabel('Name', { exact: true }).fill('Ada Lovelace');
  await page.getByLabel('Handle').fill('ada');
  await page.getByText('That handle is available.').waitFor();
  await takeScreenshots(page, 'onboarding/name');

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
