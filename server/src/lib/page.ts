export const PAGE_SIZE = 50;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

/** Takes up to one row more than a page: that row only shows that another page follows. */
export function toPage<Item>(
  rows: Item[],
  cursorAfter: (last: Item) => string,
  size = PAGE_SIZE,
): Page<Item> {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  return { items, next: last && rows.length > size ? cursorAfter(last) : null };
}

/** A place in a list that is ordered by an instant, and then by id. */
export interface InstantCursor {
  at: Date;
  id: string;
}

/** Where a list's first page starts: oldest first, and newest first. */
export const FROM_OLDEST: InstantCursor = { at: new Date(0), id: '' };
export const FROM_NEWEST: InstantCursor = { at: new Date('9999-01-01'), id: '' };

export function instantCursor(instant: string, id: string): string {
  return `${Date.parse(instant)}_${id}`;
}
