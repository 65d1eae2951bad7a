import { expect, test } from 'vitest';
import { openAccountDatabase } from '@/database/account-database';
import { MAX_CACHED_ANSWERS, queryCacheStorage } from '@/database/query-cache.table';
import { loadSqlite, MemoryDatabase } from '../../dev/stand-ins/sqlite';

async function fullCache() {
  const cache = queryCacheStorage(openAccountDatabase(new MemoryDatabase(await loadSqlite())));
  const keys = Array.from({ length: MAX_CACHED_ANSWERS }, (_, index) => `query ${index}`);
  for (const key of keys) cache.setItem(key, 'an answer');
  return { cache, droppedKeys: () => keys.filter((key) => cache.getItem(key) === null) };
}

test('a full cache drops its oldest answer for a new one', async () => {
  const { cache, droppedKeys } = await fullCache();

  cache.setItem('another query', 'an answer');

  expect(droppedKeys()).toEqual(['query 0']);
});

test('an answer that was fetched again counts as new', async () => {
  const { cache, droppedKeys } = await fullCache();
  cache.setItem('query 0', 'a fresh answer');

  cache.setItem('another query', 'an answer');

  expect(droppedKeys()).toEqual(['query 1']);
});
