import { callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';

let author;
let viewer;
let postId;

beforeEach(async () => {
  author = await fixtures.createUser({ subPriceCents: 499 });
  viewer = await fixtures.createUser({ interests: ['food'], credits: 1 });
  postId = (await fixtures.createPublishedPost({ author, caption: '#food #figs' })).id;
});

const getReport = () => callAs(author, 'getReachReport', { postId });
const recordView = (user, source) => callAs(user, 'recordViews', { views: [{ postId, source }] });
const NO_VIEWS = { following: 0, forYou: 0, explore: 0, profile: 0 };

test('the report counts the followers whose timeline holds the post', async () => {
  await fixtures.followUser(viewer, author.id);

  expect(await getReport()).toMatchObject({ deliveredCount: 1, followerCount: 1 });
});

test('a viewer counts once, under the source of their first view', async () => {
  await recordView(viewer, 'explore');
  await recordView(viewer, 'profile');

  expect((await getReport()).viewCounts).toEqual({ ...NO_VIEWS, explore: 1 });
});

test("the author's own view does not count", async () => {
  await recordView(author, 'profile');

  expect((await getReport()).viewCounts).toEqual(NO_VIEWS);
});

test('a batch with an unknown post still records the others', async () => {
  const views = ['missing', postId].map((id) => ({ postId: id, source: 'forYou' }));

  await callAs(viewer, 'recordViews', { views });

  expect(await fixtures.listDocuments('postViews')).toMatchObject([{ postId }]);
});

test('the report shows loves and their earnings', async () => {
  await fixtures.call(viewer, 'lovePost', { postId });

  expect((await getReport()).earnings).toMatchObject({ loveCount: 1, totalCents: 1 });
});

test('the report counts the subscriptions that started from the post', async () => {
  await fixtures.buySubscription(viewer, author.id, { sourcePostId: postId });
  await fixtures.buySubscription(await fixtures.createUser(), author.id);

  expect((await getReport()).subscriptionCount).toBe(1);
});

test('an account that loves and comments is engaged once, and the author never', async () => {
  await fixtures.call(viewer, 'lovePost', { postId });
  await fixtures.createComment(viewer, postId);
  await fixtures.createComment(author, postId);

  expect((await getReport()).ranking.engagedAccountCount).toBe(1);
});

test("the report and an interested viewer's For You card agree", async () => {
  const [{ ranking }] = (await callAs(viewer, 'getFeed', { feed: 'forYou' })).items;

  expect(ranking).toMatchObject({ matchedInterests: ['food'], score: 1.5 });
  expect((await getReport()).ranking).toEqual({ ...ranking, isRanked: true });
});

test('only the author can read the report', async () => {
  expect(await getRefusalReason(callAs(viewer, 'getReachReport', { postId }))).toBe('not-author');
});

test("a deleted account's view and engagement are removed", async () => {
  await recordView(viewer, 'forYou');
  await fixtures.call(viewer, 'lovePost', { postId });

  await fixtures.deleteAccount(viewer);

  const expected = { viewCounts: NO_VIEWS, ranking: { engagedAccountCount: 0 } };
  expect(await getReport()).toMatchObject(expected);
});

test("a deleted post's views are removed", async () => {
  await recordView(viewer, 'forYou');

  await fixtures.call(author, 'deletePost', { postId });

  expect(await fixtures.listDocuments('postViews')).toEqual([]);
});
