import { backend, callAs, clock, fixtures } from '../../../../test/support/backend.js';
import { deliverNotice } from '../eventNotifications.js';
import { MAX_DEVICE_COUNT } from '../pushDevices.js';

let creator;
let viewer;
let post;

const registerDevice = (user, token = 'phone') =>
  callAs(user, 'registerPushDevice', { token, platform: 'android', channelId: 'activity-1' });
const listTokens = async () =>
  (await fixtures.listDocuments('pushDevices')).map(({ token }) => token);

function deliverNoticeWith(pushSender) {
  const notice = { recipientId: creator.id, type: 'account', title: 'Title', body: 'Body' };
  const event = { eventId: 'event', createdAt: clock.now() };
  return deliverNotice({ ...backend.context, pushSender }, notice, event);
}

const createFailingSender = (status) => ({
  send: () => Promise.reject(Object.assign(new Error(`status ${status}`), { status })),
});

beforeEach(async () => {
  creator = await fixtures.createUser();
  viewer = await fixtures.createUser({ displayName: 'Sam', credits: 1 });
  post = await fixtures.createPublishedPost({ author: creator });
  await registerDevice(creator);
});

test('the gateway receives the text and target of a notification', async () => {
  const comment = await fixtures.createComment(viewer, post.id, 'Where is this?');

  expect(backend.pushMessages).toEqual([
    {
      token: 'phone',
      platform: 'android',
      channelId: 'activity-1',
      title: 'Sam commented on your post',
      body: 'Where is this?',
      data: {
        recipientId: creator.id,
        notificationId: `comment_${comment.id}`,
        target: { route: 'Comments', params: { postId: post.id } },
      },
    },
  ]);
});

test('a love group that is still unread is not pushed again', async () => {
  await fixtures.call(viewer, 'lovePost', { postId: post.id });

  await fixtures.call(await fixtures.createUser({ credits: 1 }), 'lovePost', { postId: post.id });

  expect(backend.pushMessages).toMatchObject([{ title: 'Sam loved your post' }]);
});

test("a token that a second account registers gets no more of the first account's pushes", async () => {
  await registerDevice(viewer);

  await fixtures.createComment(viewer, post.id);

  expect(backend.pushMessages).toEqual([]);
});

test.each([
  ['its owner', () => creator, []],
  ['another account', () => viewer, ['phone']],
])('unregistering a token as %s', async (_description, getUser, expectedTokens) => {
  await callAs(getUser(), 'unregisterPushDevice', { token: 'phone' });

  expect(await listTokens()).toEqual(expectedTokens);
});

test('a device past the limit replaces the oldest one', async () => {
  for (let index = 0; index < MAX_DEVICE_COUNT; index += 1) {
    clock.advance(1);
    await registerDevice(creator, `tablet${index}`);
  }

  const tokens = await listTokens();
  expect(tokens).toHaveLength(MAX_DEVICE_COUNT);
  expect(tokens).not.toContain('phone');
});

test('a token that the gateway reports as gone is deleted', async () => {
  await deliverNoticeWith(createFailingSender(410));

  expect(await listTokens()).toEqual([]);
});

test.each([
  ['fails', createFailingSender(503)],
  ['is not configured', null],
])('a notification is stored when the gateway %s', async (_description, pushSender) => {
  await deliverNoticeWith(pushSender);

  expect((await callAs(creator, 'listNotifications')).items).toHaveLength(1);
  expect(await listTokens()).toEqual(['phone']);
});

test('deleting an account deletes its devices', async () => {
  await fixtures.deleteAccount(creator);

  expect(await listTokens()).toEqual([]);
});
