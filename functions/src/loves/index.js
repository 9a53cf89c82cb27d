import { z } from 'zod';
import { idSchema } from '../core/schemas.js';
import { lovePost } from './lovePostService.js';

export const callables = {
  lovePost: { input: z.strictObject({ postId: idSchema }), handler: lovePost },
};
