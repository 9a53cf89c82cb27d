const BATCH_SIZE = 200;

/**
 * Writes the matches of `query` in batches until none is left, so an interrupted run resumes.
 * @param {(batch: WriteBatch, snapshot: QueryDocumentSnapshot) => void} addWrite Must delete the
 *   document or change it so that it no longer matches.
 */
export async function drainQuery(query, addWrite) {
  for (;;) {
    const { docs } = await query.limit(BATCH_SIZE).get();
    if (docs.length === 0) return;
    const batch = query.firestore.batch();
    for (const snapshot of docs) addWrite(batch, snapshot);
    await batch.commit();
  }
}

export function deleteMatches(query) {
  return drainQuery(query, (batch, snapshot) => batch.delete(snapshot.ref));
}
