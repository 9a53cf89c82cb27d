import { backend, callAs, clock, fixtures } from '../../../../test/support/backend.js';
import { getFeedIds, getIds, listAllIds } from '../../../../test/support/feeds.js';
import { DAY_MS, SECOND_MS } from '../../../common/time.js';

let viewer;
let author;

beforeEach(async () => {
  viewer = await fixtures.createUser();
  author = await fixtures.createUser({ subPriceCents: 499 });
});

function publishPost(options) {
  clock.advance(SECOND_MS);
  return fixtures.createPublishedPost({ author, ...options });
}

const listTimeline = () => fixtures.listDocuments(`users/${viewer.id}/timeline`);
const getSuggestedIds = async () =>
  getIds((await callAs(viewer, 'getFeed', { feed: 'following' })).suggestedCreators);

describe('Following', () => {
  test('lists the posts of followed creators, newest first', async () => {
    await fixtures.followUser(viewer, author.id);
    const olderPost = await publishPost();
    const newerPost = await publishPost();
    await fixtures.createPublishedPost();

    expect(await getFeedIds(viewer, 'following')).toEqual([newerPost.id, olderPost.id]);
  });

  test('has no stories', async () => {
    await publishPost({ kind: 'story' });
    await fixtures.followUser(viewer, author.id);
    await publishPost({ kind: 'story' });

    expect(await listTimeline()).toEqual([]);
  });

  test('shows earlier posts as soon as the follow is answered', async () => {
    const post = await publishPost();

    await callAs(viewer, 'followUser', { userId: author.id });

    expect(await getFeedIds(viewer, 'following')).toEqual([post.id]);
  });

  test('drops posts as soon as the unfollow is answered', async () => {
    await publishPost();
    await fixtures.followUser(viewer, author.id);

    await callAs(viewer, 'unfollowUser', { userId: author.id });

    expect(await getFeedIds(viewer, 'following')).toEqual([]);
  });

  test('a follow backfills all of 451 posts, and an unfollow removes them', async () => {
    await fixtures.copyPost((await publishPost()).id, Array(450).fill({}));

    await fixtures.followUser(viewer, author.id);
    expect(await listTimeline()).toHaveLength(451);

    await fixtures.call(viewer, 'unfollowUser', { userId: author.id });
    expect(await listTimeline()).toEqual([]);
  });

  test('a late unfollow event does not empty the timeline of a follower', async () => {
    const post = await publishPost();
    await fixtures.followUser(viewer, author.id);

    await fixtures.publishEvent('userUnfollowed', { followerId: viewer.id, followeeId: author.id });

    expect(await getFeedIds(viewer, 'following')).toEqual([post.id]);
  });

  test('a removed post leaves the timeline', async () => {
    await fixtures.followUser(viewer, author.id);
    const { id: postId } = await publishPost();
    await fixtures.updateDocument(`posts/${postId}`, { status: 'removed' });

    const payload = { postId, authorId: author.id, hashtags: [], cause: 'removed' };
    await fixtures.publishEvent('postUnpublished', payload);

    expect(await listTimeline()).toEqual([]);
  });

  test('a late removal event keeps a restored post', async () => {
    await fixtures.followUser(viewer, author.id);
    const { id: postId } = await publishPost();

    const payload = { postId, authorId: author.id, hashtags: [], cause: 'removed' };
    await fixtures.publishEvent('postUnpublished', payload);

    expect(await getFeedIds(viewer, 'following')).toEqual([postId]);
  });

  test('a new post reaches every one of 2,000 followers', async () => {
    const followerIds = Array.from({ length: 2000 }, (_, index) => `follower${index}`);
    await fixtures.insertFollows(
      followerIds.map((followerId) => ({ followerId, followeeId: author.id })),
    );

    const post = await publishPost();

    const deliveries = backend.db.collectionGroup('timeline').where('postId', '==', post.id);
    const recipientIds = (await deliveries.get()).docs.map(({ ref }) => ref.parent.parent.id);
    expect(recipientIds.sort()).toEqual(followerIds.sort());
  });
});

describe('Subscriptions', () => {
  test('lists only creators whom the viewer pays', async () => {
    const freePost = await fixtures.createPublishedPost();
    await fixtures.followUser(viewer, freePost.authorId);
    const post = await publishPost();
    await fixtures.buySubscription(viewer, author.id);

    expect(await getFeedIds(viewer, 'subscriptions')).toEqual([post.id]);
  });

  test('does not read the story bar again', async () => {
    expect(await callAs(viewer, 'getFeed', { feed: 'subscriptions' })).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  test('drops a creator when access ends', async () => {
    await publishPost();
    await fixtures.buySubscription(viewer, author.id);

    clock.advance(40 * DAY_MS);

    expect(await getFeedIds(viewer, 'subscriptions')).toEqual([]);
  });
});

describe('suggested creators', () => {
  test('an empty Following suggests authors, without the viewer', async () => {
    await publishPost();
    await publishPost({ author: viewer });

    expect(await getSuggestedIds()).toEqual([author.id]);
  });

  test("the author who matches the viewer's interests comes first", async () => {
    await fixtures.editProfile(viewer, { interests: ['food'] });
    await publishPost({ caption: '#food' });
    const otherPost = await fixtures.createPublishedPost();

    expect(await getSuggestedIds()).toEqual([author.id, otherPost.authorId]);
  });

  test('a followed creator is not suggested', async () => {
    await fixtures.followUser(viewer, author.id);

    expect(await getSuggestedIds()).toEqual([]);
  });

  test('a blocked creator is not suggested', async () => {
    await publishPost();
    await fixtures.blockUser(viewer, author.id);

    expect(await getSuggestedIds()).toEqual([]);
  });
});

test.each(['following', 'subscriptions', 'forYou'])(
  '%s lists each of 45 posts with one timestamp once, though another is published between pages',
  async (feed) => {
    const post = await publishPost();
    const postIds = [post.id, ...(await fixtures.copyPost(post.id, Array(44).fill({})))];
    await fixtures.buySubscription(viewer, author.id);
    await fixtures.followUser(viewer, author.id);
    await fixtures.runSchedule('refreshCandidateList');

    const { items, nextCursor } = await callAs(viewer, 'getFeed', { feed });
    await publishPost();
    const laterIds = await listAllIds(viewer, 'getFeed', { feed, cursor: nextCursor });

    expect([...getIds(items), ...laterIds].sort()).toEqual(postIds.sort());
  },
);
