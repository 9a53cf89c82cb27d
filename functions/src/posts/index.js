import { z } from 'zod';
import { MAX_CAPTION_LENGTH } from '../../common/limits.js';
import { cursorSchema } from '../core/pagination.js';
import { createTextSchema, idSchema } from '../core/schemas.js';
import { deletePost, deleteUserPosts, deleteOrphanedMedia } from './postDeletionService.js';
import { updatePost } from './postEditService.js';
import { listSavedPosts, listShortVideos } from './postListService.js';
import { getPost } from './postService.js';

const postInputSchema = z.strictObject({ postId: idSchema });
const pageInputSchema = z.strictObject({ cursor: cursorSchema });

export const callables = {
  getPost: { input: postInputSchema, handler: getPost },
  listShortVideos: { input: pageInputSchema, handler: listShortVideos },
  listSavedPosts: { input: pageInputSchema, handler: listSavedPosts },
  updatePost: {
    input: postInputSchema.extend({
      caption: createTextSchema(MAX_CAPTION_LENGTH, { minLength: 0 }).nullish(),
      access: z.enum(['free', 'exclusive']).nullish(),
      areCommentsEnabled: z.boolean().nullish(),
    }),
    rateLimit: { limit: 300, windowSeconds: 3600 },
    handler: updatePost,
  },
  deletePost: { input: postInputSchema, handler: deletePost },
};

export const eventHandlers = {
  postUnpublished: deleteOrphanedMedia,
  accountDeleted: deleteUserPosts,
};

export const tasks = { deleteUserPosts: { handler: deleteUserPosts } };
