import { MIN_PAYOUT_CENTS } from '../../common/payout.js';
import { formatCents } from '../../common/price.js';
import { queryPage } from '../core/pagination.js';
import { getRecordsById, toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { addAuditEntry } from '../moderation/auditLog.js';
import { createUserSummary } from '../profiles/userSummary.js';
import { getPayoutAccountRef, toPayoutAccount } from './balance.js';

/** Lists open payouts, oldest first. A block between staff and a creator does not hide one. */
export async function listOpenPayouts(context, caller, { cursor }) {
  const { db, clock } = context;
  const query = db.collection('payouts').where('state', '==', 'requested');
  const { records: payouts, nextCursor } = await queryPage(query, { cursor, direction: 'asc' });
  const creatorIds = payouts.map((payout) => payout.creatorId);
  const payoutIds = payouts.map((payout) => payout.id);
  const [creators, accounts, assessments] = await Promise.all([
    getRecordsById(db.collection('users'), creatorIds),
    getRecordsById(db.collection('privateUserData'), creatorIds),
    getRecordsById(db.collection('payoutAssessments'), payoutIds),
  ]);

  const items = await Promise.all(
    payouts.map(async (payout) => {
      const creator = creators.find(({ id }) => id === payout.creatorId);
      const isCreatorDeleted = isDeleted(creator);
      return {
        ...payout,
        creator: isCreatorDeleted ? null : await createUserSummary(context, creator),
        isCreatorSuspended: accounts.some(
          ({ id, suspendedAt }) => id === payout.creatorId && suspendedAt,
        ),
        assessment: assessments.find(({ id }) => id === payout.id) ?? null,
        holdReason: getHoldReason({ payout, caller, isCreatorDeleted, now: clock.now() }),
      };
    }),
  );
  return { items, nextCursor };
}

/** Closes a payout as `paid` or `rejected`. Repeating the same decision changes nothing. */
export function reviewPayout(context, caller, { payoutId, state, rejectionReason = null }) {
  const { db, clock, events } = context;
  const payoutRef = db.doc(`payouts/${payoutId}`);

  return db.runTransaction(async (transaction) => {
    const payout = toRecord(await transaction.get(payoutRef));
    if (!payout) throw createRefusal('not-found', 'payout-not-found', `no payout ${payoutId}`);
    if (payout.state === state) return;
    if (payout.state !== 'requested') throw createReviewRefusal('payout-closed', payout);

    const accountRef = getPayoutAccountRef(db, payout.creatorId);
    const creatorRef = db.doc(`users/${payout.creatorId}`);
    const [account, creator] = await transaction.getAll(accountRef, creatorRef);
    const isCreatorDeleted = isDeleted(toRecord(creator));
    const holdReason = getHoldReason({ payout, caller, isCreatorDeleted, now: clock.now() });
    if (state === 'paid' && holdReason) throw createReviewRefusal(holdReason, payout);

    transaction.update(payoutRef, {
      state,
      rejectionReason,
      reviewedAt: new Date(clock.now()),
      ...(isCreatorDeleted && { destination: null }),
    });
    transaction.update(accountRef, {
      reservedCents: 0,
      openPayoutId: null,
      ...(state === 'paid' && {
        paidCents: toPayoutAccount(account).paidCents + payout.amountCents,
        paidThrough: new Date(payout.createdAt),
      }),
    });
    addAuditEntry(context, transaction, {
      action: state === 'paid' ? 'payoutPaid' : 'payoutRejected',
      moderatorId: caller.id,
      userId: payout.creatorId,
    });
    if (isCreatorDeleted) return;
    events.add(transaction, 'noticeRequested', createNotice({ ...payout, state, rejectionReason }));
  });
}

function isDeleted(user) {
  return !user || Boolean(user.deletedAt);
}

/** Returns why `caller` cannot mark `payout` as paid now, or null when they can. */
function getHoldReason({ payout, caller, isCreatorDeleted, now }) {
  if (payout.creatorId === caller.id) return 'own-payout';
  if (now < payout.reviewEndsAt) return 'payout-under-review';
  // Otherwise `isFinal` would be a way around the minimum.
  if (payout.amountCents < MIN_PAYOUT_CENTS && !isCreatorDeleted) return 'account-not-deleted';
  return null;
}

function createReviewRefusal(reason, { id, state }) {
  return createRefusal('failed-precondition', reason, `payout ${id} in state ${state}: ${reason}`);
}

function createNotice({ creatorId, amountCents, state, rejectionReason }) {
  const amount = formatCents(amountCents);
  const text =
    state === 'paid'
      ? { title: 'Your payout is on its way', body: `We sent you ${amount}.` }
      : {
          title: 'Payout not approved',
          body: `${amount} is back in your balance. ${rejectionReason}`,
        };
  return {
    recipientId: creatorId,
    type: 'payout',
    ...text,
    target: { route: 'Payouts', params: {} },
  };
}
