import { queryPage } from '../core/pagination.js';
import { toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { addAuditEntry } from './auditLog.js';
import { getCaseRef, getQueueFields } from './caseRecords.js';
import { createAppealRejectionNotice } from './notices.js';
import {
  createSanctionNotFoundRefusal,
  decideAppeal,
  readSanctionForReview,
  toSanctionView,
} from './sanctionRecords.js';

export async function listOwnSanctions({ db }, caller, { cursor }) {
  const query = db.collection('sanctions').where('userId', '==', caller.id);
  const { records, nextCursor } = await queryPage(query, { cursor });
  return { items: records.map(toSanctionView), nextCursor };
}

/** A sanction takes one appeal. Repeating that same appeal changes nothing. */
export async function appealSanction(context, caller, { sanctionId, text }) {
  const { db, clock } = context;
  const sanctionRef = db.doc(`sanctions/${sanctionId}`);

  await db.runTransaction(async (transaction) => {
    const sanction = toRecord(await transaction.get(sanctionRef));
    if (sanction?.userId !== caller.id) throw createSanctionNotFoundRefusal(sanctionId);
    if (sanction.appeal?.state === 'pending' && sanction.appeal.text === text) return;
    if (sanction.appeal || sanction.state === 'reversed') {
      const message = `sanction ${sanctionId} is already appealed or reversed`;
      throw createRefusal('failed-precondition', 'appeal-unavailable', message);
    }
    transaction.update(sanctionRef, {
      appeal: { text, state: 'pending', createdAt: new Date(clock.now()) },
    });
    transaction.update(getCaseRef(db, sanction.caseId), getQueueFields(context, 'appealed'));
  });
}

export async function rejectAppeal(context, caller, { sanctionId }) {
  await context.db.runTransaction(async (transaction) => {
    const review = await readSanctionForReview(context, transaction, caller, sanctionId);
    const { sanction } = review;
    if (sanction.appeal?.state === 'rejected') return;
    if (sanction.appeal?.state !== 'pending') {
      const message = `sanction ${sanctionId} has no pending appeal`;
      throw createRefusal('failed-precondition', 'appeal-not-pending', message);
    }

    decideAppeal(context, transaction, review, 'rejected');
    context.events.add(transaction, 'noticeRequested', createAppealRejectionNotice(sanction));
    addAuditEntry(context, transaction, {
      action: 'appealRejection',
      moderatorId: caller.id,
      userId: sanction.userId,
      caseId: sanction.caseId,
    });
  });
}
