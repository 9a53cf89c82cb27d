import { z } from 'zod';
import { cursorSchema } from '../core/pagination.js';
import { idSchema } from '../core/schemas.js';
import {
  blockUser,
  deleteBlocksOfUser,
  getBlockImpact,
  listBlockedUsers,
  unblockUser,
} from './blockService.js';

const userInputSchema = z.strictObject({ userId: idSchema });
const rateLimit = { limit: 200, windowSeconds: 3600 };

export const callables = {
  getBlockImpact: { input: userInputSchema, handler: getBlockImpact },
  blockUser: { input: userInputSchema, rateLimit, handler: blockUser },
  unblockUser: { input: userInputSchema, rateLimit, handler: unblockUser },
  listBlockedUsers: { input: z.strictObject({ cursor: cursorSchema }), handler: listBlockedUsers },
};

export const eventHandlers = { accountDeleted: deleteBlocksOfUser };
