import { callAs, clock, fixtures, getRefusalReason } from '../../../../test/support/backend.js';
import { countReads, getFeedIds, getIds, listAllIds } from '../../../../test/support/feeds.js';
import { PAGE_SIZE } from '../../../common/limits.js';
import { HOUR_MS } from '../../../common/time.js';
import { MAX_CANDIDATE_COUNT } from '../candidateLists.js';

let viewer;

beforeEach(async () => {
  viewer = await fixtures.createUser({ interests: ['food'], credits: 10 });
});

/** Returns two posts, published an hour apart. */
async function publishTwoPosts(olderOptions) {
  const olderPost = await fixtures.createPublishedPost(olderOptions);
  clock.advance(HOUR_MS);
  return [olderPost, await fixtures.createPublishedPost()];
}

async function getRankedIds() {
  await fixtures.runSchedule('refreshCandidateList');
  return getFeedIds(viewer, 'forYou');
}

test('a new post is in For You without waiting for the schedule', async () => {
  const [olderPost, newerPost] = await publishTwoPosts();

  expect(await getFeedIds(viewer, 'forYou')).toEqual([newerPost.id, olderPost.id]);
});

test("a post tagged with the viewer's interest outranks a slightly newer one", async () => {
  const [olderPost, newerPost] = await publishTwoPosts({ caption: '#Food' });

  expect(await getRankedIds()).toEqual([olderPost.id, newerPost.id]);
});

test('a loved post outranks a slightly newer one', async () => {
  const [olderPost, newerPost] = await publishTwoPosts();

  await fixtures.call(viewer, 'lovePost', { postId: olderPost.id });

  expect(await getRankedIds()).toEqual([olderPost.id, newerPost.id]);
});

test('reports against a post leave its rank unchanged', async () => {
  const [, reportedPost] = await publishTwoPosts();
  const listRankings = async () => {
    await fixtures.runSchedule('refreshCandidateList');
    const { items } = await callAs(viewer, 'getFeed', { feed: 'forYou' });
    return items.map(({ id, ranking }) => ({ id, score: ranking.score }));
  };
  const expected = await listRankings();

  for (let reportCount = 0; reportCount < 3; reportCount += 1) {
    await fixtures.call(await fixtures.createUser(), 'createReport', {
      targetType: 'post',
      targetId: reportedPost.id,
      reason: 'spam',
    });
  }

  expect(await listRankings()).toEqual(expected);
});

test('every published post is reachable after the ranked candidates', async () => {
  const post = await fixtures.createPublishedPost();
  const copyIds = await fixtures.copyPost(post.id, Array(MAX_CANDIDATE_COUNT + 24).fill({}));
  await fixtures.runSchedule('refreshCandidateList');

  const listedIds = await listAllIds(viewer, 'getFeed', { feed: 'forYou' });

  expect(listedIds.sort()).toEqual([post.id, ...copyIds].sort());
});

test("a blocked author's posts are omitted", async () => {
  const [visiblePost, hiddenPost] = await publishTwoPosts();
  await fixtures.blockUser(viewer, hiddenPost.authorId);

  expect(await getRankedIds()).toEqual([visiblePost.id]);
});

test('a cursor into an expired candidate list is refused', async () => {
  const cursor = { listId: 'expired', interests: [], offset: PAGE_SIZE };

  const request = callAs(viewer, 'getFeed', { feed: 'forYou', cursor });

  expect(await getRefusalReason(request)).toBe('feed-expired');
});

test.each([
  ['forYou', 2.5],
  ['following', 3],
])('%s costs at most %d reads per card at 1,000 follows', async (feed, maxReadsPerCard) => {
  const post = await fixtures.createPublishedPost();
  const authorIds = Array.from({ length: 1000 }, (_, index) => `author${index}`);
  await fixtures.insertFollows(
    authorIds.map((followeeId) => ({ followerId: viewer.id, followeeId })),
  );
  const overrides = authorIds.slice(0, PAGE_SIZE).map((authorId, index) => ({
    authorId,
    access: index % 2 ? 'free' : 'exclusive',
    publishedAt: new Date(clock.now() + HOUR_MS),
  }));
  const postIds = await fixtures.copyPost(post.id, overrides);
  for (const [index, postId] of postIds.entries()) {
    await fixtures.publishEvent('postPublished', { postId, authorId: authorIds[index] });
  }
  for (const postId of postIds.slice(0, 5)) await callAs(viewer, 'lovePost', { postId });
  let page;

  const readCount = await countReads(async () => {
    page = await callAs(viewer, 'getFeed', { feed });
  });

  expect(getIds(page.items).sort()).toEqual(postIds.sort());
  expect(readCount).toBeGreaterThan(PAGE_SIZE);
  expect(readCount / PAGE_SIZE).toBeLessThanOrEqual(maxReadsPerCard);
});
