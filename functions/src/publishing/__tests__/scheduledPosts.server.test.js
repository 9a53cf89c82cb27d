import { callAs, clock, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { HOUR_MS } from '../../../common/time.js';
import { createPhotoRequest, getPost, uploadAndProcess } from './uploadHelpers.js';

let author;
let request;
let post;

beforeEach(async () => {
  author = await fixtures.createUser({ subPriceCents: 499 });
  request = await createPhotoRequest(author, { scheduledAt: clock.now() + HOUR_MS });
  post = await uploadAndProcess(author, request);
});

async function runScheduleAfter(durationMs) {
  clock.advance(durationMs);
  await fixtures.runSchedule('publishDuePosts');
}

function updatePost(user, details, altTexts) {
  const input = { postId: post.id, details: { ...request.details, ...details }, altTexts };
  return callAs(user, 'updateScheduledPost', input);
}

test('a scheduled post and its files are hidden until its time', async () => {
  const viewer = await fixtures.createUser();

  await runScheduleAfter(HOUR_MS - 1);

  expect(await getRefusalReason(callAs(viewer, 'getPost', { postId: post.id }))).toBe(
    'post-not-found',
  );
  expect(await callAs(viewer, 'signMediaKeys', { keys: post.mediaKeys })).toEqual({ links: [] });
});

test('a scheduled post is published at its time', async () => {
  await runScheduleAfter(HOUR_MS);

  expect(await getPost(request)).toMatchObject({ status: 'published', publishedAt: clock.now() });
});

test('editing replaces the caption, hashtags, access and alt text', async () => {
  await updatePost(author, { caption: 'Soon #news', access: 'exclusive' }, ['A wall']);

  expect(await getPost(request)).toMatchObject({
    status: 'scheduled',
    hashtags: ['news'],
    access: 'exclusive',
    media: [{ altText: 'A wall' }],
  });
});

test('a postponed post is not published at its old time', async () => {
  await updatePost(author, { scheduledAt: clock.now() + 2 * HOUR_MS });

  await runScheduleAfter(HOUR_MS);

  expect((await getPost(request)).status).toBe('scheduled');
});

test('removing the time publishes at once', async () => {
  await updatePost(author, { scheduledAt: null });

  expect((await getPost(request)).status).toBe('published');
});

test('a post that is already published cannot be rescheduled', async () => {
  await runScheduleAfter(HOUR_MS);

  expect(await getRefusalReason(updatePost(author, {}))).toBe('post-not-scheduled');
});

test('another user cannot edit a scheduled post', async () => {
  expect(await getRefusalReason(updatePost(await fixtures.createUser(), {}))).toBe(
    'post-not-found',
  );
});

test('cancelling removes a scheduled post and its files', async () => {
  await fixtures.call(author, 'cancelPost', { postId: post.id });

  expect(await getPost(request)).toBeNull();
  expect(await fixtures.listMediaKeys(post.id)).toEqual([]);
});

test('the post of a suspended author is held, and can be published after the suspension', async () => {
  const accountPath = `privateUserData/${author.id}`;
  await fixtures.updateDocument(accountPath, { suspendedAt: new Date(clock.now()) });
  await runScheduleAfter(HOUR_MS);
  expect(await getPost(request)).toMatchObject({ status: 'scheduled', scheduledAt: null });

  await fixtures.updateDocument(accountPath, { suspendedAt: null });
  await updatePost(author, { scheduledAt: null });

  expect(await getPost(request)).toMatchObject({ status: 'published', media: post.media });
});
