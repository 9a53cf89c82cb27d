import { MAX_CACHE_LENGTH, serializeCache } from '../cacheSerialization';

const createQuery = (queryHash, data, dataUpdatedAt = 0) => ({
  queryHash,
  state: { data, dataUpdatedAt },
});

function restoreQueries(queries, isInUse = () => false) {
  return JSON.parse(serializeCache({ clientState: { queries } }, isInUse)).clientState.queries;
}

test('a media link keeps its key and loses its signed URL', () => {
  const avatar = { key: 'avatars/maya/1.jpg', url: 'https://signed', expiresAt: 1 };

  const [query] = restoreQueries([createQuery('profile', { avatar })]);

  expect(query.state.data).toEqual({ avatar: { key: 'avatars/maya/1.jpg' } });
});

test('a list keeps only its first page', () => {
  const [query] = restoreQueries([createQuery('feed', { pages: [1, 2], pageParams: [null, 'a'] })]);

  expect(query.state.data).toEqual({ pages: [1], pageParams: [null] });
});

test('a full cache keeps the queries in use, then the newest', () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
  const queries = ['inUse', 'older', 'newer'].map((hash, index) => createQuery(hash, data, index));

  const restoredQueries = restoreQueries(queries, ({ queryHash }) => queryHash === 'inUse');

  expect(restoredQueries.map(({ queryHash }) => queryHash)).toEqual(['inUse', 'newer']);
});
