import { FieldPath } from 'firebase-admin/firestore';
import { DAY_MS } from '../../common/time.js';
import { queryRecords, toRecord } from '../core/records.js';
import { enqueueBatchedTask } from '../core/batchedTask.js';
import { selectListedPosts } from './listedPosts.js';
import { toCandidate } from './ranking.js';

export const MAX_CANDIDATE_COUNT = 500;
const CANDIDATE_LIST_TTL_MS = 2 * DAY_MS;

/** Stores the newest posts in one immutable document, so that ranking them costs a viewer one read. */
export async function buildCandidateList({ db, clock }) {
  const posts = await selectListedPosts(db)
    .orderBy('publishedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .select('publishedAt', 'hashtags', 'engagedAccountCount')
    .limit(MAX_CANDIDATE_COUNT)
    .get();

  await db.collection('candidateLists').add({
    candidates: posts.docs.map(toRecord).map(toCandidate),
    // Orders concurrent builds by the data that they saw.
    readTime: posts.readTime,
    createdAt: new Date(clock.now()),
    expiresAt: new Date(clock.now() + CANDIDATE_LIST_TTL_MS),
  });
}

export function requestCandidateList(context) {
  return enqueueBatchedTask(context, 'buildCandidateList');
}

/** Returns undefined before the first build. */
export async function getLatestCandidateList({ db }) {
  const query = db.collection('candidateLists').orderBy('readTime', 'desc').limit(1);
  return (await queryRecords(query))[0];
}
