// Each function records a charge once, and each refund or reversal of a refund once. A charge that is
// first seen after its refund gets both entries, so the order of notifications is irrelevant.
import { FieldValue } from 'firebase-admin/firestore';
import { splitSubscriptionPrice } from '../../common/revenueShare.js';
import { addEarning } from '../earnings/ledger.js';
import {
  addBillingNotice,
  describePackRefund,
  describePackRefundReversal,
  describeRevokedRenewal,
} from './billingNotices.js';
import { getNextRefundCheckTime } from './storeCheckTiming.js';

const EARNING_AMOUNT_FIELDS = ['grossCents', 'storeFeeCents', 'platformFeeCents', 'amountCents'];

export function writePackCharge(context, transaction, sale, charge) {
  const { intent, product, isSandbox, hasWallet } = sale;
  const credits = product.credits * charge.quantity;
  const addCredits = (count) =>
    transaction.update(context.db.doc(`loveWallets/${intent.userId}`), {
      credits: FieldValue.increment(count),
      ...(isSandbox && { isSandbox }),
    });

  if (!charge.record) {
    createPurchase(context, transaction, sale, charge, { credits });
    if (hasWallet) addCredits(credits);
  }
  if (isNewRefund(charge)) {
    markRefunded(context, transaction, charge);
    if (!hasWallet) return;
    addCredits(-credits);
    addBillingNotice(context, transaction, intent.userId, describePackRefund(credits));
  }
  if (isRefundReversal(charge)) {
    markRefundReversed(transaction, charge);
    if (!hasWallet) return;
    addCredits(credits);
    addBillingNotice(context, transaction, intent.userId, describePackRefundReversal(credits));
  }
}

export function writeSubscriptionCharge(context, transaction, sale, charge) {
  const { intent, product, isRevoked, subscriberAccount } = sale;
  // A refund negates the stored amounts, because the rates may have changed since the charge.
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
      addBillingNotice(context, transaction, intent.userId, describeRevokedRenewal(product));
    }
  }
  const reversalCount = charge.record?.reversalCount ?? 0;
  if (isNewRefund(charge)) {
    markRefunded(context, transaction, charge);
    if (earning) addChargeEarning(`refund${reversalCount}`, negateAmounts(earning));
  }
  if (isRefundReversal(charge)) {
    markRefundReversed(transaction, charge);
    if (earning) addChargeEarning(`reversal${reversalCount}`, earning);
  }
}

function createEarningAmounts({ product, config, isRevoked, isSandbox }) {
  if (isRevoked) return null;
  return { ...splitSubscriptionPrice(product.priceCents, config), isPayable: !isSandbox };
}

function negateAmounts(earning) {
  // `0 - amount`, because `-amount` would store a zero as the double -0.
  const negatedEntries = EARNING_AMOUNT_FIELDS.map((field) => [field, 0 - earning[field]]);
  return { ...earning, ...Object.fromEntries(negatedEntries) };
}

function createPurchase({ clock }, transaction, { intent, product, isSandbox }, charge, fields) {
  const now = clock.now();
  transaction.create(charge.ref, {
    userId: intent.userId,
    kind: product.kind,
    store: charge.store,
    storeProductId: intent.productId,
    storeTxnId: charge.id,
    amountCents: product.priceCents * charge.quantity,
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
    },
    refundCheckAt: new Date(getNextRefundCheckTime(now, now)),
    refundedAt: null,
    createdAt: new Date(now),
  });
}

function isNewRefund({ isRefunded, record }) {
  return isRefunded && !record?.refundedAt;
}

function isRefundReversal({ isRefunded, record }) {
  return !isRefunded && Boolean(record?.refundedAt);
}

function markRefunded({ clock }, transaction, { ref, observedAt }) {
  transaction.update(ref, {
    refundedAt: new Date(clock.now()),
    refundObservedAt: new Date(observedAt),
  });
}

function markRefundReversed(transaction, { ref, observedAt }) {
  transaction.update(ref, {
    refundedAt: null,
    refundObservedAt: new Date(observedAt),
    reversalCount: FieldValue.increment(1),
  });
}
