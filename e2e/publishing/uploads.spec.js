import {
  generateLargeVideo,
  generatePhoto,
  generateVideo,
  removeTemporaryFiles,
  writeTemporaryFile,
} from '../../test/support/mediaFiles.js';
import { expect, fixtures, test } from '../support/app.js';
import { clickButton } from '../support/buttons.js';
import {
  chooseFiles,
  composePost,
  suspendUploadAtPart,
  listPosts,
  waitForOnlyPost,
} from './composer.js';

let threePartVideoPath;

test.beforeAll(async () => {
  threePartVideoPath = await generateLargeVideo(5.5);
});
test.afterAll(removeTemporaryFiles);

async function startUploadSuspendedAtSecondPart(openApp) {
  const author = await fixtures.createUser();
  const page = await openApp(author);
  const { partNumbers, waitUntilSuspended } = await suspendUploadAtPart(page, 2);
  await composePost(page, 'Short Video', threePartVideoPath, 'Static');
  await clickButton(page, 'Publish');
  await waitUntilSuspended();
  return { author, page, partNumbers };
}

test(
  'an upload interrupted by airplane mode resumes to published',
  { tag: '@acceptance' },
  async ({ openApp }) => {
    const { author, page, partNumbers } = await startUploadSuspendedAtSecondPart(openApp);
    await page.context().setOffline(true);
    await page.getByText('Continues when you’re back online').last().waitFor();

    await page.context().setOffline(false);

    await expect(page.getByText('Your post is live.')).toBeVisible({ timeout: 90_000 });
    expect(await listPosts(author)).toMatchObject([{ status: 'published' }]);
    expect(partNumbers).toEqual([1, 2, 2, 3]);
  },
);

test('an app that is killed at 40% resumes from the stored parts as one post', async ({
  openApp,
}) => {
  const { author, page, partNumbers } = await startUploadSuspendedAtSecondPart(openApp);

  await page.goto('/');

  await waitForOnlyPost(author);
  expect(partNumbers).toEqual([1, 2, 2, 3]);
});

test('an upload whose post was deleted on another device is not posted on resume', async ({
  openApp,
}) => {
  const { author, page } = await startUploadSuspendedAtSecondPart(openApp);
  const [{ id: postId }] = await listPosts(author);
  await fixtures.call(author, 'cancelPost', { postId });

  await page.goto('/');

  await expect(page.getByText('This post was deleted or has expired.')).toBeVisible();
  expect(await listPosts(author)).toEqual([]);
});

test('an upload is shown on Home, and cancelling it removes its parts but keeps a draft', async ({
  openApp,
}) => {
  const { author, page } = await startUploadSuspendedAtSecondPart(openApp);
  const [{ id: postId }] = await listPosts(author);
  await clickButton(page, 'Keep browsing');

  await clickButton(page, 'Cancel upload');

  await expect.poll(() => fixtures.listMediaKeys(postId)).toEqual([]);
  await clickButton(page, 'Create');
  await expect(page.getByRole('button', { name: 'Drafts (1)' })).toBeVisible();
});

test('a connection that drops mid-part is retried without the user', async ({ openApp }) => {
  const author = await fixtures.createUser();
  const page = await openApp(author);
  await composePost(page, 'Image', await generatePhoto());
  await fixtures.dropNextUploadPart();

  await clickButton(page, 'Publish');

  await waitForOnlyPost(author);
});

test('a text file named clip.mp4 fails with its reason, and another file is posted with the same caption', async ({
  openApp,
}) => {
  const author = await fixtures.createUser();
  const page = await openApp(author);
  await composePost(
    page,
    'Short Video',
    await writeTemporaryFile('clip.mp4', 'not a video'),
    'Worth the wait',
  );
  await clickButton(page, 'Publish');
  await expect(page.getByText('We couldn’t read that file.').last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await clickButton(page, 'Edit');
  await clickButton(page, 'Remove video');
  await clickButton(page, 'Remove');
  await chooseFiles(page, await generateVideo());
  await clickButton(page, 'Next');
  await clickButton(page, 'Publish');

  expect((await waitForOnlyPost(author)).caption).toBe('Worth the wait');
});
