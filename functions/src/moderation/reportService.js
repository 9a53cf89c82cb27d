import { FieldValue } from 'firebase-admin/firestore';
import { drainQuery } from '../core/drainQuery.js';
import { getRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';
import { createReportOutcomeNotice } from './notices.js';
import { captureTarget, getTargetPath } from './targetSnapshot.js';

/** Adds a report to its target's open case, or opens one. A user counts once per case. */
export async function createReport(context, caller, input) {
  const { db, clock, events } = context;
  const { targetType, targetId, reason } = input;
  const { authorId, snapshot } = await captureTarget(context, caller, input);
  if (authorId === caller.id) {
    const message = `${targetType} ${targetId} belongs to the caller`;
    throw createRefusal('failed-precondition', 'self-report', message);
  }

  const targetPath = getTargetPath(input);
  const createdAt = new Date(clock.now());
  const cases = db.collection('moderationCases');
  const openCaseQuery = cases.where('targetPath', '==', targetPath).where('state', '==', 'open');

  await db.runTransaction(async (transaction) => {
    const [openCase] = (await transaction.get(openCaseQuery.limit(1))).docs;
    const caseRef = openCase?.ref ?? cases.doc();
    const reportRef = db.doc(`reports/${caseRef.id}_${caller.id}`);

    if (openCase) {
      if ((await transaction.get(reportRef)).exists) return;
      transaction.update(caseRef, {
        reportCount: FieldValue.increment(1),
        reasons: FieldValue.arrayUnion(reason),
      });
    } else {
      transaction.create(caseRef, {
        targetType,
        targetId,
        targetPath,
        parentId: input.parentId ?? null,
        authorId,
        snapshot,
        evidenceKeys: [],
        reportCount: 1,
        reasons: [reason],
        state: 'open',
        queue: 'open',
        queuedAt: createdAt,
        createdAt,
      });
      events.add(transaction, 'caseOpened', { caseId: caseRef.id });
    }
    transaction.create(reportRef, {
      caseId: caseRef.id,
      targetType,
      targetId,
      reporterId: caller.id,
      reason,
      details: input.details ?? '',
      targetText: snapshot.text,
      state: 'open',
      createdAt,
    });
  });
}

/** Closes each report together with its reporter's notice, so a retry tells nobody twice. */
export async function notifyReporters({ db, events }, { caseId }) {
  const moderationCase = await getRecord(db.doc(`moderationCases/${caseId}`));
  const openReports = db
    .collection('reports')
    .where('caseId', '==', caseId)
    .where('state', '==', 'open');

  await drainQuery(openReports, (batch, report) => {
    const notice = createReportOutcomeNotice(report.get('reporterId'), moderationCase);
    batch.update(
      report.ref,
      { state: moderationCase.state },
      { lastUpdateTime: report.updateTime },
    );
    events.add(batch, 'noticeRequested', notice);
  });
}
