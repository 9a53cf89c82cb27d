import { z } from 'zod';
import { MAX_COMMENT_LENGTH } from '../../common/limits.js';
import { cursorSchema } from '../core/pagination.js';
import { createTextSchema, idSchema, requestIdSchema } from '../core/schemas.js';
import { anonymizeComments, deletePostComments } from './commentCleanup.js';
import { createComment } from './createComment.js';
import { listComments } from './listComments.js';
import { deleteComment } from './removeComment.js';

export const callables = {
  createComment: {
    input: z.strictObject({
      postId: idSchema,
      requestId: requestIdSchema,
      text: createTextSchema(MAX_COMMENT_LENGTH),
    }),
    rateLimit: { limit: 60, windowSeconds: 600 },
    handler: createComment,
  },
  listComments: {
    input: z.strictObject({ postId: idSchema, cursor: cursorSchema }),
    handler: listComments,
  },
  deleteComment: {
    input: z.strictObject({ postId: idSchema, commentId: idSchema }),
    handler: deleteComment,
  },
};

export const eventHandlers = {
  postUnpublished: deletePostComments,
  accountDeleted: anonymizeComments,
};
