import { expect, fixtures } from '../support/app.js';
import { clickButton } from '../support/buttons.js';

const PART_URL_PATTERN = /\/original-\d+\?/;

/** @param {string} tileName The name on a tile of the Create sheet, such as `Short Video`. */
export async function openComposer(page, tileName) {
  await clickButton(page, 'Create');
  await clickButton(page, new RegExp(`^${tileName},`));
}

export async function chooseFiles(page, filePaths, buttonName = 'Choose from library') {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await chooser).setFiles(filePaths);
}

/** Goes from a tab to the details step without editing the media. */
export async function composePost(page, tileName, filePaths, caption = '') {
  await openComposer(page, tileName);
  await chooseFiles(page, filePaths);
  await clickButton(page, 'Next');
  await page.getByLabel('Caption', { exact: true }).fill(caption);
}

export async function listPosts(author) {
  return (await fixtures.listDocuments('posts')).filter(({ authorId }) => authorId === author.id);
}

/** Waits until the author has exactly one post, in `status`, and returns it. */
export async function waitForOnlyPost(author, status = 'published') {
  await expect
    .poll(() => listPosts(author), { timeout: 90_000, intervals: [250] })
    .toMatchObject([{ status }]);
  return (await listPosts(author))[0];
}

/** Returns the first media item of a post, with signed links, as `viewer` receives it. */
export async function getFirstMedia(viewer, post) {
  return (await fixtures.call(viewer, 'getPost', { postId: post.id })).media[0];
}

/** Leaves the first request for `suspendedPartNumber` pending, and records the number of every part requested. */
export async function suspendUploadAtPart(page, suspendedPartNumber) {
  const partNumbers = [];
  await page.route(PART_URL_PATTERN, async (route) => {
    const partNumber = Number(new URL(route.request().url()).searchParams.get('partNumber'));
    const isSuspended = partNumber === suspendedPartNumber && !partNumbers.includes(partNumber);
    partNumbers.push(partNumber);
    if (!isSuspended) await route.continue();
  });
  return {
    partNumbers,
    waitUntilSuspended: () => expect.poll(() => partNumbers).toContain(suspendedPartNumber),
  };
}

export function getCurrentRoute(page) {
  return page.evaluate(() => globalThis.fondlyDev.navigationRef.getCurrentRoute());
}

export async function saveDraftFromEditStep(page) {
  await clickButton(page, 'Back');
  await page.getByText('Save draft').click();
  await page.getByText('Saved to your drafts.').waitFor();
}
