import { queryPage } from '../core/pagination.js';
import { getAccountSummaries } from './accountSummaries.js';

/**
 * Logs a staff action in the commit that performs it.
 * @param writer A WriteBatch or a Transaction.
 * @param {?string} entry.moderatorId Null for the operator's script.
 * @param {?string} entry.userId The user whom the action concerns.
 */
export function addAuditEntry({ db, clock }, writer, entry) {
  writer.create(db.collection('auditLog').doc(), {
    caseId: null,
    reason: null,
    ...entry,
    createdAt: new Date(clock.now()),
  });
}

export async function listAuditLog(context, _caller, { cursor }) {
  const { records, nextCursor } = await queryPage(context.db.collection('auditLog'), { cursor });
  const userIds = records.flatMap((entry) => [entry.moderatorId, entry.userId]);
  const summaries = await getAccountSummaries(context, userIds);
  const items = records.map(({ moderatorId, userId, ...entry }) => ({
    ...entry,
    isByOperator: moderatorId === null,
    moderator: summaries.get(moderatorId) ?? null,
    user: summaries.get(userId) ?? null,
  }));
  return { items, nextCursor };
}
