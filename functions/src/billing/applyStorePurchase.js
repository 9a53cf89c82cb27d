import { z } from 'zod';
import { parseProductId } from '../../common/storeProducts.js';
import { getPublicConfig } from '../core/publicConfig.js';
import { getRecord, toRecord } from '../core/records.js';
import { writePackCharge, writeSubscriptionCharge } from './chargeWriter.js';
import { isFullyRefunded, resolveRefundedCents } from './refundState.js';
import { createStoreKey } from './storeKey.js';
import { getSubscriptionRef, writeSubscription } from './subscriptionWriter.js';

const intentIdSchema = z.uuid();

/**
 * Makes Firestore agree with what the store says about one purchase, and returns the result for its
 * latest charge. Applying the same purchase again changes nothing.
 * @param {?import('../adapters/storeVerifier.js').StorePurchase} purchase
 */
export async function applyStorePurchase(context, store, purchase) {
  let result = createRejection('purchase-not-found');
  const charges = purchase?.charges ?? [];
  // A reused slot can continue an earlier purchase's history, for another creator or user.
  for (const intentId of new Set(charges.map((charge) => charge.intentId))) {
    const isCurrent = intentId === charges.at(-1).intentId;
    const intentResult = await applyIntentCharges(context, intentId, {
      ...purchase,
      store,
      charges: charges.filter((charge) => charge.intentId === intentId),
      isSuperseded: !isCurrent,
    });
    if (isCurrent) result = intentResult;
  }
  return result;
}

async function applyIntentCharges(context, intentId, purchase) {
  const { db } = context;
  if (!intentIdSchema.safeParse(intentId).success) return createRejection('purchase-not-found');
  const intentRef = db.doc(`purchaseIntents/${intentId}`);
  const [intent, billingConfig, config] = await Promise.all([
    getRecord(intentRef),
    getRecord(db.doc('config/billing')),
    getPublicConfig(context),
  ]);
  if (!intent) return createRejection('purchase-not-found');
  if (purchase.charges.some(({ productId }) => productId !== intent.productId)) {
    return createRejection('product-mismatch');
  }
  const isTester = billingConfig?.sandboxUserIds?.includes(intent.userId) ?? false;
  if (purchase.isSandbox && !isTester) return createRejection('sandbox-not-allowed');

  const sale = { intent, product: parseProductId(intent.productId), isSandbox: isTester, config };
  const applyCharges = intent.creatorId ? applySubscriptionCharges : applyPackCharges;
  const isGranted = await db.runTransaction(async (transaction) => {
    const charges = await readCharges(db, transaction, purchase, sale.product);
    const isActive = await applyCharges(context, transaction, sale, { ...purchase, charges });
    if (intent.expiresAt) transaction.update(intentRef, { expiresAt: null });
    return isActive;
  });
  return { status: isGranted ? 'granted' : 'ended', userId: intent.userId };
}

/**
 * Adds to each charge its `amountCents` and `refundedCents` at the US price, and its `purchases`
 * document: `ref`, and `record` when it is already stored.
 */
async function readCharges(
  db,
  transaction,
  { store, storeTxnId, observedAt, charges },
  { priceCents },
) {
  const refs = charges.map(({ id }) => db.doc(`purchases/${createStoreKey(store, id)}`));
  const snapshots = await transaction.getAll(...refs);
  return charges.map((charge, index) => {
    const record = toRecord(snapshots[index]);
    const amountCents = record?.amountCents ?? priceCents * charge.quantity;
    const storeCharge = { ...charge, store, storeTxnId, observedAt, amountCents, record };
    return { ...storeCharge, ref: refs[index], refundedCents: resolveRefundedCents(storeCharge) };
  });
}

async function applyPackCharges(context, transaction, sale, { charges: [charge] }) {
  const account = await transaction.get(context.db.doc(`privateUserData/${sale.intent.userId}`));
  writePackCharge(context, transaction, { ...sale, hasWallet: !account.get('deletedAt') }, charge);
  return !isFullyRefunded(charge);
}

async function applySubscriptionCharges(context, transaction, sale, purchase) {
  const { db } = context;
  const { userId, creatorId } = sale.intent;
  const snapshots = await transaction.getAll(
    getSubscriptionRef(db, userId, creatorId),
    db.doc(`privateUserData/${userId}`),
    db.doc(`privateUserData/${creatorId}`),
  );
  const [previous, subscriberAccount, creatorAccount] = snapshots.map(toRecord);
  const isRevoked = Boolean(
    subscriberAccount.deletedAt ||
    creatorAccount.deletedAt ||
    subscriberAccount.hiddenUserIds.includes(creatorId),
  );

  const subscriptionSale = { ...sale, isRevoked, subscriberAccount };
  for (const charge of purchase.charges) {
    writeSubscriptionCharge(context, transaction, subscriptionSale, charge);
  }
  return writeSubscription(context, transaction, subscriptionSale, { purchase, previous });
}

function createRejection(reason) {
  return { status: 'rejected', reason };
}
