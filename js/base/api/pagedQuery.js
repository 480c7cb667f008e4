/** The `useInfiniteQuery` options for a list of `{items, nextCursor}` pages. `fetchPage` takes `{cursor, signal}`. */
export function createPagedQueryOptions(fetchPage) {
  return {
    queryFn: ({pageParam, signal}) => fetchPage({cursor: pageParam ?? undefined, signal}),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function listPageItems(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
