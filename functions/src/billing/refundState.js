/**
 * Returns whether a charge counts as refunded, given the store's answer and the stored `record`. An
 * answer that is older than the stored state cannot change it. Only the App Store reverses refunds.
 */
export function resolveIsRefunded({ store, isRefunded, observedAt, record }) {
  const refundObservedAt = record?.refundObservedAt ?? 0;
  if (!record?.refundedAt) return isRefunded && observedAt >= refundObservedAt;
  return isRefunded || store !== 'app_store' || observedAt <= refundObservedAt;
}
