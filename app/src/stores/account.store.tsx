import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useMemo, useSyncExternalStore } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useStore } from 'zustand';
import { cacheUntilChanged } from '@/database/live-query';
import { OUTBOX } from '@/database/outbox.table';
import type { Account } from '@/services/account';
import type { User } from '@/services/profile.service';

const AccountContext = createContext<Account | null>(null);

export function AccountProvider({
  account,
  children,
}: PropsWithChildren<{ account: Account }>): ReactElement {
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount is for the screens behind sign-in.');
  return account;
}

export function useUser(): User {
  return useStore(useAccount().profile.store);
}

/** How many sessions, routes and other records the server doesn't have yet. */
export function useUnsyncedCount(): number {
  const { database, outbox } = useAccount();
  const count = useMemo(
    () => cacheUntilChanged(database, [OUTBOX], outbox.unsyncedCount),
    [database, outbox],
  );
  return useSyncExternalStore(database.watch, count);
}
