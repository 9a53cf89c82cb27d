import { generatePhoto, removeTemporaryFiles } from '../../test/support/mediaFiles.js';
import { composePost, waitForOnlyPost } from '../publishing/composer.js';
import { expect, fixtures, test } from '../support/app.js';
import { clickButton } from '../support/buttons.js';

test.afterAll(removeTemporaryFiles);

test('alt text becomes the accessible name of the published photo', async ({ openApp }) => {
  const author = await fixtures.createUser();
  const page = await openApp(author);
  await composePost(page, 'Image', await generatePhoto());

  await clickButton(page, /^Add alt text/);
  await page.getByLabel('Alt text').fill('A red wall beside a blue wall');
  await clickButton(page, 'Publish');

  await waitForOnlyPost(author);
  await expect(page.getByRole('button', { name: /^A red wall beside a blue wall/ })).toBeVisible();
});
