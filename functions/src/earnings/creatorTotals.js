import { DAY_MS } from '../../common/time.js';
import { incrementCounter, readCounter } from '../counts/counters.js';

const NO_EARNINGS = { loveCents: 0, subscriptionCents: 0 };

const getShards = (db, creatorId) => db.collection(`creatorTotals/${creatorId}/shards`);
const formatUtcDate = (timestamp) => new Date(timestamp).toISOString().slice(0, 10);

/** Adds a payable earning to the current UTC day. Shards are partitioned by year. */
export function addToCreatorTotals({ db, clock }, writer, earning) {
  const { creatorId, fromUserId, source, amountCents } = earning;
  const date = formatUtcDate(clock.now());
  incrementCounter(writer, getShards(db, creatorId), {
    amounts: { days: { [date]: { [`${source}Cents`]: amountCents } } },
    shardKey: fromUserId,
    partition: date.slice(0, 4),
  });
}

/**
 * Returns a creator's payable earnings.
 * @param {number} [dayCount] Length of `days`, which ends with the current UTC day.
 * @returns {Promise<{ lifetime: { loveCents: number, subscriptionCents: number, totalCents: number },
 *   days: { date: string, loveCents: number, subscriptionCents: number }[] }>}
 */
export async function getCreatorTotals({ db, clock }, creatorId, dayCount = 0) {
  const { days = {} } = await readCounter(getShards(db, creatorId));
  const sumField = (field) => Object.values(days).reduce((sum, day) => sum + (day[field] ?? 0), 0);
  const loveCents = sumField('loveCents');
  const subscriptionCents = sumField('subscriptionCents');
  const now = clock.now();

  return {
    lifetime: { loveCents, subscriptionCents, totalCents: loveCents + subscriptionCents },
    days: Array.from({ length: dayCount }, (_, index) => {
      const date = formatUtcDate(now - (dayCount - 1 - index) * DAY_MS);
      return { date, ...NO_EARNINGS, ...days[date] };
    }),
  };
}
