import { getUserSummaries } from '../profiles/userSummary.js';

/** Returns a Map from user id to summary for staff screens. It ignores blocks and omits deleted users. */
export async function getAccountSummaries(context, userIds) {
  const summaries = await getUserSummaries(context, { hiddenUserIds: [] }, userIds.filter(Boolean));
  return new Map(summaries.map((summary) => [summary.id, summary]));
}
