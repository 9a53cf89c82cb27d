import { expect, getCallableUrl } from './app.js';
import { getButton } from './buttons.js';

export async function expectCredits(page, credits) {
  await expect(getButton(page, `${credits} loves left. Get more`).last()).toBeVisible();
}

export async function postComment(page, text) {
  await page.getByRole('textbox', { name: 'Comment' }).fill(text);
  await getButton(page, 'Post comment').click();
}

/** A `page.route` handler that lets the server commit the request, and drops its response. */
export async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}

/** Replaces `fields` in the results of a callable. */
export function patchResponse(page, callableName, fields) {
  return page.route(getCallableUrl(callableName), async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({ response, json: { result: { ...result, ...fields } } });
  });
}

/** Returns everything that the app has persisted, as one text. */
export function readStorage(page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}

/** Restarts the app without a network. Its own files still load, as an installed app's do. */
export async function restartOffline(page) {
  // Chromium does not count a document that the test served as local, so it needs this to reach the emulators.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${new URL(page.url()).origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
  await page.goto('/');
}
