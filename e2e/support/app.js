import { test as baseTest, expect } from '@playwright/test';
import { createRemoteFixtures } from '../../dev/fixtures/remoteFixtures.js';
import { LOOPBACK, ports } from '../../dev/stack/machine.js';

export { expect };

export const fixtures = createRemoteFixtures(`http://${LOOPBACK}:${ports.devApi}`);

const HIDE_DEV_PANEL_CSS = '[aria-label="Dev panel"] { display: none }';

export const test = baseTest.extend({
  /**
   * `openApp(user?, { route, params, path, ...contextOptions })` opens the app on a device of its
   * own and returns the page. An uncaught error on any such page fails the test.
   */
  openApp: async ({ browser }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async (user, { route, params, path = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      await page.goto(path);
      await page.addStyleTag({ content: HIDE_DEV_PANEL_CSS });
      await waitForNavigator(page);
      if (user) await signInAs(page, user);
      if (route) await navigate(page, route, params);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    await fixtures.resetClock();
    expect(pageErrors).toEqual([]);
  },
});

export async function signInAs(page, user) {
  await page.evaluate((userId) => globalThis.fondlyDev.adapters.dev.signInAs(userId), user.id);
  await page.waitForFunction(() => {
    const { navigationRef } = globalThis.fondlyDev;
    return navigationRef.isReady() && !navigationRef.getRootState().routeNames.includes('Welcome');
  });
}

export async function navigate(page, route, params) {
  await waitForNavigator(page);
  await page.evaluate(
    (args) => globalThis.fondlyDev.navigationRef.navigate(...args),
    [route, params],
  );
}

/** Moves the backend's clock, and that of each of `pages`. */
export async function advanceClock(durationMs, ...pages) {
  await fixtures.advanceClock(durationMs);
  for (const page of pages)
    await page.evaluate(() => globalThis.fondlyDev.adapters.dev.syncClock());
}

/** Returns the pattern of a callable's URL, for `page.route`. */
export function getCallableUrl(name) {
  return `**/fondly-api/${name}`;
}

function waitForNavigator(page) {
  return page.waitForFunction(() => globalThis.fondlyDev?.navigationRef.isReady());
}
