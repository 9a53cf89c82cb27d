import { backend, callAs, clock, fixtures } from '../../../../test/support/backend.js';
import { formatNotificationHeadline } from '../../../common/notifications.js';
import { FOLLOWER_PAGE_SIZE, notifyFollowersOfSession } from '../liveFanOut.js';

const sessionId = 'session';
let host;

const setSessionState = (state) => fixtures.updateDocument(`sessions/${sessionId}`, { state });

/** Writes only the two documents per follower that the fan-out reads. */
async function addFollowers(count) {
  const batch = backend.db.batch();
  for (let index = 0; index < count; index += 1) {
    const followerId = `follower${index}`;
    const follow = { followerId, followeeId: host.id, createdAt: new Date(clock.now()) };
    batch.create(backend.db.doc(`follows/${followerId}_${host.id}`), follow);
    batch.create(backend.db.doc(`privateUserData/${followerId}`), { hiddenUserIds: [] });
  }
  await batch.commit();
}

async function runFanOut() {
  await notifyFollowersOfSession(backend.context, { sessionId });
  await backend.runBackgroundWork();
}

async function countNotifications() {
  return (await backend.db.collectionGroup('notifications').get()).size;
}

async function getFirstItem() {
  return (await callAs({ id: 'follower0' }, 'listNotifications')).items[0];
}

beforeEach(async () => {
  host = await fixtures.createUser({ displayName: 'Maya' });
  await fixtures.updateDocument(`sessions/${sessionId}`, {
    hostId: host.id,
    type: 'video',
    title: 'Sunrise',
    state: 'live',
    startedAt: new Date(clock.now()),
  });
});

test('followers on every page are notified', async () => {
  await addFollowers(2 * FOLLOWER_PAGE_SIZE + 1);

  await runFanOut();

  expect(await countNotifications()).toBe(2 * FOLLOWER_PAGE_SIZE + 1);
});

test('a repeated task pushes once', async () => {
  await addFollowers(1);
  await callAs({ id: 'follower0' }, 'registerPushDevice', { token: 'phone', platform: 'ios' });

  await runFanOut();
  await runFanOut();

  expect(backend.pushMessages).toMatchObject([{ title: 'Maya is live now', body: 'Sunrise' }]);
});

test('a session that has ended notifies nobody', async () => {
  await addFollowers(1);
  await setSessionState('ended');

  await runFanOut();

  expect(await countNotifications()).toBe(0);
});

test("after the session ends, its notification opens the host's profile", async () => {
  await addFollowers(1);
  await runFanOut();

  await setSessionState('ended');

  const item = await getFirstItem();
  expect(formatNotificationHeadline(item)).toBe('Maya was live');
  expect(item.target.params).toEqual({ userId: host.id });
});
