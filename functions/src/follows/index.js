import { z } from 'zod';
import { cursorSchema } from '../core/pagination.js';
import { idSchema } from '../core/schemas.js';
import { removeFollowsBetween, removeUserFollows } from './followCleanup.js';
import { listFollows } from './followQueries.js';
import { addFollow, followUser, unfollowUser } from './followService.js';

const userInputSchema = z.strictObject({ userId: idSchema });

export const callables = {
  followUser: {
    input: userInputSchema,
    rateLimit: { limit: 300, windowSeconds: 3600 },
    handler: followUser,
  },
  unfollowUser: { input: userInputSchema, handler: unfollowUser },
  listFollows: {
    input: z.strictObject({
      userId: idSchema,
      relation: z.enum(['followers', 'following']),
      cursor: cursorSchema,
    }),
    handler: listFollows,
  },
};

export const eventHandlers = {
  subscriptionStarted: (context, { subscriberId, creatorId }) =>
    addFollow(context, { followerId: subscriberId, followeeId: creatorId }),
  userBlocked: removeFollowsBetween,
  accountDeleted: removeUserFollows,
};

export const tasks = {
  removeUserFollows: { handler: removeUserFollows },
};
