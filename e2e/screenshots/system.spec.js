import { navigate, test } from '../support/app.js';
import { takeScreenshots } from '../support/screenshot.js';

test('launch', async ({ openApp }) => {
  const page = await openApp();
  await page.route('**/google.firestore.v1.Firestore/**', () => {});
  await page.evaluate(() => globalThis.fondlyDev.adapters.dev.signInAs('sam'));
  await page.getByLabel('Loading').waitFor();
  await takeScreenshots(page, 'system/launch');

  await page.context().setOffline(true);
  await page.getByText('Not available offline').waitFor();
  await takeScreenshots(page, 'system/launch-offline');
});

test('listener error banner', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' });
  await page.getByRole('button', { name: 'Post options' }).first().waitFor();
  await page.evaluate(() =>
    globalThis.fondlyDev.connectionStore.setState({ failedListenerCount: 1 }),
  );
  await takeScreenshots(page, 'system/listener-error');
});

test('crash', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' });
  // Without its params this screen throws.
  await navigate(page, 'Hashtag');
  await page.getByText('Something broke').waitFor();
  await takeScreenshots(page, 'system/crash');
});

test('dev panel', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' });
  await page.getByLabel('Dev panel').dispatchEvent('click');
  await page.getByText('Test logins').waitFor();
  await takeScreenshots(page, 'system/dev-panel');
  await page.getByText('Push: love').scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'system/dev-panel-end');
});
