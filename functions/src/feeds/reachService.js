import { VIEW_SOURCES } from '../../common/discovery.js';
import { countRecords } from '../core/countRecords.js';
import { createRefusal } from '../core/refusal.js';
import { getRecordWithExactCounts } from '../counts/foldedCounts.js';
import { getPostEarnings } from '../earnings/postEarnings.js';
import { createPostNotFoundRefusal, getVisiblePost } from '../posts/postAccessService.js';
import { assemblePostCards } from '../posts/postCards.js';
import { getLatestCandidateList } from './candidateLists.js';
import { isListedPost } from './listedPosts.js';
import { scoreCandidate, toCandidate } from './ranking.js';
import { selectDeliveries } from './timelineSync.js';

/** Returns how widely one of the caller's posts was delivered and viewed, and what it has earned. */
export async function getReachReport(context, caller, { postId }) {
  const { db } = context;
  const { post } = await getVisiblePost(context, caller, postId);
  if (!isListedPost(post)) throw createPostNotFoundRefusal(postId);
  if (post.authorId !== caller.id) {
    const message = `post ${postId} does not belong to user ${caller.id}`;
    throw createRefusal('permission-denied', 'not-author', message);
  }

  const [[card], author, deliveredCount, viewCounts, earnings, subscriptionCount, ranking] =
    await Promise.all([
      assemblePostCards(context, caller, [post]),
      getRecordWithExactCounts(context, `users/${caller.id}`),
      countRecords(selectDeliveries(db, postId)),
      countViewsBySource(db, postId),
      getPostEarnings(context, post),
      countRecords(db.collection('subscriptions').where('sourcePostId', '==', postId)),
      explainRanking(context, post),
    ]);
  const { followerCount } = author;
  return {
    post: card,
    followerCount,
    // An unfollow lowers `followerCount` before its timeline entries are removed.
    deliveredCount: Math.min(deliveredCount, followerCount),
    viewCounts,
    earnings,
    subscriptionCount,
    ranking,
  };
}

/**
 * Scores a post for a viewer who has every interest that it is tagged with. `isRanked` is false for
 * a post older than every candidate, which For You lists by date.
 */
async function explainRanking(context, post) {
  const oldestCandidate = (await getLatestCandidateList(context))?.candidates.at(-1);
  return {
    ...scoreCandidate(toCandidate(post), { interests: post.hashtags, now: context.clock.now() }),
    isRanked: post.publishedAt >= (oldestCandidate?.publishedAt ?? 0),
  };
}

async function countViewsBySource(db, postId) {
  const views = db.collection('postViews').where('postId', '==', postId);
  const entries = await Promise.all(
    VIEW_SOURCES.map(async (source) => [
      source,
      await countRecords(views.where('source', '==', source)),
    ]),
  );
  return Object.fromEntries(entries);
}
