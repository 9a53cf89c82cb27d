import { randomBytes } from 'node:crypto';
import { expect, fixtures } from './app.js';

export function createUniqueHandle() {
  return `user_${randomBytes(4).toString('hex')}`;
}

/** Goes from Welcome to the code screen. */
export async function requestCode(page, channel, typedDestination) {
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: `Continue with ${channel}` }).click();
  await page.getByRole('textbox').fill(typedDestination);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function enterSentCode(page, destination) {
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await fixtures.getSignInCode(destination));
}

/** Goes from Welcome to Home as a new user. */
export async function signUp(page, { handle, displayName }) {
  const email = `${handle}@example.com`;
  await requestCode(page, 'email', email);
  await enterSentCode(page, email);
  await page.getByLabel('Name', { exact: true }).fill(displayName);
  await page.getByLabel('Handle').fill(handle);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await page.getByRole('button', { name: 'Travel' }).click();
  await page.getByRole('button', { name: 'Start exploring' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}
