import { findMissingIndexes } from './findMissingIndexes.js';

const NO_INDEXES = { indexes: [], fieldOverrides: [] };
const NEWEST_FIRST = [{ fieldPath: 'publishedAt', order: 'DESCENDING' }];

function createQuery(fields) {
  return {
    collectionId: 'posts',
    isGroup: false,
    equalityFields: [],
    arrayFields: [],
    sortFields: [],
    ...fields,
  };
}

test('equality filters alone need no index', () => {
  const query = createQuery({ equalityFields: ['authorId', 'status'] });

  expect(findMissingIndexes(query, NO_INDEXES)).toEqual([]);
});

test('a filter with a sort needs a composite index', () => {
  const query = createQuery({ equalityFields: ['authorId'], sortFields: NEWEST_FIRST });

  expect(findMissingIndexes(query, NO_INDEXES)).toMatchObject([
    { fields: [{ fieldPath: 'authorId' }, { fieldPath: 'publishedAt', order: 'DESCENDING' }] },
  ]);
});

test('a composite index serves its filters in any order', () => {
  const query = createQuery({ equalityFields: ['authorId', 'status'], sortFields: NEWEST_FIRST });
  const config = { ...NO_INDEXES, indexes: findMissingIndexes(query, NO_INDEXES) };

  expect(findMissingIndexes({ ...query, equalityFields: ['status', 'authorId'] }, config)).toEqual(
    [],
  );
});

test('a collection group query needs a field override', () => {
  const query = createQuery({ isGroup: true, equalityFields: ['authorId'] });

  expect(findMissingIndexes(query, NO_INDEXES)).toMatchObject([{ queryScope: 'COLLECTION_GROUP' }]);
});

test('an exempted field cannot be queried', () => {
  const fieldOverrides = [{ collectionGroup: 'posts', fieldPath: 'publishedAt', indexes: [] }];

  expect(
    findMissingIndexes(createQuery({ sortFields: NEWEST_FIRST }), { indexes: [], fieldOverrides }),
  ).toHaveLength(1);
});
