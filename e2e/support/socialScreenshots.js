import { fixtures } from './app.js';
import { DEVICES, emulateDevice } from './devices.js';
import { takeScreenshots } from './screenshot.js';
import { createUniqueHandle } from './signUp.js';

export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';
export const ARABIC_NAME = 'عبد الرحمن بن محمد بن خلدون الحضرمي الإشبيلي';

/** Waits for the last visible element with `text`, scrolls it into view and takes the screenshots. */
export async function takeScreenshotsAt(page, text, name) {
  await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await takeScreenshots(page, name);
}

/** Scrolls the element with `text` to the top of its list, where it stays on every device. */
export async function takeScreenshotsFrom(page, text, name) {
  await emulateDevice(page, DEVICES['large-text']);
  const element = page.getByText(text).filter({ visible: true }).last();
  await element.evaluate((node) => node.scrollIntoView({ block: 'start' }));
  await takeScreenshots(page, name);
}

/** Returns a creator with the longest handle, a right-to-left profile, the top price and large counts. */
export async function createExtremeCreator() {
  const creator = await fixtures.createUser({
    handle: `${createUniqueHandle()}_with_thirty_characters_in_all`.slice(0, 30),
    displayName: ARABIC_NAME,
    bio: 'مؤرخ ورحالة. أكتب عن المدن والناس.',
    subPriceCents: 9900,
  });
  await fixtures.updateDocument(`users/${creator.id}`, {
    followerCount: 12_345_678,
    subscriberCount: 98_765,
  });
  return creator;
}
