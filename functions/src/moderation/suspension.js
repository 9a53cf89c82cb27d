/** @param writer A WriteBatch or a Transaction. */
export function addSuspension({ db, clock, events }, writer, userId) {
  writer.update(db.doc(`privateUserData/${userId}`), { suspendedAt: new Date(clock.now()) });
  events.add(writer, 'userSuspended', { userId });
}
