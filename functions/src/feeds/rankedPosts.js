import { z } from 'zod';
import { INTERESTS } from '../../common/interests.js';
import { MAX_INTEREST_COUNT, PAGE_SIZE } from '../../common/limits.js';
import { cursorSchema } from '../core/pagination.js';
import { getRecord, getRecordsById } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { idSchema } from '../core/schemas.js';
import { getLatestCandidateList, MAX_CANDIDATE_COUNT } from './candidateLists.js';
import { queryNewestPage, selectListedPosts } from './listedPosts.js';
import { rankCandidates } from './ranking.js';

/** A position in a ranked candidate list or, after its end, a (timestamp, id) cursor. */
export const rankedCursorSchema = z.union([
  z.strictObject({
    listId: idSchema,
    interests: z.array(z.enum(INTERESTS)).max(MAX_INTEREST_COUNT),
    offset: z.int().min(0).max(MAX_CANDIDATE_COUNT),
  }),
  cursorSchema,
]);

export async function getViewerInterests({ db }, caller) {
  return (await getRecord(db.doc(`users/${caller.id}`))).interests;
}

/**
 * Returns a page of post records: the candidates by rank, each with its `ranking`, then
 * all older posts newest first. The cursor fixes the list and the interests, so the order
 * cannot change between pages.
 * @param {string[]} [request.interests] Used for the first page only.
 */
export async function loadRankedPosts(context, { cursor, interests }) {
  const { db } = context;
  if (cursor?.listId) return loadListPage(db, await getCandidateList(db, cursor.listId), cursor);

  const latestList = cursor ? null : await getLatestCandidateList(context);
  if (latestList) return loadListPage(db, latestList, { interests, offset: 0 });
  return queryNewestPage(selectListedPosts(db), { cursor });
}

async function getCandidateList(db, listId) {
  const list = await getRecord(db.doc(`candidateLists/${listId}`));
  if (!list) throw createRefusal('not-found', 'feed-expired', `listId ${listId} has expired`);
  return list;
}

async function loadListPage(db, list, { interests, offset }) {
  const rankedPosts = rankCandidates(list.candidates, { interests, now: list.createdAt });
  const nextOffset = offset + PAGE_SIZE;
  const rankings = new Map(
    rankedPosts.slice(offset, nextOffset).map(({ id, ranking }) => [id, ranking]),
  );
  const posts = await getRecordsById(db.collection('posts'), [...rankings.keys()]);
  return {
    records: posts.map((post) => ({ ...post, ranking: rankings.get(post.id) })),
    nextCursor:
      nextOffset < rankedPosts.length
        ? { listId: list.id, interests, offset: nextOffset }
        : getOlderPostsCursor(list),
  };
}

function getOlderPostsCursor({ candidates }) {
  if (candidates.length < MAX_CANDIDATE_COUNT) return null;
  const { publishedAt, id } = candidates.at(-1);
  return { timestamp: publishedAt, id };
}
