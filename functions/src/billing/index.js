import { z } from 'zod';
import { LOVE_PACKS } from '../../common/storeProducts.js';
import { cursorSchema } from '../core/pagination.js';
import { idSchema } from '../core/schemas.js';
import { createPurchaseIntent } from './purchaseIntentService.js';
import { revokeSubscriptionsBetween, revokeSubscriptionsOfUser } from './revocationService.js';
import { getSpending } from './spendingService.js';
import { runDueRefundChecks, runDueStoreChecks } from './storeCheckService.js';
import { createNotificationWebhook } from './storeNotificationWebhook.js';
import { getSubscriptionOffer, listSubscriptions } from './subscriptionListingService.js';
import { verifyPurchase } from './verifyPurchaseService.js';
import { listPurchases, listSentLoves } from './walletHistoryService.js';

const productIdSchema = z.string().max(100);
const utcOffsetSchema = z.int().min(-840).max(840);
const pageInputSchema = z.strictObject({ cursor: cursorSchema });

export const callables = {
  createPurchaseIntent: {
    input: z.discriminatedUnion('kind', [
      z.strictObject({
        kind: z.literal('love_pack'),
        productId: z.enum(LOVE_PACKS.map(({ productId }) => productId)),
        utcOffsetMinutes: utcOffsetSchema,
      }),
      z.strictObject({
        kind: z.literal('subscription'),
        creatorId: idSchema,
        priceCents: z.int(),
        sourcePostId: idSchema.nullish(),
        ownedProductIds: z.array(productIdSchema).max(500),
        unfinishedIntentIds: z.array(z.uuid()).max(100),
      }),
    ]),
    rateLimit: { limit: 120, windowSeconds: 3600 },
    handler: createPurchaseIntent,
  },
  verifyPurchase: {
    // A payment that the store has taken is recorded whatever the state of the account.
    allowsSuspended: true,
    input: z.strictObject({
      store: z.enum(['app_store', 'play']),
      productId: productIdSchema,
      storeTxnId: z.string().regex(/^[\w-][\w.-]{0,999}$/),
    }),
    rateLimit: { limit: 300, windowSeconds: 3600 },
    handler: verifyPurchase,
  },
  getSubscriptionOffer: {
    input: z.strictObject({ creatorId: idSchema }),
    handler: getSubscriptionOffer,
  },
  listSubscriptions: { input: pageInputSchema, handler: listSubscriptions },
  listPurchases: { input: pageInputSchema, handler: listPurchases },
  listSentLoves: { input: pageInputSchema, handler: listSentLoves },
  getSpending: {
    input: z.strictObject({ utcOffsetMinutes: utcOffsetSchema }),
    handler: getSpending,
  },
};

export const eventHandlers = {
  userBlocked: revokeSubscriptionsBetween,
  accountDeleted: revokeSubscriptionsOfUser,
};

export const schedules = {
  reconcilePurchases: { schedule: 'every 5 minutes', handler: runDueStoreChecks },
  reconcileRefunds: { schedule: 'every 5 minutes', handler: runDueRefundChecks },
};

export const webhooks = {
  appStoreNotifications: createNotificationWebhook('app_store'),
  playNotifications: createNotificationWebhook('play'),
};
