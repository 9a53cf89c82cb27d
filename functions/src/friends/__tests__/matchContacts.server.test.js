import { createHash } from 'node:crypto';
import { backend, callAs, fixtures, getRefusalReason } from '../../../../test/support/backend.js';

let viewer;
let friend;

const hashAddress = (address) => createHash('sha256').update(address).digest('hex');
const setDiscovery = (user, isEnabled) => callAs(user, 'setContactDiscovery', { isEnabled });

async function matchUserIds(...addresses) {
  const { users } = await callAs(viewer, 'matchContacts', { hashes: addresses.map(hashAddress) });
  return users.map(({ id }) => id);
}

beforeEach(async () => {
  viewer = await fixtures.createUser();
  friend = await fixtures.createUser();
});

test('a user who has not opted in is not found', async () => {
  expect(await matchUserIds(friend.email)).toEqual([]);
  expect(await callAs(friend, 'getContactDiscovery')).toEqual({ isEnabled: false });
});

describe('a user who has opted in', () => {
  beforeEach(() => setDiscovery(friend, true));

  test('is found among 100 other addresses', async () => {
    const addresses = Array.from({ length: 100 }, (_, index) => `contact${index}@example.com`);

    expect(await matchUserIds(...addresses, friend.email)).toEqual([friend.id]);
  });

  test('is found by phone number', async () => {
    await backend.context.auth.updateUser(friend.id, { phoneNumber: '+14155550123' });
    await setDiscovery(friend, true);

    expect(await matchUserIds('+14155550123')).toEqual([friend.id]);
  });

  test('is not found by an unverified email', async () => {
    await backend.context.auth.updateUser(friend.id, { emailVerified: false });
    await setDiscovery(friend, true);

    expect(await matchUserIds(friend.email)).toEqual([]);
  });

  test('is not found after opting out', async () => {
    await setDiscovery(friend, false);

    expect(await matchUserIds(friend.email)).toEqual([]);
  });

  test('is not found by a user they blocked', async () => {
    await fixtures.blockUser(friend, viewer.id);

    expect(await matchUserIds(friend.email)).toEqual([]);
  });

  test('is stored under neither their address nor its plain hash', async () => {
    const storedText = JSON.stringify(await fixtures.listDocuments('contactHashes'));

    expect(storedText).not.toContain(friend.email);
    expect(storedText).not.toContain(hashAddress(friend.email));
  });

  test('leaves no hash after deleting their account', async () => {
    await fixtures.deleteAccount(friend);

    expect(await fixtures.listDocuments('contactHashes')).toEqual([]);
  });
});

test('the caller does not find themselves', async () => {
  await setDiscovery(viewer, true);

  expect(await matchUserIds(viewer.email)).toEqual([]);
});

test('matching stores no hash', async () => {
  await matchUserIds(friend.email);

  expect(await fixtures.listDocuments('contactHashes')).toEqual([]);
});

test('an address that is not hashed is refused', async () => {
  const request = callAs(viewer, 'matchContacts', { hashes: [friend.email] });

  expect(await getRefusalReason(request)).toBe('invalid-input');
});

test('the 16th request of a day is refused', async () => {
  for (let count = 0; count < 15; count += 1) await matchUserIds(friend.email);

  expect(await getRefusalReason(matchUserIds(friend.email))).toBe('rate-limited');
});
