import { Firestore, Query, Transaction } from 'firebase-admin/firestore';

const INDEX_ENTRIES_PER_READ = 1000;

/**
 * Runs `operation` and counts the reads that Firestore would bill for it: one per document asked
 * for or returned, at least one per query, and one per 1,000 entries that an aggregation covers.
 * It counts every read in this process, so nothing else may run meanwhile.
 */
export async function countBilledReads(db, operation) {
  // firebase-admin does not export this class.
  const AggregateQuery = db.collection('users').count().constructor;
  let readCount = 0;
  const aggregatedQueries = [];
  const countSnapshot = (snapshot) => {
    if (snapshot.query instanceof AggregateQuery) aggregatedQueries.push(snapshot.query.query);
    else readCount += Math.max(snapshot.size ?? 1, 1);
  };
  const countSnapshots = (snapshots) => {
    readCount += snapshots.length;
  };

  // DocumentReference.get is not listed, because it calls Firestore.getAll.
  const restoreSteps = [
    observeResults(Firestore.prototype, 'getAll', countSnapshots),
    observeResults(Transaction.prototype, 'getAll', countSnapshots),
    observeResults(Transaction.prototype, 'get', countSnapshot),
    observeResults(Query.prototype, 'get', countSnapshot),
    observeResults(AggregateQuery.prototype, 'get', countSnapshot),
  ];
  const result = await operation().finally(() => restoreSteps.forEach((restore) => restore()));

  for (const query of aggregatedQueries) {
    const { count } = (await query.count().get()).data();
    readCount += Math.max(Math.ceil(count / INDEX_ENTRIES_PER_READ), 1);
  }
  return { result, readCount };
}

function observeResults(prototype, methodName, onResult) {
  const originalMethod = prototype[methodName];
  prototype[methodName] = async function observedMethod(...args) {
    const result = await originalMethod.apply(this, args);
    onResult(result);
    return result;
  };
  return () => {
    prototype[methodName] = originalMethod;
  };
}
