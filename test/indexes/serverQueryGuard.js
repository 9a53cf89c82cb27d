// Fails a server test that runs a query without an index in firestore.indexes.json.
import { Firestore, Query } from 'firebase-admin/firestore';
import { checkQuery } from './indexGuard.js';

function flattenFilters(filter) {
  if (!filter) return [];
  if (filter.compositeFilter) return filter.compositeFilter.filters.flatMap(flattenFilters);
  const { field, op } = filter.fieldFilter ?? filter.unaryFilter;
  return [{ fieldPath: field.fieldPath, operator: op }];
}

function checkRequest({ structuredQuery, structuredAggregationQuery }) {
  const {
    from,
    where,
    orderBy = [],
  } = structuredQuery ?? structuredAggregationQuery.structuredQuery;
  checkQuery({
    collectionId: from[0].collectionId,
    isGroup: Boolean(from[0].allDescendants),
    filters: flattenFilters(where),
    orderBy: orderBy.map(({ field, direction }) => ({
      fieldPath: field.fieldPath,
      order: direction,
    })),
    summedFields: structuredAggregationQuery?.aggregations.flatMap(
      ({ sum }) => sum?.field.fieldPath ?? [],
    ),
  });
}

// firebase-admin does not export this class.
const AggregateQuery = new Firestore().collection('any').count().constructor;

// Every way of running a query, in a transaction or not, serializes it with `toProto`.
for (const { prototype } of [Query, AggregateQuery]) {
  const { toProto } = prototype;
  prototype.toProto = function serializeAndCheck(...args) {
    const request = toProto.apply(this, args);
    checkRequest(request);
    return request;
  };
}
