import type { Block } from '@wayfellow/server/schemas/block.schema';
import { parseResponse } from 'hono/client';
import { documentNamed } from '@/database/documents.table';
import type { Unsubscribe } from '@/device/device';
import { createListeners } from '@/lib/listeners';
import type { AccountBase } from './account-base';
import { inBackground } from './api/in-background';
import type { LiveSocket } from './socket/socket.service';

export type { Block };

export const BLOCKS = 'blocks';

/** The people whose messages I don't see. Changing them needs a connection. */
export interface Blocks {
  /** Latest first, as the server last had them. */
  list(): Block[];
  pull(): Promise<void>;
  block(userId: string): Promise<void>;
  unblock(userId: string): Promise<void>;
  /** Tells of each block and unblock made on this phone. */
  onChange(listener: () => void): Unsubscribe;
}

export function createBlocks({ api, database }: AccountBase, socket: LiveSocket): Blocks {
  const stored = documentNamed<Block[]>(database, BLOCKS);
  const changes = createListeners<[]>();

  const list = (): Block[] => stored.read() ?? [];
  const allBut = (id: string): Block[] => list().filter(({ userId }) => userId !== id);

  async function fetchAll(cursor?: string): Promise<Block[]> {
    const { items, next } = await parseResponse(api.blocks.$get({ query: { cursor } }));
    return next ? [...items, ...(await fetchAll(next))] : items;
  }

  async function pull(): Promise<void> {
    const versionBefore = database.versionOf([BLOCKS]);
    const blocks = await fetchAll();
    // A block made meanwhile is newer than this answer.
    if (database.versionOf([BLOCKS]) === versionBefore) stored.write(blocks);
  }

  socket.onReady(() => inBackground(pull()));

  return {
    list,
    pull,
    async block(id) {
      const block = await parseResponse(api.blocks[':id'].$put({ param: { id } }));
      stored.write([block, ...allBut(id)]);
      changes.emit();
    },
    async unblock(id) {
      await api.blocks[':id'].$delete({ param: { id } });
      stored.write(allBut(id));
      changes.emit();
    },
    onChange: changes.add,
  };
}
