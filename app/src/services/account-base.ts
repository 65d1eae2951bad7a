import type { QueryClient } from '@tanstack/react-query';
import { openAccountDatabase } from '@/database/account-database';
import type { AccountDatabase } from '@/database/account-database';
import type { Device } from '@/device/device';
import { createApiClient } from './api/api-client';
import type { ApiClient } from './api/api-client';
import { createQueryClient } from './api/query-client';
import { createTransport } from './api/transport';
import { createCredentials, signedTransport } from './auth/credentials';
import type { Credentials } from './auth/credentials';
import { createLifetime } from './lifetime';
import type { Lifetime } from './lifetime';
import { onChanceToConnect } from './sync/chance-to-connect';
import { createChangeFeed } from './sync/change-feed';
import type { ChangeFeed } from './sync/change-feed';
import { createOutbox } from './sync/outbox';
import type { Outbox } from './sync/outbox';
import { createSyncLoop } from './sync/sync-loop';
import type { SyncLoop } from './sync/sync-loop';

/** What every feature's service is built on. No part of it is shared between accounts. */
export interface AccountBase {
  id: string;
  device: Device;
  /** Ends at sign-out. */
  lifetime: Lifetime;
  database: AccountDatabase;
  credentials: Credentials;
  api: ApiClient;
  queryClient: QueryClient;
  outbox: Outbox;
  changes: ChangeFeed;
  sync: SyncLoop;
}

export function databaseNameOf(accountId: string): string {
  return `account-${accountId}.db`;
}

export function openAccountBase(device: Device, id: string): AccountBase {
  const lifetime = createLifetime();
  const database = openAccountDatabase(device.openDatabase(databaseNameOf(id)));
  const credentials = createCredentials(device.secrets, id);
  const transport = signedTransport(createTransport(device.network, lifetime), credentials);
  const api = createApiClient(device.apiUrl, transport);
  const queryClient = createQueryClient(database, lifetime);
  const outbox = createOutbox(device, database, transport);
  const changes = createChangeFeed(api, database);
  const sync = createSyncLoop(outbox, lifetime);

  sync.addPull(changes.pull);
  onChanceToConnect(device, lifetime, sync.syncNow);
  credentials.onRenewed(sync.syncNow);
  credentials.onRenewed(() => queryClient.invalidateQueries());

  return { id, device, lifetime, database, credentials, api, queryClient, outbox, changes, sync };
}
