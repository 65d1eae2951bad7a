import { deleteDatabaseSync, openDatabaseSync } from 'expo-sqlite';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database } from './database';

// Android shares one native connection for each file, and closes it when any handle is released.
const connections = new Map<string, SQLiteDatabase>();

function connect(name: string): SQLiteDatabase {
  const connection = openDatabaseSync(name);
  connection.execSync(`
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    PRAGMA busy_timeout = 2000;
  `);
  connections.set(name, connection);
  return connection;
}

export function openDatabase(name: string): Database {
  const connection = connections.get(name) ?? connect(name);
  return {
    exec: (sql) => connection.execSync(sql),
    run: (sql, params = []) => connection.runSync(sql, params),
    all: (sql, params = []) => connection.getAllSync(sql, params),
    first: (sql, params = []) => connection.getFirstSync(sql, params),
    transaction: (work) => connection.withTransactionSync(work),
  };
}

export function deleteDatabase(name: string): void {
  connections.get(name)?.closeSync();
  connections.delete(name);
  deleteDatabaseSync(name);
}
