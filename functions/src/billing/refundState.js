/**
 * Returns the refunded part of a charge's `amountCents`, given the store's answer and the stored
 * `record`. An answer that is older than the stored state cannot change it. Only the App Store
 * reverses refunds.
 */
export function resolveRefundedCents({ store, amountCents, refundedFraction, observedAt, record }) {
  const reportedCents = Math.round(amountCents * refundedFraction);
  if (!record?.refundObservedAt) return reportedCents;

  const isCurrent =
    reportedCents > record.refundedCents
      ? observedAt >= record.refundObservedAt
      : observedAt > record.refundObservedAt && store === 'app_store';
  return isCurrent ? reportedCents : record.refundedCents;
}

export function isFullyRefunded({ amountCents, refundedCents }) {
  return refundedCents === amountCents;
}

/**
 * Returns by how much `total`, a number of credits or cents that a charge granted, changes with its
 * `refundedCents`. Cumulative parts are rounded, so the changes of a full refund sum to `-total`.
 */
export function getRefundDelta(total, { amountCents, refundedCents, record }) {
  const getRefundedPart = (cents) => Math.round((total * cents) / amountCents);
  return getRefundedPart(record?.refundedCents ?? 0) - getRefundedPart(refundedCents);
}
