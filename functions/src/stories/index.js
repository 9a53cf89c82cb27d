import { z } from 'zod';
import { emptyInputSchema, idSchema } from '../core/schemas.js';
import { deleteExpiredStories } from '../posts/postDeletionService.js';
import { getStoryBar } from './storyBar.js';
import {
  deleteUserStoryBarEntries,
  fanOutLatestStory,
  handleStoryPublished,
  handleStoryUnpublished,
  syncStoryBarEntry,
} from './storyBarEntries.js';
import { listStories } from './storyQueries.js';

export const callables = {
  getStoryBar: { input: emptyInputSchema, handler: getStoryBar },
  listStories: { input: z.strictObject({ userId: idSchema }), handler: listStories },
};

export const eventHandlers = {
  postPublished: handleStoryPublished,
  postUnpublished: handleStoryUnpublished,
  storyAuthorUpdated: fanOutLatestStory,
  userFollowed: syncStoryBarEntry,
  userUnfollowed: syncStoryBarEntry,
  accountDeleted: deleteUserStoryBarEntries,
};

export const tasks = {
  deleteExpiredStories: { handler: deleteExpiredStories },
  fanOutLatestStory: { handler: fanOutLatestStory },
};

export const schedules = {
  deleteExpiredStories: { schedule: 'every 15 minutes', handler: deleteExpiredStories },
};
