import { DAY_MS } from '../../functions/common/time.js';
import { getSubscribeButton } from '../billing/purchaseActions.js';
import { advanceClock, expect, fixtures, test } from '../support/app.js';
import { getButton } from '../support/buttons.js';
import { createFollowedPost } from '../support/discovery.js';
import { getPostImage, waitUntilPlaying } from '../support/playback.js';

const getRing = (page, author, state = 'new') =>
  getButton(page, `${author.displayName}’s story, ${state}`);

async function openNewStory(openApp, options) {
  const story = await createFollowedPost({ kind: 'story', ...options });
  const page = await openApp(story.viewer);
  await getRing(page, story.author).click();
  return { page, ...story };
}

test(
  'a story posted 24 hours ago is gone from the story bar',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const { author, viewer } = await createFollowedPost({ kind: 'story' });
    const page = await openApp(viewer);
    await expect(getRing(page, author)).toBeVisible();

    await advanceClock(DAY_MS, page);

    await expect(getRing(page, author)).toBeHidden();
    expect(await fixtures.call(viewer, 'getStoryBar')).toEqual([]);
  },
);

test('segments advance by themselves, and the ring is then marked seen', async ({ openApp }) => {
  const { author, viewer } = await createFollowedPost({ kind: 'story' });
  const video = await fixtures.createPublishedPost({ author, kind: 'story', mediaType: 'video' });
  const page = await openApp(viewer);

  await getRing(page, author).click();

  await expect(page.getByLabel('Story 1 of 2')).toBeVisible();
  await waitUntilPlaying(page, video);
  await page.locator('video').evaluate((element) => {
    element.currentTime = element.duration - 0.5;
  });
  await expect(getRing(page, author, 'seen')).toBeVisible();
});

test('a swipe down closes the viewer', async ({ openApp }) => {
  const { page, author } = await openNewStory(openApp);
  await getButton(page, 'Pause').click();

  await page.mouse.move(200, 250);
  await page.mouse.down();
  await page.mouse.move(200, 550, { steps: 10 });
  await page.mouse.up();

  await expect(getRing(page, author, 'seen')).toBeVisible();
});

test('a story can be loved', async ({ openApp }) => {
  const { page, viewer } = await openNewStory(openApp);
  await getButton(page, 'Pause').click();

  await getButton(page, 'Love, 0 loves').click();

  await expect.poll(() => fixtures.getCredits(viewer.id)).toBe(4);
});

test('a locked story opens after a purchase', async ({ openApp }) => {
  const { page, post } = await openNewStory(openApp, { access: 'exclusive' });

  await getButton(page, 'Unlock for $4.99/month').click();
  await getSubscribeButton(page).click();

  await expect(getPostImage(page, post)).toBeVisible();
});
