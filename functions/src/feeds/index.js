import { z } from 'zod';
import { MAX_VIEW_BATCH_SIZE, VIEW_SOURCES } from '../../common/discovery.js';
import { cursorSchema } from '../core/pagination.js';
import { idSchema } from '../core/schemas.js';
import { buildCandidateList, requestCandidateList } from './candidateLists.js';
import { countEngagement, recordEngagement } from './engagement.js';
import { getFeed } from './feedService.js';
import { recordViews } from './postViews.js';
import { rankedCursorSchema } from './rankedPosts.js';
import { deletePostReach, deleteUserReach } from './reachCleanup.js';
import { getReachReport } from './reachService.js';
import { fanOutPost, retractPost, syncTimeline } from './timelineSync.js';

const viewSchema = z.strictObject({ postId: idSchema, source: z.enum(VIEW_SOURCES) });

export const callables = {
  getFeed: {
    input: z.discriminatedUnion('feed', [
      z.strictObject({ feed: z.enum(['following', 'subscriptions']), cursor: cursorSchema }),
      z.strictObject({ feed: z.literal('forYou'), cursor: rankedCursorSchema }),
    ]),
    handler: getFeed,
  },
  recordViews: {
    input: z.strictObject({ views: z.array(viewSchema).min(1).max(MAX_VIEW_BATCH_SIZE) }),
    rateLimit: { limit: 600, windowSeconds: 3600 },
    handler: recordViews,
  },
  getReachReport: { input: z.strictObject({ postId: idSchema }), handler: getReachReport },
};

export const eventHandlers = {
  async postPublished(context, { postId }) {
    await Promise.all([fanOutPost(context, { postId }), requestCandidateList(context)]);
  },
  async postUnpublished(context, { postId, cause }) {
    await Promise.all([retractPost(context, { postId }), requestCandidateList(context)]);
    // A removed post can be restored, so it keeps its figures.
    if (cause !== 'removed') await deletePostReach(context, { postId });
  },
  postLoved: (context, { postId, fromUserId, toUserId }) =>
    recordEngagement(context, { postId, userId: fromUserId, authorId: toUserId }),
  commentCreated: (context, { postId, authorId, postAuthorId }) =>
    recordEngagement(context, { postId, userId: authorId, authorId: postAuthorId }),
  engagementDeleted: countEngagement,
  userFollowed: syncTimeline,
  userUnfollowed: syncTimeline,
  // Timeline entries are removed with the user's follows.
  accountDeleted: deleteUserReach,
};

export const tasks = {
  buildCandidateList: { handler: buildCandidateList },
  countEngagement: { handler: countEngagement },
  fanOutPost: { handler: fanOutPost },
  retractPost: { handler: retractPost },
  syncTimeline: { handler: syncTimeline },
};

export const schedules = {
  refreshCandidateList: { schedule: 'every 5 minutes', handler: buildCandidateList },
};
