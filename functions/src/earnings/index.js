import { z } from 'zod';
import {
  MAX_PAYOUT_FIELD_LENGTH,
  MAX_REJECTION_REASON_LENGTH,
  PAYOUT_METHODS,
} from '../../common/payout.js';
import { cursorSchema } from '../core/pagination.js';
import { createTextSchema, emptyInputSchema, idSchema, requestIdSchema } from '../core/schemas.js';
import { getDashboard } from './dashboardService.js';
import { listOpenPayouts, reviewPayout } from './payoutReviewService.js';
import { assessPayout, enqueuePayoutAssessment, reassessOpenPayouts } from './payoutRisk.js';
import { eraseClosedPayoutDestinations, listPayouts, requestPayout } from './payoutService.js';
import { deletePostTotals, enqueuePostFold, foldPostTotals } from './postEarnings.js';
import { setSubscriptionPrice } from './priceService.js';
import { exportStatement, listStatement } from './statementService.js';
import { listSubscribers } from './subscriberService.js';

const pageSchema = z.strictObject({ cursor: cursorSchema });
const statementSchema = pageSchema.extend({
  source: z.enum(['love', 'subscription']).nullish(),
  since: z.int().min(0).max(1e14).nullish(),
});
const destinationFieldSchema = createTextSchema(MAX_PAYOUT_FIELD_LENGTH, { minLength: 0 });

export const callables = {
  setSubscriptionPrice: {
    input: z.strictObject({ priceCents: z.int() }),
    rateLimit: { limit: 30, windowSeconds: 3600 },
    handler: setSubscriptionPrice,
  },
  getDashboard: { input: emptyInputSchema, handler: getDashboard },
  listSubscribers: { input: pageSchema, handler: listSubscribers },
  listStatement: { input: statementSchema, handler: listStatement },
  exportStatement: {
    input: statementSchema,
    rateLimit: { limit: 1000, windowSeconds: 3600 },
    handler: exportStatement,
  },
  requestPayout: {
    input: z.strictObject({
      requestId: requestIdSchema,
      destination: z.strictObject({
        method: z.enum(PAYOUT_METHODS),
        holderName: destinationFieldSchema,
        account: destinationFieldSchema,
        bankCode: destinationFieldSchema.nullish(),
      }),
      isFinal: z.boolean().nullish(),
    }),
    rateLimit: { limit: 20, windowSeconds: 3600 },
    handler: requestPayout,
  },
  listPayouts: { input: pageSchema, handler: listPayouts },
  listOpenPayouts: { audience: 'moderator', input: pageSchema, handler: listOpenPayouts },
  reviewPayout: {
    audience: 'moderator',
    input: z.discriminatedUnion('state', [
      z.strictObject({ payoutId: idSchema, state: z.literal('paid') }),
      z.strictObject({
        payoutId: idSchema,
        state: z.literal('rejected'),
        rejectionReason: createTextSchema(MAX_REJECTION_REASON_LENGTH),
      }),
    ]),
    handler: reviewPayout,
  },
};

export const eventHandlers = {
  postLoved: enqueuePostFold,
  postEarningAdded: enqueuePostFold,
  postUnpublished: deletePostTotals,
  payoutRequested: enqueuePayoutAssessment,
  accountDeleted: eraseClosedPayoutDestinations,
};

export const tasks = {
  foldPostTotals: { handler: foldPostTotals },
  assessPayout: { handler: assessPayout },
};

export const schedules = {
  reassessOpenPayouts: { schedule: 'every 24 hours', handler: reassessOpenPayouts },
};
