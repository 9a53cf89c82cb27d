import { queryRecords, queryRecordsIn, splitIntoChunks } from '../core/records.js';
import { getUserSummaries } from '../profiles/userSummary.js';
import { toStoredHash } from './contactDiscovery.js';

const MAX_DISJUNCTION_COUNT = 30;

/**
 * Returns the opted-in users whose sign-in address has one of `hashes`. The hashes are not stored,
 * and the response does not say which of them matched.
 */
export async function matchContacts(context, caller, { hashes }) {
  const { db } = context;
  const storedHashes = hashes.map((hash) => toStoredHash(context, hash));
  const matches = await Promise.all(
    splitIntoChunks(storedHashes, MAX_DISJUNCTION_COUNT).map((chunk) =>
      queryRecords(db.collection('contactHashes').where('hashes', 'array-contains-any', chunk)),
    ),
  );
  const userIds = matches
    .flat()
    .map(({ id }) => id)
    .filter((id) => id !== caller.id)
    .sort();

  const [users, follows] = await Promise.all([
    getUserSummaries(context, caller, userIds),
    queryRecordsIn(
      db.collection('follows').where('followerId', '==', caller.id),
      'followeeId',
      userIds,
    ),
  ]);
  const followedIds = new Set(follows.map(({ followeeId }) => followeeId));
  return { users: users.map((user) => ({ ...user, isFollowing: followedIds.has(user.id) })) };
}
