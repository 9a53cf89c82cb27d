import { backend, callAs, clock, fixtures } from '../../../../test/support/backend.js';
import { countReads } from '../../../../test/support/feeds.js';
import { DAY_MS, HOUR_MS } from '../../../common/time.js';
import { recordReaction } from '../topicActivity.js';
import { FOLD_PAGE_SIZE } from '../topicFolding.js';

let author;
let post;

beforeEach(async () => {
  author = await fixtures.createUser();
  post = await fixtures.createPublishedPost({ author, caption: '#figs' });
});

const listTrendingTopics = async () => (await callAs(author, 'getExplore')).trendingTopics;

async function recordLove(eventId) {
  const event = { eventId, createdAt: clock.now() };
  await recordReaction(backend.context, { postId: post.id }, event);
}

test('the score is the sum of posts, loves and comments', async () => {
  const viewer = await fixtures.createUser({ credits: 1 });

  await fixtures.call(viewer, 'lovePost', { postId: post.id });
  await fixtures.createComment(viewer, post.id);

  expect(await listTrendingTopics()).toEqual([{ tag: 'figs', postCount: 1, score: 3 }]);
});

test('activity counts half after six hours', async () => {
  clock.advance(6 * HOUR_MS);

  await fixtures.createPublishedPost({ author, caption: '#tea' });

  expect(await listTrendingTopics()).toMatchObject([
    { tag: 'tea', score: 1 },
    { tag: 'figs', score: 0.5 },
  ]);
});

test('a topic stops trending after 24 hours, even before the decay job runs', async () => {
  clock.advance(DAY_MS);

  expect(await listTrendingTopics()).toEqual([]);
});

test('the decay job updates the stored score', async () => {
  clock.advance(12 * HOUR_MS);

  await fixtures.runSchedule('decayTrendingTopics');

  expect((await fixtures.getDocument('topics/figs')).score).toBe(0.25);
});

test('a redelivered event counts once', async () => {
  await recordLove('love');
  await backend.runBackgroundWork();

  await recordLove('love');
  await backend.runBackgroundWork();

  expect(await listTrendingTopics()).toMatchObject([{ score: 2 }]);
});

test('a burst of more than one page of loves is counted in full', async () => {
  const loveCount = FOLD_PAGE_SIZE + 1;
  await Promise.all(Array.from({ length: loveCount }, (_, index) => recordLove(`love${index}`)));

  await backend.runBackgroundWork();

  expect(await listTrendingTopics()).toMatchObject([{ score: 1 + loveCount }]);
});

test("folding new activity does not reread the day's activity", async () => {
  const countFoldReads = async (eventId) => {
    await recordLove(eventId);
    return countReads(backend.runBackgroundWork);
  };
  const expectedReadCount = await countFoldReads('first');
  await Promise.all(Array.from({ length: 30 }, (_, index) => recordLove(`love${index}`)));
  await backend.runBackgroundWork();

  expect(await countFoldReads('last')).toBe(expectedReadCount);
});

test('a topic disappears with its last post', async () => {
  await fixtures.call(author, 'deletePost', { postId: post.id });

  expect(await fixtures.listDocuments('topics')).toEqual([]);
});

test('an edited caption moves the post to its new topic', async () => {
  await fixtures.call(author, 'updatePost', { postId: post.id, caption: '#tea' });

  expect(await fixtures.listDocuments('topics')).toMatchObject([{ tag: 'tea', postCount: 1 }]);
});
