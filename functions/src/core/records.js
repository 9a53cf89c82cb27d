import { convertTimestamps } from '../../common/timestamps.js';

const MAX_IN_FILTER_VALUE_COUNT = 30;

/** A record is a document's data with its `id` and with timestamps as epoch milliseconds. */
export function toRecord(snapshot) {
  return snapshot.exists ? { id: snapshot.id, ...convertTimestamps(snapshot.data()) } : null;
}

export async function getRecord(reference) {
  return toRecord(await reference.get());
}

export async function queryRecords(query) {
  return (await query.get()).docs.map(toRecord);
}

/** Returns the existing records of `ids`, in the order of `ids`. */
export async function getRecordsById(collection, ids) {
  if (ids.length === 0) return [];
  const snapshots = await collection.firestore.getAll(...ids.map((id) => collection.doc(id)));
  return snapshots.filter((snapshot) => snapshot.exists).map(toRecord);
}

/** Runs an `in` filter over any number of values. Only matching documents are billed. */
export async function queryRecordsIn(query, field, values) {
  const chunks = splitIntoChunks([...new Set(values)], MAX_IN_FILTER_VALUE_COUNT);
  const results = await Promise.all(
    chunks.map((chunk) => queryRecords(query.where(field, 'in', chunk))),
  );
  return results.flat();
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
