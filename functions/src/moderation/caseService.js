import { countRecords } from '../core/countRecords.js';
import { queryPage } from '../core/pagination.js';
import { getRecord, queryRecords } from '../core/records.js';
import { findLiveSession } from '../live/sessionRefs.js';
import { getAccountSummaries } from './accountSummaries.js';
import { addAuditEntry } from './auditLog.js';
import { closeCase, createCaseClosedRefusal, getCaseRef, toReviewableCase } from './caseRecords.js';
import { toSanctionView } from './sanctionRecords.js';

export async function listCases(context, caller, { queue, cursor }) {
  const query = context.db.collection('moderationCases').where('queue', '==', queue);
  const { records, nextCursor } = await queryPage(query, { cursor, field: 'queuedAt' });
  const reviewableCases = records.filter(({ authorId }) => authorId !== caller.id);
  return { items: await createCaseSummaries(context, reviewableCases), nextCursor };
}

/** Returns a case with its latest reports. It never names a reporter. */
export async function getCase(context, caller, { caseId }) {
  const { db } = context;
  const moderationCase = toReviewableCase(caller, await getCaseRef(db, caseId).get());
  const { authorId } = moderationCase;
  const authorSanctions = db.collection('sanctions').where('userId', '==', authorId);

  const [[summary], reports, sanctions, authorSanctionCount, account, liveSession] =
    await Promise.all([
      createCaseSummaries(context, [moderationCase]),
      queryPage(db.collection('reports').where('caseId', '==', caseId), {}),
      queryRecords(db.collection('sanctions').where('caseId', '==', caseId)),
      countRecords(authorSanctions.where('state', '==', 'active')),
      authorId && getRecord(db.doc(`privateUserData/${authorId}`)),
      authorId && findLiveSession(db, authorId),
    ]);
  return {
    ...summary,
    reports: reports.records.map(({ reason, details, targetText, createdAt }) => ({
      reason,
      details,
      targetText,
      createdAt,
    })),
    sanctions: sanctions.map(toSanctionView),
    authorSanctionCount,
    isAuthorSuspended: Boolean(account?.suspendedAt),
    liveSessionTitle: liveSession?.title ?? null,
  };
}

export async function dismissCase(context, caller, { caseId }) {
  await context.db.runTransaction(async (transaction) => {
    const caseSnapshot = await transaction.get(getCaseRef(context.db, caseId));
    const moderationCase = toReviewableCase(caller, caseSnapshot);
    if (moderationCase.state === 'dismissed') return;
    if (moderationCase.state === 'actioned') throw createCaseClosedRefusal(moderationCase);

    closeCase(context, transaction, caseId, 'dismissed');
    addAuditEntry(context, transaction, {
      action: 'dismissal',
      moderatorId: caller.id,
      userId: moderationCase.authorId,
      caseId,
    });
  });
}

async function createCaseSummaries(context, cases) {
  const authors = await getAccountSummaries(
    context,
    cases.map(({ authorId }) => authorId),
  );
  return cases.map(({ snapshot, ...moderationCase }) => ({
    id: moderationCase.id,
    targetType: moderationCase.targetType,
    state: moderationCase.state,
    queue: moderationCase.queue,
    queuedAt: moderationCase.queuedAt,
    reportCount: moderationCase.reportCount,
    reasons: moderationCase.reasons,
    author: authors.get(moderationCase.authorId) ?? null,
    text: snapshot.text,
    contextText: snapshot.contextText,
    postKind: snapshot.postKind,
    hasMedia: moderationCase.targetType === 'post' || snapshot.imageKeys.length > 0,
  }));
}
