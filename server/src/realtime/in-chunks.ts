import { setImmediate as nextTurn } from 'node:timers/promises';

const ITEMS_PER_TURN = 250;

/** One loop over thousands of sockets would hold up every request. */
export async function inChunks<Item>(items: Item[], visit: (item: Item) => void): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % ITEMS_PER_TURN === 0) await nextTurn();
    visit(item);
  }
}
