import { queryPage } from '../core/pagination.js';
import { getUserSummaries } from '../profiles/userSummary.js';
import { formatCsvHeader, formatCsvRows } from './statementCsv.js';

const EXPORT_PAGE_SIZE = 1000;

/** Lists the caller's earnings, newest first. `payer` is null for a deleted or blocked account. */
export async function listStatement(context, caller, { source, since, cursor }, pageSize) {
  let query = context.db.collection('earnings').where('creatorId', '==', caller.id);
  if (source) query = query.where('source', '==', source);
  if (since) query = query.where('createdAt', '>=', new Date(since));
  const { records, nextCursor } = await queryPage(query, { cursor, pageSize });

  const payerIds = records.map((earning) => earning.fromUserId);
  const payers = await getUserSummaries(context, caller, payerIds);
  const payersById = new Map(payers.map((payer) => [payer.id, payer]));
  const items = records.map((earning) => ({
    id: earning.id,
    type: getEntryType(earning),
    payer: payersById.get(earning.fromUserId) ?? null,
    postId: earning.postId,
    grossCents: earning.grossCents,
    storeFeeCents: earning.storeFeeCents,
    platformFeeCents: earning.platformFeeCents,
    amountCents: earning.amountCents,
    isPayable: earning.isPayable,
    createdAt: earning.createdAt,
  }));
  return { items, nextCursor };
}

function getEntryType({ source, grossCents, liveSessionId }) {
  if (grossCents < 0) return 'refund';
  return liveSessionId ? 'liveLove' : source;
}

/** Returns one part of the CSV file. The parts of successive cursors concatenate to the whole. */
export async function exportStatement(context, caller, input) {
  const { items, nextCursor } = await listStatement(context, caller, input, EXPORT_PAGE_SIZE);
  return { csv: (input.cursor ? '' : formatCsvHeader()) + formatCsvRows(items), nextCursor };
}
