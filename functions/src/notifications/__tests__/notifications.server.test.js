import { backend, callAs, clock, fixtures } from '../../../../test/support/backend.js';
import { formatNotificationHeadline } from '../../../common/notifications.js';
import { deliverNotice } from '../eventNotifications.js';

let creator;
let viewer;
let post;

const NOTICE = { type: 'payout', title: 'Payout sent', body: '$20.00 is on its way.' };

const listItems = async (filter) => (await callAs(creator, 'listNotifications', { filter })).items;
const listHeadlines = async (filter) => (await listItems(filter)).map(formatNotificationHeadline);
const listStoredNotifications = () => fixtures.listDocuments(`users/${creator.id}/notifications`);
const followCreator = () => fixtures.followUser(viewer, creator.id);

function lovePost(user) {
  clock.advance(1);
  return fixtures.call(user, 'lovePost', { postId: post.id });
}

async function followLoveAndComment() {
  await followCreator();
  await lovePost(viewer);
  await fixtures.createComment(viewer, post.id);
}

beforeEach(async () => {
  creator = await fixtures.createUser({ subPriceCents: 499 });
  viewer = await fixtures.createUser({ displayName: 'Sam', credits: 1 });
  post = await fixtures.createPublishedPost({ author: creator });
});

test('a follower who follows twice is notified of once', async () => {
  await followCreator();
  await fixtures.call(viewer, 'unfollowUser', { userId: creator.id });
  await followCreator();

  expect(await listHeadlines()).toEqual(['Sam started following you']);
});

test('a follow notification says whether the recipient follows back', async () => {
  await followCreator();

  await fixtures.followUser(creator, viewer.id);

  expect(await listItems()).toMatchObject([{ type: 'follow', isFollowing: true }]);
});

test('a new subscriber is one notification, although subscribing also follows', async () => {
  await fixtures.buySubscription(viewer, creator.id);

  expect(await listHeadlines()).toEqual(['Sam subscribed to you']);
});

test('a comment notification has the text and opens the comments', async () => {
  await fixtures.createComment(viewer, post.id, 'Where is this?');

  expect(await listItems()).toMatchObject([
    { body: 'Where is this?', target: { route: 'Comments', params: { postId: post.id } } },
  ]);
});

test("the author's own comment notifies nobody", async () => {
  await fixtures.createComment(creator, post.id);

  expect(await listStoredNotifications()).toEqual([]);
});

test('a comment with a hidden word notifies nobody', async () => {
  await fixtures.updateDocument(`users/${creator.id}/preferences/safety`, { hiddenWords: 'scam' });

  await fixtures.createComment(viewer, post.id, 'Scam!');

  expect(await listStoredNotifications()).toEqual([]);
});

test('a notice whose event is handled twice is stored once', async () => {
  const event = { eventId: 'event', createdAt: clock.now() };
  const notice = { ...NOTICE, recipientId: creator.id, target: null };

  await deliverNotice(backend.context, notice, event);
  await deliverNotice(backend.context, notice, event);

  expect(await listItems()).toMatchObject([NOTICE]);
});

test('a filter lists only its types', async () => {
  await followLoveAndComment();

  expect(await listHeadlines('loves')).toEqual(['Sam loved your post']);
});

test('a muted type is not stored', async () => {
  const preferencesPath = `users/${creator.id}/preferences/notifications`;
  await fixtures.updateDocument(preferencesPath, { mutedTypes: ['love', 'follow'] });

  await followLoveAndComment();

  expect(await listHeadlines()).toEqual(['Sam commented on your post']);
});

test('a changed name shows in earlier notifications', async () => {
  await lovePost(viewer);

  await fixtures.updateDocument(`users/${viewer.id}`, { displayName: 'Samira' });

  expect(await listHeadlines()).toEqual(['Samira loved your post']);
});

describe('loves', () => {
  test('a burst of 12 loves is one notification', async () => {
    const senders = await Promise.all(
      Array.from({ length: 11 }, () => fixtures.createUser({ credits: 1 })),
    );
    await Promise.all(senders.map((sender) => callAs(sender, 'lovePost', { postId: post.id })));

    await lovePost(viewer);

    expect(await listHeadlines()).toEqual(['Sam and 11 others loved your post']);
  });

  test('a new love makes a read group unread', async () => {
    await lovePost(viewer);
    const groupPath = `users/${creator.id}/notifications/love_${post.id}`;
    await fixtures.updateDocument(groupPath, { isRead: true });

    await lovePost(await fixtures.createUser({ displayName: 'Hana', credits: 1 }));

    expect(await listItems()).toMatchObject([{ isRead: false, actorCount: 2 }]);
  });

  test('a block takes only the blocked user out of a group', async () => {
    await lovePost(await fixtures.createUser({ displayName: 'Hana', credits: 1 }));
    await lovePost(viewer);

    await fixtures.blockUser(creator, viewer.id);

    expect(await listHeadlines()).toEqual(['Hana loved your post']);
  });
});

describe('cleanup', () => {
  beforeEach(followLoveAndComment);

  test("a block hides the blocked user's notifications before its event is handled", async () => {
    await callAs(creator, 'blockUser', { userId: viewer.id });

    expect(await listItems()).toEqual([]);
  });

  test('a block by the actor deletes their notifications, so the badge drops too', async () => {
    await fixtures.blockUser(viewer, creator.id);

    expect(await listStoredNotifications()).toEqual([]);
  });

  test('deleting a comment deletes its notification', async () => {
    const [{ id: commentId }] = await fixtures.listDocuments(`posts/${post.id}/comments`);

    await fixtures.call(viewer, 'deleteComment', { postId: post.id, commentId });

    expect((await listStoredNotifications()).map(({ type }) => type)).toEqual(['follow', 'love']);
  });

  test('deleting a post deletes its notifications', async () => {
    await fixtures.call(creator, 'deletePost', { postId: post.id });

    expect(await listStoredNotifications()).toMatchObject([{ type: 'follow' }]);
  });

  test.each([
    ['actor', () => viewer],
    ['recipient', () => creator],
  ])('deleting the account of the %s deletes the notifications', async (_role, getUser) => {
    await fixtures.deleteAccount(getUser());

    expect(await listStoredNotifications()).toEqual([]);
  });
});
