import { queryRecords, toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { getCaseRef, getQueueFields, toReviewableCase } from './caseRecords.js';

/** Returns what the recipient may see of a sanction: neither the moderator nor the case. */
export function toSanctionView(sanction) {
  const { id, type, targetType, excerpt, reason, note, state, appeal, createdAt } = sanction;
  return { id, type, targetType, excerpt, reason, note, state, appeal, createdAt };
}

export function createSanctionNotFoundRefusal(sanctionId) {
  return createRefusal('not-found', 'sanction-not-found', `sanction ${sanctionId} does not exist`);
}

/** Reads a sanction for a moderator's decision, with its case and whether another appeal awaits one. */
export async function readSanctionForReview({ db }, transaction, caller, sanctionId) {
  const snapshot = await transaction.get(db.doc(`sanctions/${sanctionId}`));
  if (!snapshot.exists) throw createSanctionNotFoundRefusal(sanctionId);
  const sanction = toRecord(snapshot);

  const caseSnapshot = await transaction.get(getCaseRef(db, sanction.caseId));
  const moderationCase = toReviewableCase(caller, caseSnapshot);
  const caseSanctions = await queryRecords(
    db.collection('sanctions').where('caseId', '==', sanction.caseId),
  );
  const hasOtherAppeal = caseSanctions.some(
    ({ id, appeal }) => id !== sanctionId && appeal?.state === 'pending',
  );
  return { snapshot, sanction, moderationCase, hasOtherAppeal };
}

/**
 * Decides the sanction's pending appeal, if it has one. The case leaves the appeal queue with its last.
 * @param review The result of `readSanctionForReview`.
 * @param {'granted' | 'rejected'} appealState
 */
export function decideAppeal(context, transaction, review, appealState) {
  const { snapshot, sanction, hasOtherAppeal } = review;
  if (sanction.appeal?.state !== 'pending') return;
  transaction.update(snapshot.ref, { 'appeal.state': appealState });
  if (hasOtherAppeal) return;
  transaction.update(getCaseRef(context.db, sanction.caseId), getQueueFields(context, 'closed'));
}
