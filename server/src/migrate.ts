import { fileURLToPath } from 'node:url';
import mysql, { type RowDataPacket } from 'mysql2/promise';
import Postgrator from 'postgrator';

// The same folder from src/ and from the bundle in dist/. A glob takes forward slashes only.
const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url)).replaceAll('\\', '/');

export async function migrate(databaseUrl: string): Promise<void> {
  const connection = await mysql.createConnection({ uri: databaseUrl, multipleStatements: true });
  try {
    // Instances that start together take turns. Closing the connection releases the lock.
    await connection.query('SELECT GET_LOCK(DATABASE(), 3600)');
    const postgrator = new Postgrator({
      driver: 'mysql',
      database: connection.config.database,
      migrationPattern: `${MIGRATIONS}/*.sql`,
      schemaTable: 'schema_versions',
      newline: 'LF',
      execQuery: async (sql) => {
        const [rows] = await connection.query<RowDataPacket[]>(sql);
        return { rows };
      },
    });
    await postgrator.migrate();
  } finally {
    await connection.end();
  }
}
