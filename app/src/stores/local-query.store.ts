import { useMemo, useSyncExternalStore } from 'react';
import type { Topic } from '@/database/account-database';
import { cacheUntilChanged, createPagedQuery } from '@/database/live-query';
import type { PageReader } from '@/database/live-query';
import { useAccount } from './account.store';

/**
 * Reads from SQLite, and again whenever one of the topics changes. Keep `topics` in a constant and
 * `read` in `useCallback`: a new one of either is a new query.
 */
export function useLocalQuery<Value>(topics: readonly Topic[], read: () => Value): Value {
  const { database } = useAccount();
  const cached = useMemo(() => cacheUntilChanged(database, topics, read), [database, topics, read]);
  return useSyncExternalStore(database.watch, cached);
}

/** The same, for a list that is read a page at a time. */
export function useLocalPages<Row>(
  topics: readonly Topic[],
  readPage: PageReader<Row>,
): { rows: Row[]; loadMore: () => void } {
  const { database } = useAccount();
  const query = useMemo(
    () => createPagedQuery(database, topics, readPage),
    [database, topics, readPage],
  );
  return { rows: useSyncExternalStore(query.watch, query.rows), loadMore: query.loadMore };
}
