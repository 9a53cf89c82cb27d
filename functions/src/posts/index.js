import { z } from 'zod';
import { idSchema } from '../core/schemas.js';
import { getPost } from './postService.js';

export const callables = {
  getPost: { input: z.strictObject({ postId: idSchema }), handler: getPost },
};
