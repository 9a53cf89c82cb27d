import { deleteMatches, drainQuery } from '../core/drainQuery.js';

/** Anonymises what a deleted user sent or hosted, and deletes their memberships. */
export async function eraseSessionData({ db }, { userId }) {
  const filterByUser = (name) => db.collectionGroup(name).where('userId', '==', userId);
  for (const name of ['messages', 'loveBatches']) {
    await drainQuery(filterByUser(name), (batch, { ref }) =>
      batch.update(ref, { userId: null, displayName: null }),
    );
  }
  for (const name of ['members', 'reminders', 'blocks']) await deleteMatches(filterByUser(name));
  await drainQuery(db.collection('sessions').where('hostId', '==', userId), (batch, { ref }) =>
    batch.update(ref, { hostId: null, title: '', hiddenWordDigests: [] }),
  );
}
