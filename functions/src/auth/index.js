import { z } from 'zod';
import { emptyInputSchema } from '../core/schemas.js';
import { getSignInChannels, requestSignInCode, verifySignInCode } from './signInService.js';

const destinationShape = {
  channel: z.enum(['email', 'phone']),
  destination: z.string().max(320),
  country: z.string().length(2).nullish(),
};

export const callables = {
  getSignInChannels: { audience: 'public', input: emptyInputSchema, handler: getSignInChannels },
  requestSignInCode: {
    audience: 'public',
    input: z.strictObject(destinationShape),
    rateLimit: { limit: 60, windowSeconds: 3600 },
    handler: requestSignInCode,
  },
  verifySignInCode: {
    audience: 'public',
    input: z.strictObject({ ...destinationShape, code: z.string().max(20) }),
    rateLimit: { limit: 300, windowSeconds: 3600 },
    handler: verifySignInCode,
  },
};
