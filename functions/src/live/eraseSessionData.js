const ERASURE_PAGE_SIZE = 300;
const ANONYMOUS_SENDER = { userId: null, displayName: null };

const deleteDocument = (batch, ref) => batch.delete(ref);
const anonymizeDocument = (batch, ref) => batch.update(ref, ANONYMOUS_SENDER);

// Each change takes the document out of its query, so the task resumes without a cursor.
const ERASURE_STEPS = [
  { collectionId: 'messages', field: 'userId', erase: anonymizeDocument },
  { collectionId: 'loveBatches', field: 'userId', erase: anonymizeDocument },
  { collectionId: 'members', field: 'userId', erase: deleteDocument },
  { collectionId: 'reminders', field: 'userId', erase: deleteDocument },
  { collectionId: 'blocks', field: 'userId', erase: deleteDocument },
  {
    collectionId: 'sessions',
    field: 'hostId',
    erase: (batch, ref) => batch.update(ref, { hostId: null, title: '' }),
  },
];

/** Erases one page of what sessions store about a deleted user, and continues in a new task. */
export async function eraseSessionData({ db, tasks }, { userId }) {
  let hasMorePages = false;
  for (const { collectionId, field, erase } of ERASURE_STEPS) {
    const query = db.collectionGroup(collectionId).where(field, '==', userId);
    const { docs } = await query.limit(ERASURE_PAGE_SIZE).get();
    const batch = db.batch();
    for (const { ref } of docs) erase(batch, ref);
    await batch.commit();
    hasMorePages ||= docs.length === ERASURE_PAGE_SIZE;
  }
  if (hasMorePages) await tasks.enqueue('eraseSessionData', { userId });
}
