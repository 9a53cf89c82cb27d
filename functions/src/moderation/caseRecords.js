import { DAY_MS } from '../../common/time.js';
import { toRecord } from '../core/records.js';
import { createRefusal } from '../core/refusal.js';

const EVIDENCE_RETENTION_MS = 90 * DAY_MS;

export function getCaseRef(db, caseId) {
  return db.doc(`moderationCases/${caseId}`);
}

/** Returns the case of `snapshot`. A moderator can neither read nor decide a case about themselves. */
export function toReviewableCase(caller, snapshot) {
  const moderationCase = toRecord(snapshot);
  if (!moderationCase) {
    throw createRefusal('not-found', 'case-not-found', `case ${snapshot.id} does not exist`);
  }
  if (moderationCase.authorId === caller.id) {
    throw createRefusal('permission-denied', 'own-case', `case ${snapshot.id} concerns the caller`);
  }
  return moderationCase;
}

/** @param {'actioned' | 'dismissed'} state */
export function closeCase(context, transaction, caseId, state) {
  transaction.update(getCaseRef(context.db, caseId), {
    state,
    ...getQueueFields(context, 'closed'),
  });
  context.events.add(transaction, 'caseClosed', { caseId });
}

/** Returns the fields that put a case in a queue. Evidence expires only while the case is closed. */
export function getQueueFields({ clock }, queue) {
  return {
    queue,
    queuedAt: new Date(clock.now()),
    evidenceExpiresAt: queue === 'closed' ? new Date(clock.now() + EVIDENCE_RETENTION_MS) : null,
  };
}

export function createCaseClosedRefusal({ id, state }) {
  return createRefusal('failed-precondition', 'case-closed', `case ${id} is already ${state}`);
}
