/** Replaces every Firestore Timestamp and Date in `value` with epoch milliseconds. */
export function convertTimestamps(value) {
  if (value === null || typeof value !== 'object') return value;
  if (typeof value.toMillis === 'function') return value.toMillis();
  if (value instanceof Date) return value.getTime();
  if (Array.isArray(value)) return value.map(convertTimestamps);
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, convertTimestamps(child)]),
  );
}
