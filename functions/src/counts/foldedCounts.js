// A folded count is a field that many users change at once, such as `followerCount`. A change goes
// to a shard in `{document}/pendingCounts`, and one task per time window moves the shards to the field.
import { FieldValue } from 'firebase-admin/firestore';
import { enqueueBatchedTask } from '../core/batchedTask.js';
import { toRecord } from '../core/records.js';
import { incrementCounter, sumShards } from './counters.js';

const FOLD_WINDOW_SECONDS = 2;

const getShards = (db, path) => db.collection(`${path}/pendingCounts`);

/**
 * Adds `delta` to `field` of the document at `path`, without writing that document.
 * @param writer A WriteBatch or a Transaction.
 * @param {string} change.shardKey Identifies the counted item, so that its decrement lands on the
 *   shard of its increment and a fold cannot make the count negative.
 */
export function incrementFoldedCount({ db, events }, writer, { path, field, delta, shardKey }) {
  incrementCounter(writer, getShards(db, path), { amounts: { [field]: delta }, shardKey });
  events.add(writer, 'countChanged', { path });
}

/** Returns the record at `path` with the changes that no fold has moved yet, or null. Takes no lock. */
export function getRecordWithExactCounts({ db }, path) {
  return db.runTransaction(
    async (transaction) => {
      const [snapshot, shards] = await Promise.all([
        transaction.get(db.doc(path)),
        transaction.get(getShards(db, path)),
      ]);
      const record = toRecord(snapshot);
      if (!record) return null;
      for (const [field, delta] of Object.entries(sumShards(shards.docs))) record[field] += delta;
      return record;
    },
    { readOnly: true },
  );
}

export function enqueueCountFold(context, { path }) {
  return enqueueBatchedTask(context, 'foldCounts', { path }, FOLD_WINDOW_SECONDS);
}

/** Adds the shards to the document and deletes them in one commit, so a repeated task adds nothing. */
export async function foldCounts({ db }, { path }) {
  const [target, { docs }] = await Promise.all([db.doc(path).get(), getShards(db, path).get()]);
  if (docs.length === 0) return;

  await db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...docs.map(({ ref }) => ref));
    const shards = snapshots.filter(({ exists }) => exists);
    for (const { ref } of shards) transaction.delete(ref);
    if (!target.exists || shards.length === 0) return;

    const increments = Object.entries(sumShards(shards)).map(([field, delta]) => [
      field,
      FieldValue.increment(delta),
    ]);
    transaction.update(target.ref, Object.fromEntries(increments));
  });
}
