import type { Database as Connection, SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Database, SqlValue } from '@/device/database';

export function loadSqlite(): Promise<SqlJsStatic> {
  return initSqlJs();
}

/** Real SQLite, compiled to WebAssembly and held in memory. */
export class MemoryDatabase implements Database {
  private readonly connection: Connection;

  constructor(sqlite: SqlJsStatic, file?: Uint8Array) {
    // sql.js writes into the array that it is given.
    this.connection = new sqlite.Database(file?.slice());
    this.enforceForeignKeys();
  }

  exec(sql: string): void {
    this.connection.exec(sql);
  }

  run(sql: string, params: SqlValue[] = []): void {
    this.connection.run(sql, params);
  }

  all<Row>(sql: string, params: SqlValue[] = []): Row[] {
    return this.read<Row>(sql, params, Infinity);
  }

  first<Row>(sql: string, params: SqlValue[] = []): Row | null {
    return this.read<Row>(sql, params, 1)[0] ?? null;
  }

  transaction(work: () => void): void {
    this.exec('BEGIN');
    try {
      work();
      this.exec('COMMIT');
    } catch (error) {
      this.exec('ROLLBACK');
      throw error;
    }
  }

  toFile(): Uint8Array {
    const file = this.connection.export();
    // Exporting reopens the connection, which forgets its pragmas.
    this.enforceForeignKeys();
    return file;
  }

  private enforceForeignKeys(): void {
    this.exec('PRAGMA foreign_keys = ON');
  }

  private read<Row>(sql: string, params: SqlValue[], limit: number): Row[] {
    const statement = this.connection.prepare(sql, params);
    try {
      const rows: Row[] = [];
      // As with expo-sqlite, the caller vouches for the shape of its query's rows.
      while (rows.length < limit && statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }
}
