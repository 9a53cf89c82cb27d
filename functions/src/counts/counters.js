import { createHash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';

/** Firestore limits sustained writes per document, so a counter spreads them over this many. */
const SHARD_COUNT = 32;

/**
 * Adds `amounts` to one shard without reading it, so concurrent commits never conflict.
 * @param writer A WriteBatch or a Transaction.
 * @param {CollectionReference} shards
 * @param {object} increment.amounts Integers by field name; maps may be nested.
 * @param {string} increment.shardKey Selects the shard. A commit uses one key for all its counters,
 *   so that it waits only for commits whose key has the same shard.
 * @param {string} [increment.partition] Selects a separate set of shards, to bound the size of each.
 */
export function incrementCounter(writer, shards, { amounts, shardKey, partition = 'all' }) {
  const shardIndex = createHash('sha256').update(shardKey).digest().readUInt32BE() % SHARD_COUNT;
  const shardRef = shards.doc(`${partition}_${shardIndex}`);
  writer.set(shardRef, toIncrements(amounts), { merge: true });
}

export async function readCounter(shards) {
  return sumShards((await shards.get()).docs);
}

/** Returns the sum of `snapshots` in the shape that was incremented, or `{}` when there is none. */
export function sumShards(snapshots) {
  return snapshots.reduce((totals, shard) => addAmounts(totals, shard.data()), {});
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
