import { parseResponse } from 'hono/client';
import type { InferResponseType } from 'hono/client';
import type { AccountDatabase } from '@/database/account-database';
import { documentNamed } from '@/database/documents.table';
import type { Unsubscribe } from '@/device/device';
import { createListeners } from '@/lib/listeners';
import type { ApiClient } from '../api/api-client';

const PULLED_REVISION = 'pulled-revision';

type Change = InferResponseType<ApiClient['changes']['$get'], 200>['items'][number];

/** Brings what the mover did on other phones, and their whole history to a new one. */
export interface ChangeFeed {
  /** A listener stores the kinds that it knows, in the transaction that moves the cursor. */
  onChange(listener: (change: Change) => void): Unsubscribe;
  pull(): Promise<void>;
}

export function createChangeFeed(api: ApiClient, database: AccountDatabase): ChangeFeed {
  const listeners = createListeners<[Change]>();
  const pulledRevision = documentNamed<string>(database, PULLED_REVISION);

  async function pull(): Promise<void> {
    const cursor = pulledRevision.read() ?? undefined;
    const { items, next } = await parseResponse(api.changes.$get({ query: { cursor } }));
    // A page can be empty and still have a next.
    const reached = next ?? items.at(-1)?.revision;
    if (reached === undefined) return;

    database.write(PULLED_REVISION, () => {
      for (const change of items) listeners.emit(change);
      pulledRevision.write(String(reached));
    });
    if (next) await pull();
  }

  return { onChange: listeners.add, pull };
}
