import { queryPage } from '../core/pagination.js';
import { getRecord, queryRecords, queryRecordsIn } from '../core/records.js';

const SCAN_PAGE_SIZE = 1000;

export function enqueuePayoutAssessment({ tasks }, { payoutId }) {
  return tasks.enqueue('assessPayout', { payoutId, cursor: null, subtotalCents: 0 });
}

/** Refunds keep arriving during the review period, so each open payout is assessed again daily. */
export async function reassessOpenPayouts(context) {
  const payouts = await queryRecords(
    context.db.collection('payouts').where('state', '==', 'requested').select(),
  );
  await Promise.all(payouts.map(({ id }) => enqueuePayoutAssessment(context, { payoutId: id })));
}

/**
 * Sums the part of a payout that came from accounts with a refunded purchase. Each run scans one
 * page of the ledger and passes its subtotal on, so a repeated run cannot count a page twice.
 */
export async function assessPayout(context, { payoutId, cursor, subtotalCents }) {
  const { db, clock, tasks } = context;
  const payout = await getRecord(db.doc(`payouts/${payoutId}`));
  if (payout?.state !== 'requested') return;

  const earningsQuery = db
    .collection('earnings')
    .where('creatorId', '==', payout.creatorId)
    .where('createdAt', '>', new Date(payout.periodStart))
    .where('createdAt', '<=', new Date(payout.createdAt));
  const page = await queryPage(earningsQuery, { cursor, pageSize: SCAN_PAGE_SIZE });
  const totalCents = subtotalCents + (await sumFromRefundedAccounts(db, page.records));

  if (page.nextCursor) {
    const payload = { payoutId, cursor: page.nextCursor, subtotalCents: totalCents };
    await tasks.enqueue('assessPayout', payload);
    return;
  }
  await db.doc(`payoutAssessments/${payoutId}`).set({
    refundedAccountCents: Math.max(totalCents, 0),
    assessedAt: new Date(clock.now()),
  });
}

async function sumFromRefundedAccounts(db, earnings) {
  const refundedPurchases = await queryRecordsIn(
    db.collection('purchases').where('refundedAt', '>', new Date(0)),
    'userId',
    earnings.map((earning) => earning.fromUserId),
  );
  const refundedUserIds = new Set(refundedPurchases.map((purchase) => purchase.userId));
  return earnings
    .filter((earning) => earning.isPayable && refundedUserIds.has(earning.fromUserId))
    .reduce((sum, earning) => sum + earning.amountCents, 0);
}
