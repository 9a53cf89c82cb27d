/**
 * Areas react to each other through events. An event is a document written in the same commit as
 * the change it reports, so a crash cannot separate the two.
 */
export function createEventOutbox(collection, clock) {
  return {
    collection,
    /** @param writer A WriteBatch or a Transaction. */
    add(writer, name, payload) {
      writer.create(collection.doc(), { name, payload, createdAt: new Date(clock.now()) });
    },
  };
}
