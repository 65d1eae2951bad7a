import mysql, {
  type Pool,
  type PoolConnection,
  type ResultSetHeader,
  type RowDataPacket,
} from 'mysql2/promise';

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
  return { ...sqlOn(pool), pool, transaction: (work) => inTransaction(pool, work) };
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
