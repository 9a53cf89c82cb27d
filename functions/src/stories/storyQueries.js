import { queryRecords } from '../core/records.js';
import { assemblePostCards } from '../posts/postCards.js';

const MAX_LISTED_STORY_COUNT = 100;

function selectActiveStories({ db, clock }, authorId) {
  return db
    .collection('posts')
    .where('authorId', '==', authorId)
    .where('kind', '==', 'story')
    .where('status', '==', 'published')
    .where('expiresAt', '>', new Date(clock.now()))
    .orderBy('expiresAt', 'desc');
}

/** Returns the record of the author's newest unexpired story, or null. */
export async function getLatestStory(context, authorId) {
  const [story = null] = await queryRecords(selectActiveStories(context, authorId).limit(1));
  return story;
}

/** Returns the cards of a user's unexpired stories in viewing order, oldest first. */
export async function listStories(context, caller, { userId }) {
  const query = selectActiveStories(context, userId).limit(MAX_LISTED_STORY_COUNT);
  const stories = await queryRecords(query);
  return { items: await assemblePostCards(context, caller, stories.reverse()) };
}
