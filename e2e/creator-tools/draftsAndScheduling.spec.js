import { DAY_MS } from '../../functions/common/time.js';
import { generatePhoto, removeTemporaryFiles } from '../../test/support/mediaFiles.js';
import { composePost, listPosts, waitForOnlyPost } from '../publishing/composer.js';
import { advanceClock, expect, fixtures, test } from '../support/app.js';
import { clickButton } from '../support/buttons.js';

test.afterAll(removeTemporaryFiles);

async function composePhoto(openApp, caption) {
  const author = await fixtures.createUser();
  const page = await openApp(author);
  await composePost(page, 'Image', await generatePhoto(), caption);
  return { author, page };
}

async function schedulePhoto(openApp, caption) {
  const { author, page } = await composePhoto(openApp, caption);
  await page.getByRole('switch', { name: 'Post later' }).click();
  await clickButton(page, 'Tomorrow');
  await clickButton(page, 'Schedule');
  await page.getByRole('heading', { name: 'Scheduled' }).waitFor();
  return { author, page, post: await waitForOnlyPost(author, 'scheduled') };
}

test('a draft survives a restart and is published from Drafts', async ({ openApp }) => {
  const { author, page } = await composePhoto(openApp, 'Not yet');

  await page.goto('/');
  await clickButton(page, 'Create');
  await clickButton(page, 'Drafts (1)');
  await clickButton(page, /^Not yet/);
  await clickButton(page, 'Next');
  await clickButton(page, 'Publish');

  expect((await waitForOnlyPost(author)).caption).toBe('Not yet');
});

test('a scheduled post is invisible until its time, and appears as edited', async ({ openApp }) => {
  const { page, post } = await schedulePhoto(openApp, 'Soon');
  const viewer = await fixtures.createUser();
  const getPostAsViewer = () => fixtures.call(viewer, 'getPost', { postId: post.id });
  await clickButton(page, /^Soon/);
  await page.getByLabel('Caption', { exact: true }).fill('Out now');
  await clickButton(page, 'Save changes');
  await page.getByText('Changes saved.').waitFor();
  await expect(getPostAsViewer()).rejects.toThrow('not available');

  await advanceClock(2 * DAY_MS);
  await fixtures.runSchedule('publishDuePosts');

  expect((await getPostAsViewer()).caption).toBe('Out now');
});

test('a scheduled post can be cancelled', async ({ openApp }) => {
  const { author, page } = await schedulePhoto(openApp, 'Never mind');

  await clickButton(page, 'Delete Never mind');
  await clickButton(page, 'Delete');

  await expect(page.getByText('No drafts')).toBeVisible();
  await expect.poll(() => listPosts(author)).toEqual([]);
});
