import { composePost } from '../publishing/composer.js';
import { expect, fixtures, test } from '../support/app.js';
import { clickButton } from '../support/buttons.js';

const PHOTO_PATH = `${import.meta.dirname}/../../dev/seed/photos/cat.jpg`;

test(
  'a price of $100 is refused, and $4.99 enables the Exclusive toggle',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const page = await openApp(await fixtures.createUser());
    await composePost(page, 'Image', [PHOTO_PATH]);
    const exclusiveToggle = page.getByRole('switch', { name: 'Exclusive' });
    await expect(exclusiveToggle).toBeDisabled();

    await clickButton(page, 'Set your price');
    await page.getByLabel('Monthly price').fill('$100');
    await clickButton(page, 'Save price');
    await expect(page.getByText('Choose a price from $0.99 to $99.00.')).toBeVisible();

    await page.getByLabel('Monthly price').fill('$4.99');
    await clickButton(page, 'Save price');

    await expect(exclusiveToggle).toBeEnabled();
  },
);
