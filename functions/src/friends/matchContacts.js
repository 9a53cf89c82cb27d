import { queryRecords, splitIntoChunks } from '../core/records.js';
import { addFollowState } from '../follows/followQueries.js';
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

  const users = await getUserSummaries(context, caller, userIds);
  return { users: await addFollowState(context, caller, users) };
}
