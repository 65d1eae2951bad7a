import type { Unsubscribe } from '@/device/device';
import { createListeners } from '@/lib/listeners';
import type { AccountDatabase, Topic } from './account-database';

const PAGE_SIZE = 30;

/** Gives a reader that answers from memory until one of the topics changes. */
export function cacheUntilChanged<Value>(
  database: AccountDatabase,
  topics: readonly Topic[],
  read: () => Value,
): () => Value {
  let cached: { version: number; value: Value } | undefined;
  return () => {
    const version = database.versionOf(topics);
    if (cached?.version !== version) cached = { version, value: read() };
    return cached.value;
  };
}

export type PageReader<Row> = (limit: number, after?: Row) => Row[];

interface PagedQuery<Row> {
  rows(): Row[];
  loadMore(): void;
  watch(listener: () => void): Unsubscribe;
}

/** A list that grows a page at a time. A change to the topics re-reads only what was loaded. */
export function createPagedQuery<Row>(
  database: AccountDatabase,
  topics: readonly Topic[],
  readPage: PageReader<Row>,
): PagedQuery<Row> {
  const growth = createListeners<[]>();
  let limit = PAGE_SIZE;
  const loaded = cacheUntilChanged(database, topics, () => ({ rows: readPage(limit) }));

  return {
    rows: () => loaded().rows,
    loadMore() {
      const list = loaded();
      if (list.rows.length < limit) return;
      list.rows = [...list.rows, ...readPage(PAGE_SIZE, list.rows.at(-1))];
      limit += PAGE_SIZE;
      growth.emit();
    },
    watch(listener) {
      const subscriptions = [database.watch(listener), growth.add(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
