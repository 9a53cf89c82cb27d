import {
  normalizeDestination,
  validateDestination,
  validatePayoutRequest,
} from '../../common/payout.js';
import { DAY_MS } from '../../common/time.js';
import { queryPage } from '../core/pagination.js';
import { getPublicConfig } from '../core/publicConfig.js';
import { queryRecords } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { getPayoutAccountRef, toPayoutAccount } from './balance.js';
import { getCreatorTotals } from './creatorTotals.js';

const REPLACED_PAYOUT_REASON = 'Replaced by your final payout request, which includes this amount.';

/** Reserves the caller's whole balance. The payout account serializes concurrent requests. */
export async function requestPayout(context, caller, input) {
  const { db, clock, events } = context;
  const destination = parseDestination(input.destination);
  const isFinal = Boolean(input.isFinal);
  const payoutRef = db.doc(`payouts/${caller.id}_${input.requestId}`);
  const accountRef = getPayoutAccountRef(db, caller.id);
  const { payoutReviewDays } = await getPublicConfig(context);

  return db.runTransaction(async (transaction) => {
    const [existingPayout, accountSnapshot] = await transaction.getAll(payoutRef, accountRef);
    if (existingPayout.exists) return { amountCents: existingPayout.get('amountCents') };

    // Locking the totals would block loves. A refund that lands after this read carries forward.
    const { lifetime } = await getCreatorTotals(context, caller.id);
    const { paidCents, reservedCents, openPayoutId, paidThrough } =
      toPayoutAccount(accountSnapshot);
    const amountCents = lifetime.totalCents - paidCents;
    assertRequestAllowed({ balanceCents: amountCents - reservedCents, reservedCents, isFinal });

    const now = clock.now();
    if (openPayoutId) {
      transaction.update(db.doc(`payouts/${openPayoutId}`), {
        state: 'rejected',
        rejectionReason: REPLACED_PAYOUT_REASON,
        reviewedAt: new Date(now),
      });
    }
    transaction.create(payoutRef, {
      creatorId: caller.id,
      amountCents,
      state: 'requested',
      destination,
      isFinal,
      periodStart: new Date(paidThrough),
      createdAt: new Date(now),
      reviewEndsAt: new Date(now + payoutReviewDays * DAY_MS),
      reviewedAt: null,
      rejectionReason: null,
    });
    const reservation = { reservedCents: amountCents, openPayoutId: payoutRef.id };
    transaction.set(accountRef, reservation, { merge: true });
    events.add(transaction, 'payoutRequested', { payoutId: payoutRef.id });
    return { amountCents };
  });
}

function parseDestination(typedDestination) {
  const destination = normalizeDestination(typedDestination);
  const [invalidField] = Object.entries(validateDestination(destination));
  if (!invalidField) return destination;
  const [field, reason] = invalidField;
  throw createRefusal('invalid-argument', reason, `destination.${field} was refused: ${reason}`);
}

function assertRequestAllowed(request) {
  const reason = validatePayoutRequest(request);
  if (!reason) return;
  const { balanceCents, reservedCents } = request;
  const message = `${reason}: balanceCents is ${balanceCents}, reservedCents is ${reservedCents}`;
  throw createRefusal('failed-precondition', reason, message, { balanceCents });
}

export async function listPayouts({ db }, caller, { cursor }) {
  const query = db.collection('payouts').where('creatorId', '==', caller.id);
  const { records, nextCursor } = await queryPage(query, { cursor });
  return { items: records, nextCursor };
}

/** An open payout keeps its destination until staff close it, because they need it to pay. */
export async function eraseClosedPayoutDestinations({ db }, { userId }) {
  const payouts = await queryRecords(db.collection('payouts').where('creatorId', '==', userId));
  await Promise.all(
    payouts
      .filter((payout) => payout.state !== 'requested')
      .map((payout) => db.doc(`payouts/${payout.id}`).update({ destination: null })),
  );
}
