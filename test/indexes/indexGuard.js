import indexConfig from '../../firestore.indexes.json';
import { findMissingIndexes } from './findMissingIndexes.js';

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', '==', 'in'];
const ARRAY_OPERATORS = [
  'ARRAY_CONTAINS',
  'ARRAY_CONTAINS_ANY',
  'array-contains',
  'array-contains-any',
];

const missingIndexes = new Set();

/**
 * Notes the indexes that a query lacks.
 * @param {{ fieldPath: string, operator: string }[]} query.filters
 * @param {string[]} [query.summedFields] An aggregation reads these from the index too.
 */
export function checkQuery({ collectionId, isGroup, filters, orderBy, summedFields = [] }) {
  const isField = ({ fieldPath }) => fieldPath !== '__name__';
  const getFilteredFields = (isMatch) =>
    filters
      .filter((filter) => isField(filter) && isMatch(filter.operator))
      .map(({ fieldPath }) => fieldPath);

  const rangeFields = getFilteredFields(
    (operator) => ![...EQUALITY_OPERATORS, ...ARRAY_OPERATORS].includes(operator),
  );
  const implicitSortFields = [...new Set([...rangeFields, ...summedFields])]
    .filter((fieldPath) => !orderBy.some((field) => field.fieldPath === fieldPath))
    .map((fieldPath) => ({ fieldPath, order: 'ASCENDING' }));

  const query = {
    collectionId,
    isGroup,
    equalityFields: getFilteredFields((operator) => EQUALITY_OPERATORS.includes(operator)),
    arrayFields: getFilteredFields((operator) => ARRAY_OPERATORS.includes(operator)),
    sortFields: [...orderBy.filter(isField), ...implicitSortFields],
  };
  for (const index of findMissingIndexes(query, indexConfig))
    missingIndexes.add(JSON.stringify(index));
}

afterEach(() => {
  const indexes = [...missingIndexes];
  missingIndexes.clear();
  if (indexes.length > 0) throw new Error(`firestore.indexes.json lacks:\n${indexes.join('\n')}`);
});
