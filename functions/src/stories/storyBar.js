import { queryRecords } from '../core/records.js';
import { createUserSummary } from '../profiles/userSummary.js';
import { getLatestStory } from './storyQueries.js';

export const MAX_STORY_BAR_ENTRY_COUNT = 50;

/**
 * Returns one item per author with an unexpired story: the caller, then followed creators, newest
 * first. It costs one read per item, however many creators the caller follows.
 * @returns {Promise<{ author: object, isOwn: boolean, publishedAt: number, expiresAt: number }[]>}
 *   The timestamps are those of the author's newest story.
 */
export async function getStoryBar(context, caller) {
  const [ownStory, entries] = await Promise.all([
    getLatestStory(context, caller.id),
    listEntries(context, caller.id),
  ]);
  // A locked story has a ring too, so the subscription is not read.
  const visibleStories = [ownStory, ...entries].filter(
    (story) => story && !caller.hiddenUserIds.includes(story.authorId),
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

function listEntries({ db, clock }, viewerId) {
  return queryRecords(
    db
      .collection('storyBarEntries')
      .where('viewerId', '==', viewerId)
      .where('expiresAt', '>', new Date(clock.now()))
      .orderBy('expiresAt', 'desc')
      .limit(MAX_STORY_BAR_ENTRY_COUNT),
  );
}
