import { millisecondsInMinute } from 'date-fns/constants';
import { timingSafeEqual } from 'hono/utils/buffer';
import type { Backend } from '../backend';
import { keyedHash } from '../lib/hash';
import { Refusal } from '../lib/refusal';
import type { DownloadLink } from '../schemas/download.schema';
import type { User } from '../schemas/user.schema';
import { toUser, USER_COLUMNS, type UserRow } from './user.service';

const LINK_LIFETIME_MS = 5 * millisecondsInMinute;

/** Lets a browser, which has no token, fetch one path as this user for a few minutes. */
export function issueDownloadLink(backend: Backend, userId: string, path: string): DownloadLink {
  const expiresAt = backend.clock.now() + LINK_LIFETIME_MS;
  const expires = String(expiresAt);
  const signature = signatureOf(backend, path, userId, expires);
  const query = new URLSearchParams({ userId, expires, signature });
  return {
    url: `${backend.settings.PUBLIC_URL}${path}?${query}`,
    expiresAt: new Date(expiresAt).toISOString(),
  };
}

/** Whom a link was issued to. An expired link and an altered one get the same refusal. */
export async function holderOfLink(
  backend: Backend,
  path: string,
  { userId = '', expires = '', signature = '' }: Record<string, string>,
): Promise<User> {
  const isOurs = await timingSafeEqual(signature, signatureOf(backend, path, userId, expires));
  if (!isOurs || Number(expires) <= backend.clock.now()) throw deadLink();

  const row = await backend.db.first<UserRow>(`SELECT ${USER_COLUMNS} FROM users WHERE id = ?`, [
    userId,
  ]);
  if (!row) throw deadLink();
  return toUser(row);
}

function signatureOf({ settings }: Backend, path: string, userId: string, expires: string): string {
  return keyedHash(settings.AUTH_SECRET, JSON.stringify(['download', path, userId, expires]));
}

function deadLink(): Refusal {
  return new Refusal(403, 'dead_link', 'This link no longer works. Get a new one in the app.');
}
