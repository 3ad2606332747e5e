import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

const PAGE_SIZE = 30;

const flattenPages = (data) => data.pages.flat();

/**
 * Loads a list page by page; `data` is the flat list. `loadPage` receives `{after, limit}`, where
 * `after` is the last item of the previous page, or null.
 */
export function usePagedQuery(queryKey, loadPage) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage({ after: pageParam, limit: PAGE_SIZE }),
    initialPageParam: null,
    getNextPageParam: (page) => (page.length === PAGE_SIZE ? page.at(-1) : undefined),
    placeholderData: keepPreviousData,
    select: flattenPages,
    gcTime: 0,
  });
}
