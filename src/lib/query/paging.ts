import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** Keeps only the first page of the paged lists under queryKey, because a refetch loads every kept page. */
export function dropLaterPages(queryClient: QueryClient, queryKey?: QueryKey): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
    if (pages && pageParams && pages.length > 1) {
      // setQueryData would also mark the list as up to date.
      query.setState({ data: { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } });
    }
  }
}
