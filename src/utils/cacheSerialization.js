/** At three bytes per character this stays under the 2 MB that Android allows for one entry. */
export const MAX_CACHE_LENGTH = 600_000;

/**
 * Serializes a persisted React Query client within `MAX_CACHE_LENGTH` characters. Queries that a
 * mounted screen uses are kept first, then the most recently loaded.
 * @param {(query: object) => boolean} isInUse
 */
export function serializeCache(cache, isInUse) {
  const queriesByPriority = [...cache.clientState.queries].sort(
    (first, second) =>
      Number(isInUse(second)) - Number(isInUse(first)) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );

  let remainingLength = MAX_CACHE_LENGTH;
  const queries = [];
  for (const query of queriesByPriority.map(toSettledQuery)) {
    const { length } = JSON.stringify(query, omitVolatileData);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } }, omitVolatileData);
}

/** A failed refresh is not stored, so the query is restored with its last data and no error. */
function toSettledQuery(query) {
  const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state };
}

/** Keeps a media link's key without its signed URL, and only the first page of a list. */
function omitVolatileData(_name, value) {
  if (value?.key && value.url) return { key: value.key };
  if (value?.pageParams) return { pages: value.pages.slice(0, 1), pageParams: [null] };
  return value;
}
