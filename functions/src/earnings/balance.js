import { convertTimestamps } from '../../common/timestamps.js';
import { getCreatorTotals } from './creatorTotals.js';

const NEW_ACCOUNT = { paidCents: 0, reservedCents: 0, openPayoutId: null, paidThrough: 0 };

export function getPayoutAccountRef(db, creatorId) {
  return db.doc(`payoutAccounts/${creatorId}`);
}

/** `paidThrough` is the request time of the last paid payout, which included all earlier earnings. */
export function toPayoutAccount(snapshot) {
  return { ...NEW_ACCOUNT, ...convertTimestamps(snapshot.data()) };
}

/** Returns the creator's totals and payout account, and the balance that follows from the two. */
export async function getBalance(context, creatorId, dayCount) {
  const [totals, accountSnapshot] = await Promise.all([
    getCreatorTotals(context, creatorId, dayCount),
    getPayoutAccountRef(context.db, creatorId).get(),
  ]);
  const { paidCents, reservedCents } = toPayoutAccount(accountSnapshot);
  const balanceCents = totals.lifetime.totalCents - paidCents - reservedCents;
  return { ...totals, paidCents, reservedCents, balanceCents };
}

/** Returns payable earnings minus paid and requested payouts. Refunds can make it negative. */
export async function getBalanceCents(context, creatorId) {
  return (await getBalance(context, creatorId)).balanceCents;
}
