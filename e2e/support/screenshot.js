import path from 'node:path';
import { rootDirectory } from '../../dev/stack/machine.js';
import { findSmallTouchTargets, findUnlabelledControls } from './accessibility.js';
import { expect, getCallableUrl, navigate } from './app.js';
import { DEVICES, emulateDevice } from './devices.js';

/** Writes `screenshots/<name>-<device>.png` for each of `DEVICES`, and checks the controls. */
export async function takeScreenshots(page, name) {
  for (const [deviceName, device] of Object.entries(DEVICES)) {
    await emulateDevice(page, device);
    await waitUntilSettled(page);
    const filePath = path.join(rootDirectory, 'screenshots', `${name}-${deviceName}.png`);
    await page.screenshot({ path: filePath, animations: 'disabled' });
  }
  expect.soft(await findUnlabelledControls(page), `unlabelled controls in ${name}`).toEqual([]);
  expect.soft(await findSmallTouchTargets(page), `small touch targets in ${name}`).toEqual([]);
}

/** Waits for `text`, and scrolls only if it is out of view. */
export async function takeScreenshotsWithText(page, text, name) {
  await getVisibleText(page, text).scrollIntoViewIfNeeded();
  await takeScreenshots(page, name);
}

/** Scrolls `text` to the top of its list. Large text goes first, because it leaves the most to scroll. */
export async function takeScreenshotsFromText(page, text, name) {
  await emulateDevice(page, DEVICES['large-text']);
  await getVisibleText(page, text).evaluate((element) => element.scrollIntoView());
  await takeScreenshots(page, name);
}

/** Opens a screen whose data comes from `callable`, and captures its loading, error and offline states. */
export async function takeStateScreenshots(page, name, { route, params, callable }) {
  const failure = createDeferred();
  await page.route(getCallableUrl(callable), (request) =>
    failure.promise.then(() => request.abort()),
  );
  await navigate(page, route, params);
  await page.getByLabel('Loading').last().waitFor();
  await takeScreenshots(page, `${name}-loading`);

  failure.resolve();
  const retryButton = page.getByRole('button', { name: 'Retry' }).last();
  await retryButton.waitFor();
  await takeScreenshots(page, `${name}-error`);

  await page.context().setOffline(true);
  await retryButton.click();
  await page.getByText('Not available offline').last().waitFor();
  await takeScreenshots(page, `${name}-offline`);

  await page.unroute(getCallableUrl(callable));
  await page.context().setOffline(false);
}

function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).last();
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/** Waits until every image has loaded and the document has stopped changing, or until a time limit. */
function waitUntilSettled(page) {
  return page.evaluate(async () => {
    const deadline = Date.now() + 3000;
    let previousHtml;
    // A lazy image loads only once it is in view.
    function isInViewport(image) {
      const { top, left } = image.getBoundingClientRect();
      return image.checkVisibility() && top < window.innerHeight && left < window.innerWidth;
    }
    const isSettled = () =>
      previousHtml === document.body.innerHTML &&
      [...document.images].filter(isInViewport).every((image) => image.complete);
    while (!isSettled() && Date.now() < deadline) {
      previousHtml = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, 250));
    }
  });
}
