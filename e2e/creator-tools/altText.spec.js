import { expect, test } from '../support/app.js';
import { createFollowedPost } from '../support/discovery.js';

test("a photo's alt text is its accessible name", async ({ openApp }) => {
  const altText = 'An espresso in a red cup';
  const { viewer } = await createFollowedPost({ altTexts: [altText] });

  const page = await openApp(viewer);

  await expect(page.getByRole('button', { name: altText })).toBeVisible();
});
