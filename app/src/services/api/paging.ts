import type { InfiniteData, QueryClient, QueryFilters } from '@tanstack/react-query';
import type { Page } from '@wayfellow/server/lib/page';

interface CursorPaging {
  initialPageParam: string | undefined;
  getNextPageParam(page: { next: string | null }): string | null;
}

/** Spread into an infinite query over an `{ items, next }` list. Its `pageParam` is the cursor. */
export const BY_CURSOR: CursorPaging = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.next,
};

/** An item's row in any of the loaded lists that match the filters. */
export function findListed<Item extends { id: string }>(
  queryClient: QueryClient,
  lists: QueryFilters,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>(lists)
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(({ items }) => items)
    .find((item) => item.id === id);
}
