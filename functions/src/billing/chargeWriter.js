// Each function records a charge once, and each change of its refunded amount once. A charge that is
// first seen after its refund gets both entries, so the order of notifications is irrelevant.
import { FieldValue } from 'firebase-admin/firestore';
import { splitSubscriptionPrice } from '../../common/revenueShare.js';
import { addEarning } from '../earnings/ledger.js';
import { addBillingNotice, describePackRefund, describeRevokedRenewal } from './billingNotices.js';
import { getRefundDelta } from './refundState.js';
import { getNextRefundCheckTime } from './storeCheckTiming.js';

export function writePackCharge(context, transaction, sale, charge) {
  const { intent, product, isSandbox, hasWallet } = sale;
  const credits = charge.record?.credits ?? product.credits * charge.quantity;
  const addCredits = (count) =>
    transaction.update(context.db.doc(`loveWallets/${intent.userId}`), {
      credits: FieldValue.increment(count),
      ...(isSandbox && { isSandbox }),
    });

  if (!charge.record) {
    createPurchase(context, transaction, sale, charge, { credits });
    if (hasWallet) addCredits(credits);
  }
  if (!hasRefundChanged(charge)) return;

  writeRefundState(context, transaction, charge);
  const creditDelta = getRefundDelta(credits, charge);
  if (!hasWallet || creditDelta === 0) return;
  addCredits(creditDelta);
  addBillingNotice(context, transaction, intent.userId, describePackRefund(creditDelta));
}

export function writeSubscriptionCharge(context, transaction, sale, charge) {
  const { intent, isRevoked, subscriberAccount } = sale;
  // A refund uses the stored amounts, because the rates may have changed since the charge.
  const earning = charge.record ? charge.record.earning : createEarningAmounts(sale);
  const addChargeEarning = (idPrefix, amounts) =>
    addEarning(context, transaction, {
      id: `${idPrefix}_${charge.ref.id}`,
      creatorId: intent.creatorId,
      source: 'subscription',
      sourcePath: charge.ref.path,
      fromUserId: intent.userId,
      postId: intent.sourcePostId,
      ...amounts,
    });

  if (!charge.record) {
    createPurchase(context, transaction, sale, charge, { earning });
    if (earning) addChargeEarning('subscription', earning);
    if (isRevoked && !subscriberAccount.deletedAt) {
      addBillingNotice(
        context,
        transaction,
        intent.userId,
        describeRevokedRenewal(intent.productId),
      );
    }
  }
  if (!hasRefundChanged(charge)) return;

  writeRefundState(context, transaction, charge);
  const changeIndex = charge.record?.refundChangeCount ?? 0;
  if (earning) addChargeEarning(`refund${changeIndex}`, createRefundAmounts(earning, charge));
}

function createEarningAmounts({ product, config, isRevoked, isSandbox }) {
  if (isRevoked) return null;
  return { ...splitSubscriptionPrice(product.priceCents, config), isPayable: !isSandbox };
}

/** The platform's fee is the remainder, so that the parts of the entry sum to its gross amount. */
function createRefundAmounts(earning, charge) {
  const grossCents = getRefundDelta(earning.grossCents, charge);
  const storeFeeCents = getRefundDelta(earning.storeFeeCents, charge);
  const amountCents = getRefundDelta(earning.amountCents, charge);
  const platformFeeCents = grossCents - storeFeeCents - amountCents;
  return { ...earning, grossCents, storeFeeCents, platformFeeCents, amountCents };
}

function createPurchase({ clock }, transaction, { intent, product, isSandbox }, charge, fields) {
  const now = clock.now();
  transaction.create(charge.ref, {
    userId: intent.userId,
    kind: product.kind,
    store: charge.store,
    storeProductId: intent.productId,
    storeTxnId: charge.id,
    amountCents: charge.amountCents,
    creatorId: intent.creatorId,
    credits: null,
    earning: null,
    ...fields,
    isSandbox,
    reference: {
      store: charge.store,
      kind: product.kind,
      storeTxnId: charge.storeTxnId,
      orderId: charge.id,
      intentId: intent.id,
    },
    refundCheckAt: new Date(getNextRefundCheckTime(now, now)),
    refundedCents: 0,
    refundedAt: null,
    refundObservedAt: null,
    refundChangeCount: 0,
    createdAt: new Date(now),
  });
}

function hasRefundChanged({ refundedCents, record }) {
  return refundedCents !== (record?.refundedCents ?? 0);
}

function writeRefundState({ clock }, transaction, { ref, refundedCents, observedAt }) {
  transaction.update(ref, {
    refundedCents,
    refundedAt: refundedCents > 0 ? new Date(clock.now()) : null,
    refundObservedAt: new Date(observedAt),
    refundChangeCount: FieldValue.increment(1),
  });
}
