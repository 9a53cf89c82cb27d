import { z } from 'zod';
import { MAX_SEARCH_TEXT_LENGTH } from '../../common/discovery.js';
import { cursorSchema } from '../core/pagination.js';
import { createTextSchema } from '../core/schemas.js';
import { rankedCursorSchema } from '../feeds/rankedPosts.js';
import { indexCreator } from './creatorSearch.js';
import { getExplore, listHashtagPosts, searchContent } from './exploreService.js';
import {
  recordHashtagEdit,
  recordPostRemoval,
  recordPublication,
  recordReaction,
} from './topicActivity.js';
import { decayTopics, foldTopicActivity } from './topicFolding.js';

const searchTextSchema = createTextSchema(MAX_SEARCH_TEXT_LENGTH);

export const callables = {
  getExplore: { input: z.strictObject({ cursor: rankedCursorSchema }), handler: getExplore },
  searchContent: {
    input: z.strictObject({ text: searchTextSchema, cursor: cursorSchema }),
    rateLimit: { limit: 240, windowSeconds: 60 },
    handler: searchContent,
  },
  listHashtagPosts: {
    input: z.strictObject({ tag: searchTextSchema, cursor: cursorSchema }),
    handler: listHashtagPosts,
  },
};

export const eventHandlers = {
  profileCreated: indexCreator,
  accountDeleted: indexCreator,
  postPublished: recordPublication,
  postLoved: recordReaction,
  commentCreated: recordReaction,
  postUpdated: recordHashtagEdit,
  postUnpublished: recordPostRemoval,
};

export const tasks = {
  decayTopics: { handler: decayTopics },
  foldTopicActivity: { handler: foldTopicActivity },
};

export const schedules = {
  decayTrendingTopics: { schedule: '0 * * * *', handler: decayTopics },
};
