import { randomBytes } from 'node:crypto';
import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { sha256 } from '../lib/hash';
import type { User } from '../schemas/user.schema';
import { toUser, USER_COLUMNS, type UserRow } from './user.service';

export async function issueToken({ db, clock }: Backend, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.run('INSERT INTO tokens (token_hash, user_id, created_at) VALUES (?, ?, ?)', [
    sha256(token),
    userId,
    new Date(clock.now()),
  ]);
  return token;
}

export async function findUserByToken(sql: Sql, token: string): Promise<User | undefined> {
  const row = await sql.first<UserRow>(
    `SELECT ${USER_COLUMNS} FROM tokens JOIN users ON users.id = tokens.user_id
     WHERE tokens.token_hash = ?`,
    [sha256(token)],
  );
  return row && toUser(row);
}

export async function revokeToken({ db, realtime }: Backend, token: string): Promise<void> {
  const tokenHash = sha256(token);
  await db.run('DELETE FROM tokens WHERE token_hash = ?', [tokenHash]);
  realtime.disconnect(`token:${tokenHash}`);
}
