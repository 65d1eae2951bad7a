import mysql, {
  type Pool,
  type PoolConnection,
  type ResultSetHeader,
  type RowDataPacket,
} from 'mysql2/promise';

const TRIES_AT_A_TRANSACTION = 3;

/** An array fills `IN (?)`, and an array of arrays fills `VALUES ?`. */
export type SqlValue = string | number | boolean | Date | null | SqlValue[];

export interface Sql {
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  first<Row>(sql: string, params?: SqlValue[]): Promise<Row | undefined>;
  /** Resolves to the number of rows that changed. */
  run(sql: string, params?: SqlValue[]): Promise<number>;
}

export interface Transaction extends Sql {
  /** Holds back what must not be told until it is true, such as a socket event. */
  afterCommit(action: () => void): void;
}

export interface Database extends Sql {
  pool: Pool;
  /** After a deadlock the work runs again, so whatever isn't SQL belongs in `afterCommit`. */
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
}

export function connectDatabase(url: string): Database {
  const pool = mysql.createPool({
    uri: url,
    timezone: 'Z',
    dateStrings: ['DATE'],
    decimalNumbers: true,
    // Without this, an update that changes nothing reports its rows as changed.
    flags: ['-FOUND_ROWS'],
  });
  // Row locks order our writes. The default level's gap locks would only add deadlocks.
  pool.pool.on('connection', (connection) => {
    connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', (error) => {
      if (error) connection.destroy();
    });
  });
  return {
    ...sqlOn(pool),
    pool,
    transaction: (work) => retryingDeadlocks(() => inTransaction(pool, work)),
  };
}

function sqlOn(connection: Pool | PoolConnection): Sql {
  async function all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    const [rows] = await connection.query<(Row & RowDataPacket)[]>(sql, params);
    return rows;
  }
  async function first<Row>(sql: string, params?: SqlValue[]): Promise<Row | undefined> {
    const [row] = await all<Row>(sql, params);
    return row;
  }
  async function run(sql: string, params?: SqlValue[]): Promise<number> {
    const [result] = await connection.query<ResultSetHeader>(sql, params);
    return result.affectedRows;
  }
  return { all, first, run };
}

/** We lock in one order, but a deletion's cascade locks in its own, and MySQL then undoes one side. */
async function retryingDeadlocks<Result>(attempt: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; tries < TRIES_AT_A_TRANSACTION; tries += 1) {
    try {
      return await attempt();
    } catch (error) {
      if (!isDeadlock(error)) throw error;
    }
  }
  return attempt();
}

function isDeadlock(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ER_LOCK_DEADLOCK';
}

async function inTransaction<Result>(
  pool: Pool,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.getConnection();
  const actions: (() => void)[] = [];
  try {
    await connection.beginTransaction();
    const result = await work({
      ...sqlOn(connection),
      afterCommit: (action) => actions.push(action),
    });
    await connection.commit();
    for (const action of actions) action();
    return result;
  } catch (error) {
    await connection.rollback();
    throw error;
  } finally {
    connection.release();
  }
}
