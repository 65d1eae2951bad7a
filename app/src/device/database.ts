export type SqlValue = string | number | null;

/** One SQLite connection. Calls are synchronous, so nothing else can slip into a transaction. */
export interface Database {
  /** Runs several statements, without parameters. */
  exec(sql: string): void;
  run(sql: string, params?: SqlValue[]): void;
  all<Row>(sql: string, params?: SqlValue[]): Row[];
  first<Row>(sql: string, params?: SqlValue[]): Row | null;
  /** Transactions don't nest. */
  transaction(work: () => void): void;
}
