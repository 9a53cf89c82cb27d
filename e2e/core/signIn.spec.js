import { expect, fixtures, getCallableUrl, test } from '../support/app.js';
import { createUniqueHandle, enterSentCode, requestCode, signUp } from '../support/signUp.js';

test('a new user signs up by email and is still signed in after a restart', async ({ openApp }) => {
  const page = await openApp();
  await signUp(page, { handle: createUniqueHandle(), displayName: 'Ada Lovelace' });

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a phone number signs in as people type it', async ({ openApp }) => {
  const page = await openApp();

  await requestCode(page, 'phone', '(415) 555-0188');
  await enterSentCode(page, '+14155550188');

  await expect(page.getByText('What should we call you?')).toBeVisible();
});

test('an unreachable server offers a retry that works', async ({ openApp }) => {
  const { email } = await fixtures.createUser();
  const page = await openApp();
  await page.route(getCallableUrl('requestSignInCode'), (request) => request.abort(), { times: 1 });
  await requestCode(page, 'email', email);

  await page.getByRole('button', { name: 'Retry' }).click();
  await enterSentCode(page, email);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
