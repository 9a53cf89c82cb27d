// Fails a screen test in which the app builds a query without an index in firestore.indexes.json.
import { checkQuery as mockCheckQuery } from './indexGuard.js';

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return {
    ...firestore,
    query(...args) {
      const query = firestore.query(...args);
      const { path, collectionGroup, filters, explicitOrderBy } = query._query;
      mockCheckQuery({
        collectionId: collectionGroup ?? path.lastSegment(),
        isGroup: collectionGroup !== null,
        filters: filters.map(({ field, op }) => ({
          fieldPath: field.canonicalString(),
          operator: op,
        })),
        orderBy: explicitOrderBy.map(({ field, dir }) => ({
          fieldPath: field.canonicalString(),
          order: dir === 'desc' ? 'DESCENDING' : 'ASCENDING',
        })),
      });
      return query;
    },
  };
});
