/** Costs one read per 1,000 matches. */
export async function countRecords(query) {
  return (await query.count().get()).data().count;
}
