import { getRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { addAuditEntry } from './auditLog.js';
import { closeCase, createCaseClosedRefusal, getCaseRef, toReviewableCase } from './caseRecords.js';
import { createReversalNotice, createSanctionNotice } from './notices.js';
import { getSanctionEffect } from './sanctionEffects.js';
import { decideAppeal, readSanctionForReview } from './sanctionRecords.js';

/** Applies a sanction, tells the author and closes the case. A case takes each type once. */
export async function applySanction(context, caller, { caseId, type, reason, note }) {
  const { db, clock, events } = context;
  const sanctionRef = db.doc(`sanctions/${caseId}_${type}`);

  await db.runTransaction(async (transaction) => {
    const [caseSnapshot, existingSanction] = await transaction.getAll(
      getCaseRef(db, caseId),
      sanctionRef,
    );
    const moderationCase = toReviewableCase(caller, caseSnapshot);
    const { authorId: userId, targetType, state } = moderationCase;
    if (existingSanction.get('state') === 'active') return;
    if (existingSanction.exists || state === 'dismissed') {
      throw createCaseClosedRefusal(moderationCase);
    }
    const isAuthorDeleted = await isAccountDeleted(db, transaction, userId);
    // A deleted account's comments and messages remain, so they can still be removed.
    if (isAuthorDeleted && (type !== 'removal' || targetType === 'user')) {
      throw createRefusal('not-found', 'user-not-found', `user ${userId} is deleted`);
    }

    const effect = getSanctionEffect({ type, targetType });
    const sanction = {
      caseId,
      userId,
      type,
      targetType,
      excerpt: moderationCase.snapshot.text,
      reason,
      note: note ?? '',
      previousData: null,
      ...(await effect.apply(context, transaction, moderationCase)),
      state: 'active',
      appeal: null,
      createdAt: new Date(clock.now()),
    };
    transaction.create(sanctionRef, sanction);
    if (state === 'open') closeCase(context, transaction, caseId, 'actioned');
    events.add(transaction, 'sanctionApplied', { sanctionId: sanctionRef.id });
    if (!isAuthorDeleted)
      events.add(transaction, 'noticeRequested', createSanctionNotice(sanction));
    addAuditEntry(context, transaction, {
      action: type,
      moderatorId: caller.id,
      userId,
      caseId,
      reason,
    });
  });
}

/** Runs the part of a sanction that cannot join its commit. */
export async function enforceSanction(context, { sanctionId }) {
  const sanction = await getRecord(context.db.doc(`sanctions/${sanctionId}`));
  if (sanction.state !== 'active' || !sanction.previousData) return;
  const moderationCase = await getRecord(getCaseRef(context.db, sanction.caseId));
  await getSanctionEffect(sanction).enforce?.(context, moderationCase, sanction.previousData);
}

/** Restores the content or lifts the suspension, and grants a pending appeal. */
export async function reverseSanction(context, caller, { sanctionId }) {
  const { db, events } = context;

  await db.runTransaction(async (transaction) => {
    const review = await readSanctionForReview(context, transaction, caller, sanctionId);
    const { snapshot, sanction, moderationCase } = review;
    if (sanction.state === 'reversed') return;

    // Read from the snapshot, because a record's timestamps are numbers and cannot be written back.
    const previousData = snapshot.get('previousData');
    const isAuthorDeleted = await isAccountDeleted(db, transaction, sanction.userId);
    if (previousData && !isAuthorDeleted) {
      await getSanctionEffect(sanction).reverse?.(
        context,
        transaction,
        moderationCase,
        previousData,
      );
    }
    transaction.update(snapshot.ref, { state: 'reversed' });
    decideAppeal(context, transaction, review, 'granted');
    if (!isAuthorDeleted)
      events.add(transaction, 'noticeRequested', createReversalNotice(sanction));
    addAuditEntry(context, transaction, {
      action: 'reversal',
      moderatorId: caller.id,
      userId: sanction.userId,
      caseId: sanction.caseId,
    });
  });
}

async function isAccountDeleted(db, transaction, userId) {
  if (!userId) return true;
  return Boolean((await transaction.get(db.doc(`privateUserData/${userId}`))).get('deletedAt'));
}
