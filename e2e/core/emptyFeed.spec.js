import { expect, fixtures, test } from '../support/app.js';

test(
  'a fresh account with no follows opens Home and sees suggested creators',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    await fixtures.createPublishedPost();

    const page = await openApp(await fixtures.createUser());

    await expect(page.getByRole('heading', { name: 'Suggested creators' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Follow', exact: true }).first()).toBeVisible();
  },
);
