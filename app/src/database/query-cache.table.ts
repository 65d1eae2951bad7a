import type { KeyValueStore } from '@/device/storage';
import type { AccountDatabase } from './account-database';

export function queryCacheStorage(database: AccountDatabase): KeyValueStore {
  return {
    getItem(key) {
      const sql = 'SELECT value FROM query_cache WHERE key = ?';
      return database.first<{ value: string }>(sql, [key])?.value ?? null;
    },
    setItem(key, value) {
      database.run('REPLACE INTO query_cache (key, value) VALUES (?, ?)', [key, value]);
    },
    removeItem(key) {
      database.run('DELETE FROM query_cache WHERE key = ?', [key]);
    },
  };
}
