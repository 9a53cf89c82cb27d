import { backend, fixtures } from '../support/backend.js';
import { createAccountScenario, OWNER_MARKER } from './accountScenario.js';

// The records that docs/safety.md lists as kept.
const MODERATION_COLLECTIONS = ['moderationCases', 'reports', 'sanctions', 'auditLog'];
const FINANCIAL_COLLECTIONS = [
  'purchases',
  'purchaseIntents',
  'subscriptions',
  'loveWallets',
  'loves',
  'earnings',
  'creatorTotals',
  'payouts',
  'payoutAccounts',
  'payoutAssessments',
];

/** Returns `{ path, text }` for every document at any depth, where `text` is its path and JSON. */
async function scanDocuments(parent = backend.db) {
  const documents = [];
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const [snapshot, descendants] = await Promise.all([
        reference.get(),
        scanDocuments(reference),
      ]);
      const { path } = reference;
      if (snapshot.exists) documents.push({ path, text: path + JSON.stringify(snapshot.data()) });
      documents.push(...descendants);
    }
  }
  return documents;
}

function findPaths(documents, searchText, keptCollections) {
  return documents
    .filter(({ path }) => !keptCollections.includes(path.split('/')[0]))
    .filter(({ text }) => text.toLowerCase().includes(searchText.toLowerCase()))
    .map(({ path }) => path);
}

/** Adds the traces that the owner leaves on other people's content and in their own preferences. */
async function addActivity({ owner, peer, peerPost, post, moderator }) {
  const peerSession = await fixtures.startSession({ host: peer });
  await fixtures.joinSession(owner, peerSession.id);
  await fixtures.sendChatMessage(owner, peerSession.id, 'Anonymised message');
  await fixtures.createComment(owner, peerPost.id, 'Anonymised comment');
  await fixtures.createComment(peer, post.id);
  await fixtures.createPublishedPost({ author: peer, kind: 'story' });
  await fixtures.call(owner, 'recordViews', { views: [{ postId: peerPost.id, source: 'forYou' }] });
  await fixtures.call(owner, 'setContactDiscovery', { isEnabled: true });
  await fixtures.call(owner, 'registerPushDevice', { token: OWNER_MARKER, platform: 'ios' });
  await fixtures.updateDocument(`users/${owner.id}/preferences/safety`, {
    hiddenWords: OWNER_MARKER,
  });
  await fixtures.updateDocument(`users/${owner.id}/savedPosts/${peerPost.id}`, {
    postId: peerPost.id,
  });
  await fixtures.blockUser(owner, moderator.id);
}

let scenario;
let initialStorageKeys;

beforeEach(async () => {
  initialStorageKeys = backend.mediaStore.listKeys();
  scenario = await createAccountScenario();
  await addActivity(scenario);
  await fixtures.deleteAccount(scenario.owner);
  await fixtures.runAllSchedules();
});

test('only moderation records keep the name, address or writing of a deleted account', async () => {
  expect(findPaths(await scanDocuments(), OWNER_MARKER, MODERATION_COLLECTIONS)).toEqual([]);
});

test('only financial and moderation records and two tombstones keep its id', async () => {
  const { id } = scenario.owner;
  const keptCollections = [...FINANCIAL_COLLECTIONS, ...MODERATION_COLLECTIONS];

  const paths = findPaths(await scanDocuments(), id, keptCollections);

  expect(paths).toEqual([`privateUserData/${id}`, `users/${id}`]);
});

test('storage keeps only the evidence of reports and the files of other users', async () => {
  const peerKeys = (await fixtures.listDocuments('posts'))
    .filter(({ authorId }) => authorId === scenario.peer.id)
    .flatMap(({ mediaKeys }) => mediaKeys);

  const keys = backend.mediaStore.listKeys().filter((key) => !initialStorageKeys.includes(key));

  expect(keys.sort()).toEqual([`evidence/${scenario.caseId}/0.jpg`, ...peerKeys].sort());
});

test('other users lose the follows and the subscriber, and keep the love and the comment', async () => {
  const peer = await fixtures.getDocument(`users/${scenario.peer.id}`);
  const peerPost = await fixtures.getDocument(`posts/${scenario.peerPost.id}`);

  expect(peer).toMatchObject({ followerCount: 0, followingCount: 0, subscriberCount: 0 });
  expect(peerPost).toMatchObject({ loveCount: 1, commentCount: 1 });
});
