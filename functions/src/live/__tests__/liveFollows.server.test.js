import { backend, callAs, fixtures } from '../../../../test/support/backend.js';
import { SYNC_PAGE_SIZE } from '../liveFollows.js';
import { listLiveSessions, MAX_LISTED_COUNT } from '../sessionListing.js';

let viewer;
let host;

beforeEach(async () => {
  [viewer, host] = await Promise.all([fixtures.createUser(), fixtures.createUser()]);
});

describe('with a full list of larger sessions', () => {
  const getFirstListedId = async () => (await callAs(viewer, 'listLiveSessions'))[0].id;

  beforeEach(async () => {
    const { id } = await fixtures.startSession();
    const session = (await backend.db.doc(`sessions/${id}`).get()).data();
    const batch = backend.db.batch();
    for (let index = 0; index < MAX_LISTED_COUNT; index += 1) {
      batch.create(backend.db.doc(`sessions/large${index}`), { ...session, viewerCount: 100 });
    }
    await batch.commit();
  });

  test('the session of a followed host is listed first', async () => {
    await fixtures.followUser(viewer, host.id);

    const session = await fixtures.startSession({ host });

    expect(await getFirstListedId()).toBe(session.id);
  });

  test('a session is listed once its host is followed', async () => {
    const session = await fixtures.startSession({ host });

    await fixtures.followUser(viewer, host.id);

    expect(await getFirstListedId()).toBe(session.id);
  });

  test('maxCount limits the list and keeps a followed host', async () => {
    await fixtures.followUser(viewer, host.id);
    const session = await fixtures.startSession({ host });
    const caller = { id: viewer.id, hiddenUserIds: [] };

    const cards = await listLiveSessions(backend.context, caller, { maxCount: 2 });

    expect(cards).toMatchObject([{ id: session.id }, { viewerCount: 100 }]);
  });

  test('an ended session is not listed, even before its event has run', async () => {
    await fixtures.followUser(viewer, host.id);
    const session = await fixtures.startSession({ host });

    await callAs(host, 'endSession', { sessionId: session.id });

    expect(await getFirstListedId()).not.toBe(session.id);
  });
});

test('the end of a session reaches more than one page of follows', async () => {
  const session = await fixtures.startSession({ host });
  await fixtures.insertFollows(
    Array.from({ length: SYNC_PAGE_SIZE + 1 }, (_, index) => ({
      followerId: `follower${index}`,
      followeeId: host.id,
      liveSessionId: session.id,
    })),
  );

  await fixtures.call(host, 'endSession', { sessionId: session.id });

  const follows = await fixtures.listDocuments('follows');
  expect(follows.filter(({ liveSessionId }) => liveSessionId)).toEqual([]);
});
