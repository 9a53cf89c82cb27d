import { randomUUID } from 'node:crypto';
import { expect, fixtures, navigate, test } from '../support/app.js';
import { clickLastButton } from '../support/buttons.js';
import { isCaptureBlocked, waitUntilPlaying } from '../support/playback.js';

async function createReportedPost(postOptions) {
  const author = await fixtures.createUser();
  const post = await fixtures.createPublishedPost({
    author,
    caption: `Spam ${randomUUID()}`,
    ...postOptions,
  });
  const target = { targetType: 'post', targetId: post.id };
  const { id: caseId } = await fixtures.createReport(await fixtures.createUser(), target);
  return { author, post, caseId };
}

test('a viewer reports a post and blocks its author in the same step', async ({ openApp }) => {
  const viewer = await fixtures.createUser();
  const post = await fixtures.createPublishedPost();
  const params = { targetType: 'post', targetId: post.id, userId: post.authorId };
  const page = await openApp(viewer, { route: 'Report', params });

  await clickLastButton(page, 'Spam or scams');
  await page.getByRole('switch', { name: 'Also block this account' }).click();
  await page.getByLabel('Anything we should know?').fill('Sells followers');
  await clickLastButton(page, 'Report and block');

  await expect(page.getByText('Report sent and account blocked')).toBeVisible();
  expect(await fixtures.listDocuments('reports')).toContainEqual(
    expect.objectContaining({ targetId: post.id, reason: 'spam', details: 'Sells followers' }),
  );
  expect(await fixtures.getDocument(`userBlocks/${viewer.id}_${post.authorId}`)).not.toBeNull();
});

test('a moderator removes a reported post, and its author reads why', async ({ openApp }) => {
  const { author, post } = await createReportedPost();
  const moderator = await fixtures.createUser({ role: 'moderator' });
  const page = await openApp(moderator, { route: 'Settings' });

  await clickLastButton(page, 'Moderation');
  await page.getByText(post.caption).last().click();
  await clickLastButton(page, 'Show media');
  await expect(page.getByRole('img', { name: 'Reported image' })).toBeVisible();
  await clickLastButton(page, 'Remove post');
  await page.getByLabel('Note to the author').fill('Selling followers is a scam');
  await clickLastButton(page, 'Confirm and notify');
  await expect(page.getByRole('button', { name: 'Restore post' }).last()).toBeVisible();

  const authorPage = await openApp(author, { route: 'AccountStatus' });
  await expect(authorPage.getByText('Your post was removed')).toBeVisible();
  await expect(authorPage.getByText('Selling followers is a scam')).toBeVisible();
});

test('a moderator plays a reported exclusive video', async ({ openApp }) => {
  const { post, caseId } = await createReportedPost({ kind: 'long_video', access: 'exclusive' });
  const moderator = await fixtures.createUser({ role: 'moderator' });
  const page = await openApp(moderator, { route: 'ModerationCase', params: { caseId } });
  await clickLastButton(page, 'Show media');

  await page.locator(`video[src*="${post.id}"]`).press('Space');

  await waitUntilPlaying(page, post);
  expect(await isCaptureBlocked(page)).toBe(true);
});

test('a suspended user appeals, and returns when a moderator agrees', async ({ openApp }) => {
  const { author, caseId } = await createReportedPost();
  const moderator = await fixtures.createUser({ role: 'moderator' });
  const [authorPage, moderatorPage] = await Promise.all([openApp(author), openApp(moderator)]);
  await fixtures.applySanction(moderator, caseId, 'suspension');

  await expect(
    authorPage.getByRole('heading', { name: 'Your account is suspended' }),
  ).toBeVisible();
  await clickLastButton(authorPage, 'Appeal');
  await authorPage.getByLabel('Why was this a mistake?').fill('It was satire');
  await clickLastButton(authorPage, 'Send appeal');
  await expect(authorPage.getByText('Appeal in review')).toBeVisible();

  await navigate(moderatorPage, 'ModerationCase', { caseId });
  await expect(moderatorPage.getByText('It was satire')).toBeVisible();
  await clickLastButton(moderatorPage, 'Lift suspension');
  await clickLastButton(moderatorPage, 'Reverse decision');

  await expect(authorPage.getByRole('tab', { name: 'Home' })).toBeVisible();
});
