/** Returns whether the same request may succeed later. */
export function isTransientError({ reason }) {
  return reason === 'unreachable' || reason === 'rate-limited';
}
