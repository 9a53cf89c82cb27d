import { QueryPlaceholder } from './QueryPlaceholder';

/** Calls `children` with the query's data. A failed refresh keeps the data on screen. */
export function QueryView({ query, skeleton, children }) {
  if (query.data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return children(query.data);
}
