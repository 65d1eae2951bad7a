import type { KeyValueStore } from '@/device/storage';
import type { AccountDatabase } from './account-database';

export const MAX_CACHED_ANSWERS = 500;

/** An answer is read only when its query is first used. A full cache drops its oldest answer. */
export function queryCacheStorage(database: AccountDatabase): KeyValueStore {
  return {
    getItem(key) {
      const sql = 'SELECT value FROM query_cache WHERE key = ?';
      return database.first<{ value: string }>(sql, [key])?.value ?? null;
    },
    setItem(key, value) {
      database.run('REPLACE INTO query_cache (key, value) VALUES (?, ?)', [key, value]);
      // REPLACE gives its row the highest rowid.
      database.run(
        `DELETE FROM query_cache
         WHERE rowid = (SELECT MIN(rowid) FROM query_cache)
           AND (SELECT COUNT(*) FROM query_cache) > ?`,
        [MAX_CACHED_ANSWERS],
      );
    },
    removeItem(key) {
      database.run('DELETE FROM query_cache WHERE key = ?', [key]);
    },
  };
}
