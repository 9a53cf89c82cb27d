import { z } from 'zod';
import { deletePostTotals, enqueuePostFold, foldPostTotals } from './postEarnings.js';
import { setSubscriptionPrice } from './priceService.js';

export const callables = {
  setSubscriptionPrice: {
    input: z.strictObject({ priceCents: z.int() }),
    rateLimit: { limit: 30, windowSeconds: 3600 },
    handler: setSubscriptionPrice,
  },
};

export const eventHandlers = {
  postLoved: enqueuePostFold,
  postEarningAdded: enqueuePostFold,
  postUnpublished: deletePostTotals,
};

export const tasks = { foldPostTotals: { handler: foldPostTotals } };
