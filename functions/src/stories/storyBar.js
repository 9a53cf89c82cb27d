import { getRecordsById, queryRecords } from '../core/records.js';
import { canAccessPost } from '../posts/canAccessPost.js';
import { createUserSummary } from '../profiles/userSummary.js';
import { getLatestStory } from './storyQueries.js';

export const MAX_STORY_BAR_ENTRY_COUNT = 50;

/**
 * Returns one item per author with an unexpired story: the caller, then followed creators, newest
 * first. It costs two reads per item, however many creators the caller follows.
 * @returns {Promise<{ author: object, isOwn: boolean, publishedAt: number, expiresAt: number }[]>}
 *   The timestamps are those of the author's newest story.
 */
export async function getStoryBar(context, caller) {
  const [ownStory, followedStories] = await Promise.all([
    getLatestStory(context, caller.id),
    getFollowedStories(context, caller.id),
  ]);
  const now = context.clock.now();
  // A locked story has a ring too, so the subscription is not read.
  const visibleStories = [ownStory, ...followedStories].filter(
    (post) => post && canAccessPost({ post, caller, now }) !== 'none',
  );
  return Promise.all(
    visibleStories.map(async ({ author, publishedAt, expiresAt }) => ({
      author: await createUserSummary(context, author),
      isOwn: author.id === caller.id,
      publishedAt,
      expiresAt,
    })),
  );
}

async function getFollowedStories({ db, clock }, viewerId) {
  const entries = await queryRecords(
    db
      .collection('storyBarEntries')
      .where('viewerId', '==', viewerId)
      .where('expiresAt', '>', new Date(clock.now()))
      .orderBy('expiresAt', 'desc')
      .limit(MAX_STORY_BAR_ENTRY_COUNT),
  );
  const postIds = entries.map(({ postId }) => postId);
  return getRecordsById(db.collection('posts'), postIds);
}
