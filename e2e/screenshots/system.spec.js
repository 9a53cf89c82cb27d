import { navigate, test } from '../support/app.js';
import { takeScreenshots } from '../support/screenshot.js';

test('listener error banner and crash screen', async ({ openApp }) => {
  const page = await openApp({ id: 'sam' });
  await page.getByRole('button', { name: 'Post options' }).first().waitFor();
  await page.evaluate(() =>
    globalThis.fondlyDev.connectionStore.setState({ failedListenerCount: 1 }),
  );
  await takeScreenshots(page, 'system/listener-error');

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
