import { MINUTE_MS } from '../../common/time.js';
import { getRecord, queryRecords } from '../core/records.js';

/** Returns the unrefunded US price of the packs of the caller's calendar month, and their limit. */
export async function getSpending({ db, clock }, caller, { utcOffsetMinutes }) {
  const [preferences, purchases] = await Promise.all([
    getRecord(db.doc(`users/${caller.id}/preferences/spending`)),
    queryRecords(
      db
        .collection('purchases')
        .where('userId', '==', caller.id)
        .where('createdAt', '>=', new Date(getMonthStart(clock.now(), utcOffsetMinutes)))
        .orderBy('createdAt', 'desc'),
    ),
  ]);
  const spentCents = purchases
    .filter(({ kind }) => kind === 'love_pack')
    .reduce((total, { amountCents, refundedCents }) => total + amountCents - refundedCents, 0);
  return { spentCents, monthlyLimitCents: preferences?.monthlyLimitCents ?? null };
}

function getMonthStart(now, utcOffsetMinutes) {
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const localDate = new Date(now + offsetMs);
  return Date.UTC(localDate.getUTCFullYear(), localDate.getUTCMonth()) - offsetMs;
}
