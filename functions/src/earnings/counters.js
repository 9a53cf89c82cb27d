import { randomInt } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';

/** Firestore limits sustained writes per document, so a counter spreads them over this many. */
export const SHARD_COUNT = 16;

/**
 * Adds `amounts` to one random shard without reading it, so concurrent commits never conflict.
 * @param writer A WriteBatch or a Transaction.
 * @param {CollectionReference} shards
 * @param {object} amounts Integers by field name; maps may be nested.
 * @param {string} [partition] Selects a separate set of shards, to bound the size of each.
 */
export function incrementCounter(writer, shards, amounts, partition = 'all') {
  const shardRef = shards.doc(`${partition}_${randomInt(SHARD_COUNT)}`);
  writer.set(shardRef, toIncrements(amounts), { merge: true });
}

/** Returns the sum of all shards in the shape that was incremented, or `{}` for an unused counter. */
export async function readCounter(shards) {
  const snapshot = await shards.get();
  return snapshot.docs.reduce((totals, shard) => addAmounts(totals, shard.data()), {});
}

function toIncrements(amounts) {
  return Object.fromEntries(
    Object.entries(amounts).map(([field, value]) => [
      field,
      typeof value === 'number' ? FieldValue.increment(value) : toIncrements(value),
    ]),
  );
}

function addAmounts(totals, amounts) {
  for (const [field, value] of Object.entries(amounts)) {
    totals[field] =
      typeof value === 'number'
        ? (totals[field] ?? 0) + value
        : addAmounts(totals[field] ?? {}, value);
  }
  return totals;
}
