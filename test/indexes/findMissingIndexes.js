/**
 * Returns the indexes that production Firestore needs for a query and that `config`, the content of
 * firestore.indexes.json, lacks. The emulator runs every query without them.
 * @param {{ collectionId: string, isGroup: boolean, equalityFields: string[], arrayFields: string[],
 *   sortFields: { fieldPath: string, order: string }[] }} query `sortFields` includes range filters.
 */
export function findMissingIndexes(query, config) {
  const queryScope = query.isGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  const filterFields = [
    ...query.equalityFields.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
    ...query.arrayFields.map((fieldPath) => ({ fieldPath, arrayConfig: 'CONTAINS' })),
  ];
  const fields = [...filterFields, ...query.sortFields];
  const createIndex = (indexFields) => ({
    collectionGroup: query.collectionId,
    queryScope,
    fields: indexFields,
  });

  // Firestore merges single-field indexes for equality filters, but not for a sort on top of them.
  if (query.sortFields.length === 0 || fields.length === 1) {
    return fields
      .map((field) => createIndex([field]))
      .filter((index) => !hasSingleFieldIndex(config, index));
  }
  const index = createIndex(fields);
  const getKey = (candidate) => getIndexKey(candidate, filterFields.length);
  return config.indexes.some((candidate) => getKey(candidate) === getKey(index)) ? [] : [index];
}

const getFieldMode = (field) => field.order ?? field.arrayConfig;

function hasSingleFieldIndex({ fieldOverrides }, { collectionGroup, queryScope, fields: [field] }) {
  const override = fieldOverrides.find(
    (candidate) =>
      candidate.collectionGroup === collectionGroup && candidate.fieldPath === field.fieldPath,
  );
  if (!override) return queryScope === 'COLLECTION';
  return override.indexes.some(
    (index) => index.queryScope === queryScope && getFieldMode(index) === getFieldMode(field),
  );
}

/** The first `filterCount` fields of an index may stand in any order. */
function getIndexKey({ collectionGroup, queryScope, fields }, filterCount) {
  const names = fields.map((field) => `${field.fieldPath} ${getFieldMode(field)}`);
  return [
    collectionGroup,
    queryScope,
    ...names.slice(0, filterCount).sort(),
    ...names.slice(filterCount),
  ].join();
}
