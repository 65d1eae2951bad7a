import type { AccountDatabase } from './account-database';

/** One small JSON value, for state that needs no table of its own. Its name is its topic. */
export interface StoredDocument<Value> {
  read(): Value | null;
  write(value: Value): void;
  remove(): void;
}

export function documentNamed<Value>(
  database: AccountDatabase,
  name: string,
): StoredDocument<Value> {
  return {
    read() {
      const row = database.first<{ json: string }>('SELECT json FROM documents WHERE name = ?', [
        name,
      ]);
      return row && JSON.parse(row.json);
    },
    write(value) {
      database.write(name, () => {
        database.run('REPLACE INTO documents (name, json) VALUES (?, ?)', [
          name,
          JSON.stringify(value),
        ]);
      });
    },
    remove() {
      database.write(name, () => database.run('DELETE FROM documents WHERE name = ?', [name]));
    },
  };
}
