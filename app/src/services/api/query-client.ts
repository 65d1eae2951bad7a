import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import type { AccountDatabase } from '@/database/account-database';
import { queryCacheStorage } from '@/database/query-cache.table';
import type { Device } from '@/device/device';
import type { Lifetime } from '../lifetime';
import { isApiFailure } from './api-error';

/** Each query's last answer is a row in the account's SQLite file, so it also opens offline. */
export function createQueryClient(database: AccountDatabase, lifetime: Lifetime): QueryClient {
  const { persisterFn } = createQueryPersister({
    storage: queryCacheStorage(database),
    maxAge: Infinity,
    deserialize: (saved) => JSON.parse(saved, reviveCursors),
  });
  const queryClient = new QueryClient({
    defaultOptions: {
      // The phone's online state is only a hint, so always try: an error says more than a spinner.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => failures === 0 && isApiFailure(error, 'server'),
        persister: persisterFn,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  lifetime.onEnd(() => queryClient.clear());
  return queryClient;
}

/** A first page has no cursor. JSON saves that as null, which a refetch would send as "null". */
function reviveCursors(key: string, value: unknown): unknown {
  if (key !== 'pageParams' || !Array.isArray(value)) return value;
  return value.map((cursor: unknown) => cursor ?? undefined);
}

/** Makes the queries on screen refetch when the app comes to the front or back online. */
export function refetchWithDevice({ lifecycle, network }: Device, lifetime: Lifetime): void {
  focusManager.setFocused(lifecycle.isForeground());
  onlineManager.setOnline(network.isOnline());
  lifetime.onEnd(lifecycle.onChange((isForeground) => focusManager.setFocused(isForeground)));
  lifetime.onEnd(network.onChange((isOnline) => onlineManager.setOnline(isOnline)));
}
