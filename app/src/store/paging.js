/** The paging of every {items, nextCursor} list, for build.infiniteQuery. */
export const paged = toRequest => ({
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor ?? undefined,
  },
  query: ({queryArg, pageParam}) => {
    const described = toRequest(queryArg);
    const request =
      typeof described === 'string' ? {url: described} : described;
    return {
      ...request,
      params: {...request.params, cursor: pageParam || undefined},
    };
  },
});

/** The items of all loaded pages. One that moved between two pages is listed once. */
export function itemsOf(data) {
  const items = data?.pages.flatMap(page => page.items) ?? [];
  return [...new Map(items.map(item => [item.id ?? item, item])).values()];
}
