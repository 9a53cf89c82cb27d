import { backend, callAs } from './backend.js';
import { countBilledReads } from './billedReads.js';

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

export async function countReads(request) {
  return (await countBilledReads(backend.db, request)).readCount;
}
