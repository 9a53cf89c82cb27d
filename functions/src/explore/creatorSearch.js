import { normalizeHandle } from '../../common/handle.js';
import { queryRecords, toRecord } from '../core/records.js';
import { addFollowState } from '../follows/followQueries.js';
import { createCreatorSummaries } from '../profiles/creatorSummary.js';
import { createSearchPrefixes, createSearchTerm, extractSearchWords } from './searchText.js';

const MAX_CREATOR_RESULT_COUNT = 20;

/** Stores the terms that find a user. A deleted user has none. */
export function indexCreator({ db }, { userId }) {
  const userRef = db.doc(`users/${userId}`);
  return db.runTransaction(async (transaction) => {
    const user = toRecord(await transaction.get(userRef));
    if (!user) return;
    const names = user.deletedAt ? [] : [user.handle, user.displayName];
    transaction.update(userRef, { searchPrefixes: createSearchPrefixes(names) });
  });
}

/** Returns the owner of the exact handle first, then the most followed matches. */
export async function searchCreators(context, caller, text) {
  const users = context.db.collection('users');
  const words = extractSearchWords(text);
  const matches = await Promise.all([
    queryRecords(users.where('handle', '==', normalizeHandle(text)).limit(1)),
    queryByTerm(users, createSearchTerm(text)),
    words.length > 1 ? queryByUnorderedWords(users, words) : [],
  ]);
  const creators = await createCreatorSummaries(context, caller, matches.flat());
  return addFollowState(context, caller, creators.slice(0, MAX_CREATOR_RESULT_COUNT));
}

function queryByTerm(users, term) {
  return queryRecords(
    users
      .where('searchPrefixes', 'array-contains', term)
      .orderBy('followerCount', 'desc')
      .limit(MAX_CREATOR_RESULT_COUNT),
  );
}

/** A query takes one `array-contains` filter, so the most selective word is queried. */
async function queryByUnorderedWords(users, words) {
  const longestWord = words.reduce((longest, word) =>
    word.length > longest.length ? word : longest,
  );
  const matches = await queryByTerm(users, longestWord);
  return matches.filter((user) => words.every((word) => user.searchPrefixes.includes(word)));
}
