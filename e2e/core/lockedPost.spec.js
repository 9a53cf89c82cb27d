import { getSubscribeButton } from '../billing/purchaseActions.js';
import { expect, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { createFollowedPost } from '../support/discovery.js';
import { getPostImage, openNewPost } from '../support/playback.js';

test(
  'a non-subscriber who opens an exclusive post sees a blurred preview and the Subscribe sheet',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const { author, viewer, post } = await createFollowedPost({ access: 'exclusive' });
    const page = await openApp(viewer);

    await getButton(page, `Locked post by ${author.displayName}`).click({
      position: { x: 20, y: 20 },
    });

    await expect(getSubscribeButton(page)).toBeVisible();
    const preview = page.locator(`img[src="${post.preview}"]`).last();
    await expect(preview).toHaveCSS('filter', /blur/);
    expect(await page.content()).not.toContain(`posts/${post.id}/`);
  },
);

test('a purchase reveals an exclusive photo without a restart', async ({ openApp }) => {
  const { page, post } = await openNewPost(openApp, { access: 'exclusive' });

  await getSubscribeButton(page).click();

  await expect(getPostImage(page, post)).toHaveJSProperty('naturalWidth', post.media[0].width);
});
