import { getCallableUrl } from './app.js';
import { DEVICES, emulateDevice } from './devices.js';
import { takeScreenshots } from './screenshot.js';

export const MODERATOR = { id: 'robin', role: 'moderator' };
export const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley III';
export const RIGHT_TO_LEFT_NAME = 'عبد الرحمن بن محمد الحسيني للتصوير الفوتوغرافي';

export const clickButton = (page, name) => page.getByRole('button', { name }).last().click();

const findText = (page, text) => page.getByText(text).filter({ visible: true }).last();

/** Returns the capture functions of one screenshot directory. Each waits for `text` first. */
export function createScreenshotSteps(directory) {
  return {
    async captureWhenShown(page, text, name) {
      await findText(page, text).waitFor();
      await takeScreenshots(page, `${directory}/${name}`);
    },
    async captureScrolledTo(page, text, name) {
      await emulateDevice(page, DEVICES.small);
      await findText(page, text).evaluate((element) => element.scrollIntoView());
      await takeScreenshots(page, `${directory}/${name}`);
    },
  };
}

/** Answers a paged callable with no items, for the staff lists that the seed fills for everyone. */
export function stubEmptyPage(page, callable) {
  return page.route(getCallableUrl(callable), (route) =>
    route.fulfill({ json: { result: { items: [], nextCursor: null } } }),
  );
}
