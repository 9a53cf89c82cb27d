import { z } from 'zod';
import { MAX_SIGNED_KEY_COUNT } from '../../common/limits.js';
import { signMediaKeys } from './signingService.js';

const mediaKeySchema = z
  .string()
  .max(300)
  .regex(/^(avatars|posts)\/[A-Za-z0-9][\w-]*\/\w[\w-]*\.\w+$/);

export const callables = {
  signMediaKeys: {
    input: z.strictObject({ keys: z.array(mediaKeySchema).max(MAX_SIGNED_KEY_COUNT) }),
    handler: signMediaKeys,
  },
};
