import { getRecordsById, queryRecords } from '../core/records.js';
import { addFollowState } from '../follows/followQueries.js';
import { createCreatorSummaries } from '../profiles/creatorSummary.js';
import { getViewerInterests, loadRankedPosts } from './rankedPosts.js';

const SUGGESTION_COUNT = 10;

/** Suggests the authors of the caller's first For You page, then the most followed creators. */
export async function listSuggestedCreators(context, caller) {
  const users = context.db.collection('users');
  const interests = await getViewerInterests(context, caller);
  const { records: posts } = await loadRankedPosts(context, { interests });
  const [authors, popularUsers] = await Promise.all([
    getRecordsById(users, [...new Set(posts.map((post) => post.authorId))]),
    queryRecords(users.orderBy('followerCount', 'desc').limit(2 * SUGGESTION_COUNT)),
  ]);

  const popularCreators = popularUsers.filter((user) => user.subPriceCents || user.followerCount);
  const summaries = await createCreatorSummaries(context, caller, [...authors, ...popularCreators]);
  return (await addFollowState(context, caller, summaries))
    .filter((creator) => creator.id !== caller.id && !creator.isFollowing)
    .slice(0, SUGGESTION_COUNT);
}
