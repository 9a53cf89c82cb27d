import { useInfiniteQuery } from '@tanstack/react-query';
import { queryClient } from '../stores/queryClient';
import { refreshQuery } from './refreshQuery';

/**
 * Loads `{ items, nextCursor }` pages for `PagedList`. `data` is the items of all pages, and
 * `firstPage` is the whole first response.
 * @param {(cursor: ?object) => Promise<object>} options.fetchPage
 */
export function usePagedQuery({ queryKey, fetchPage, isPersisted = false, ...options }) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchNonEmptyPage(fetchPage, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    meta: { isPersisted },
    ...options,
  });

  /** Reloads only the first page. */
  function refresh() {
    queryClient.setQueryData(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
    );
    return refreshQuery(query);
  }

  return { ...query, data: query.data?.items, firstPage: query.data?.firstPage, refresh };
}

/** The server filters a page after reading it, so a page can be empty while more remain. */
async function fetchNonEmptyPage(fetchPage, cursor) {
  let page = await fetchPage(cursor);
  while (page.items.length === 0 && page.nextCursor) {
    page = { ...page, ...(await fetchPage(page.nextCursor)) };
  }
  return page;
}

function mergePages({ pages }) {
  const itemsById = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  return { items: [...itemsById.values()], firstPage: pages[0] };
}
