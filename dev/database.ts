import { randomBytes } from 'node:crypto';
import mysql from 'mysql2/promise';

const SERVER_URL = process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306';
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

/** Creates a database on DATABASE_URL's server unless it is there, and resolves to its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await runOnServer('CREATE DATABASE IF NOT EXISTS ??', name);
  return addressOf(name);
}

export async function createScratchDatabase(): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `wayfellow_scratch_${randomBytes(6).toString('hex')}`;
  return { url: await ensureDatabase(name), drop: () => runOnServer('DROP DATABASE ??', name) };
}

function addressOf(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  // Without TLS, MySQL 8 takes a password only under its own key. Over loopback, that is safe to fetch.
  if (LOOPBACK_HOSTS.includes(url.hostname))
    url.searchParams.set('allowPublicKeyRetrieval', 'true');
  return url.href;
}

async function runOnServer(sql: string, name: string): Promise<void> {
  const connection = await mysql
    .createConnection(addressOf(''))
    .catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `Can't reach MySQL at ${new URL(SERVER_URL).host} (${error.code}): start it, or set DATABASE_URL=mysql://user:password@host:port`,
      );
    });
  try {
    await connection.query(sql, [name]);
  } finally {
    await connection.end();
  }
}
