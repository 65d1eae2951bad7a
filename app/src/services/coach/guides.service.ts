import type { Guide } from '@wayfellow/core';
import { parseResponse } from 'hono/client';
import { documentNamed } from '@/database/documents.table';
import { cacheUntilChanged } from '@/database/live-query';
import type { AccountBase } from '../account-base';
import { inBackground } from '../api/in-background';
import { onChanceToConnect } from '../sync/chance-to-connect';

export const GUIDES = 'guides';

const FETCH_AHEAD_EVERY_MS = 60 * 60 * 1000;

/** Every guide, kept in SQLite so that the recorder can read one with no screen and no network. */
export interface Guides {
  /** Null until they have been fetched once. */
  all(): Guide[] | null;
  find(id: string): Guide | null;
  refresh(): Promise<void>;
}

export function createGuides({ api, database, device, lifetime }: AccountBase): Guides {
  const stored = documentNamed<{ items: Guide[] }>(database, GUIDES);
  const all = cacheUntilChanged(database, [GUIDES], () => stored.read()?.items ?? null);
  const find = (id: string): Guide | null => all()?.find((guide) => guide.id === id) ?? null;
  let fetchedAt = -Infinity;

  async function refresh(): Promise<void> {
    stored.write(await parseResponse(api.guides.$get()));
    fetchedAt = device.clock.now();
  }

  onChanceToConnect(device, lifetime, () => {
    if (device.clock.now() - fetchedAt > FETCH_AHEAD_EVERY_MS) inBackground(refresh());
  });

  return { all, find, refresh };
}
