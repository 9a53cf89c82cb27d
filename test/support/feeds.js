import { Firestore, Query } from 'firebase-admin/firestore';
import { callAs } from './backend.js';

export const getIds = (items) => items.map((item) => item.id);

/** Returns the ids of the first page of a feed. */
export async function getFeedIds(viewer, feed) {
  return getIds((await callAs(viewer, 'getFeed', { feed })).items);
}

/** Follows `nextCursor` to the end of a paged callable, and returns the ids of every item. */
export async function listAllIds(viewer, name, input) {
  const { items, nextCursor } = await callAs(viewer, name, input);
  if (!nextCursor) return getIds(items);
  return [...getIds(items), ...(await listAllIds(viewer, name, { ...input, cursor: nextCursor }))];
}

/**
 * Returns the document reads that Firestore bills for `request`. An empty query costs one, and
 * `DocumentReference.get` is counted through `getAll`, which it calls.
 */
export async function countReads(request) {
  const [queries, batches] = [
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(Firestore.prototype, 'getAll'),
  ];
  await request();
  const getResults = (spy) => Promise.all(spy.mock.results.map(({ value }) => value));
  const readCounts = [
    ...(await getResults(queries)).map((snapshot) => Math.max(1, snapshot.size)),
    ...(await getResults(batches)).map((snapshots) => snapshots.length),
  ];
  for (const spy of [queries, batches]) spy.mockRestore();
  return readCounts.reduce((total, count) => total + count, 0);
}
