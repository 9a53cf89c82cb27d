import { getPublicConfig } from '../core/publicConfig.js';
import { queryRecords } from '../core/records.js';
import { createMediaLink } from '../media/mediaLink.js';
import { getBalance } from './balance.js';

const CHART_DAY_COUNT = 90;
const TOP_POST_COUNT = 5;

/** Reads counters only, so its cost does not depend on the number of earnings. */
export async function getDashboard(context, caller) {
  const [balance, topPosts, config] = await Promise.all([
    getBalance(context, caller.id, CHART_DAY_COUNT),
    listTopPosts(context, caller.id),
    getPublicConfig(context),
  ]);
  const { creatorShareBasisPoints, storeFeeBasisPoints, payoutReviewDays } = config;
  const rates = { creatorShareBasisPoints, storeFeeBasisPoints };
  return { ...balance, topPosts, rates, payoutReviewDays };
}

async function listTopPosts(context, authorId) {
  const posts = await queryRecords(
    context.db
      .collection('posts')
      .where('authorId', '==', authorId)
      .where('status', '==', 'published')
      .where('earnedCents', '>', 0)
      .orderBy('earnedCents', 'desc')
      .limit(TOP_POST_COUNT),
  );
  return Promise.all(
    posts
      .filter((post) => !post.expiresAt || context.clock.now() < post.expiresAt)
      .map(async ({ id, kind, access, caption, loveCount, earnedCents, media }) => {
        const thumbnail = await createMediaLink(context, media[0]?.feedKey);
        return { id, kind, access, caption, loveCount, earnedCents, thumbnail };
      }),
  );
}
