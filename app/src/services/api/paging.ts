interface CursorPaging {
  initialPageParam: string | undefined;
  getNextPageParam(page: { next: string | null }): string | null;
}

/** Spread into an infinite query over an `{ items, next }` list. Its `pageParam` is the cursor. */
export const BY_CURSOR: CursorPaging = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.next,
};
