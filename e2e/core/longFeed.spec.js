import { expect, getCallableUrl, navigate, signInAs, test } from '../support/app.js';
import { createFollowedPost } from '../support/discovery.js';

const POST_COUNT = 500;
const SCROLL_OFFSET_PX = 200_000;
const MAX_MOUNTED_CARD_COUNT = 20;

async function repeatFirstPost(route) {
  const response = await route.fetch();
  const { result } = await response.json();
  const items = Array.from({ length: POST_COUNT }, (_, index) => ({
    ...result.items[0],
    id: `post-${index}`,
    caption: `Post ${index}`,
  }));
  await route.fulfill({ response, json: { result: { ...result, items } } });
}

test('a long feed mounts no more cards while another screen covers it', async ({ openApp }) => {
  const { viewer } = await createFollowedPost();
  const page = await openApp();
  await page.route(getCallableUrl('getFeed'), repeatFirstPost);
  await signInAs(page, viewer);
  await page.getByText('Post 0').hover();
  await page.mouse.wheel(0, SCROLL_OFFSET_PX);
  await page
    .getByText(/^Post \d{3}$/)
    .first()
    .waitFor();

  await navigate(page, 'DataSaver');
  await page.getByRole('switch').first().waitFor();

  const firstCard = page.locator('article').first();
  expect(await firstCard.evaluate((card) => card.clientHeight)).toBeGreaterThan(0);
  expect(await page.locator('article').count()).toBeLessThan(MAX_MOUNTED_CARD_COUNT);
});
