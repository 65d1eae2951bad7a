import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MS, CODE_LOCK_MS, CODE_MAX_TRIES } from '@wayfellow/core';
import { subDays } from 'date-fns/subDays';
import type { Backend } from '../backend';
import type { Transaction } from '../lib/database';
import { keyedHash } from '../lib/hash';
import { Refusal, tryAgainIn } from '../lib/refusal';

interface StoredCode {
  codeHash: string;
  expiresAt: Date;
  wrongTries: number;
  lockedUntil: Date | null;
}

/** Replaces the contact's code. Their wrong tries and any lock carry over. */
export async function issueCode(backend: Backend, contact: string): Promise<string> {
  const { db, clock } = backend;
  const lock = await db.first<{ until: Date }>(
    'SELECT locked_until AS until FROM sign_in_codes WHERE contact = ? AND locked_until > ?',
    [contact, new Date(clock.now())],
  );
  if (lock) throw locked(lock.until.getTime() - clock.now());

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await db.run(
    `INSERT INTO sign_in_codes (contact, code_hash, expires_at) VALUES (?, ?, ?)
     ON DUPLICATE KEY UPDATE code_hash = VALUES(code_hash), expires_at = VALUES(expires_at)`,
    [contact, hashCode(backend, contact, code), new Date(clock.now() + CODE_LIFETIME_MS)],
  );
  return code;
}

/** Uses the code up, or refuses. */
export async function redeemCode(backend: Backend, contact: string, code: string): Promise<void> {
  const codeHash = hashCode(backend, contact, code);
  // Thrown only after the commit: a rollback would forget the wrong try.
  const refusal = await backend.db.transaction((tx) =>
    tryCode(tx, contact, codeHash, backend.clock.now()),
  );
  if (refusal) throw refusal;
}

export async function forgetOldCodes({ db, clock }: Backend): Promise<void> {
  await db.run('DELETE FROM sign_in_codes WHERE expires_at < ?', [subDays(clock.now(), 1)]);
}

async function tryCode(
  tx: Transaction,
  contact: string,
  codeHash: string,
  now: number,
): Promise<Refusal | null> {
  const stored = await tx.first<StoredCode>(
    `SELECT code_hash AS codeHash, expires_at AS expiresAt, wrong_tries AS wrongTries,
            locked_until AS lockedUntil
     FROM sign_in_codes WHERE contact = ? FOR UPDATE`,
    [contact],
  );
  const lockLeftMs = (stored?.lockedUntil?.getTime() ?? now) - now;
  if (lockLeftMs > 0) return locked(lockLeftMs);
  if (!stored || stored.expiresAt.getTime() <= now) {
    return new Refusal(400, 'code_expired', 'That code has expired. Ask for a new one.');
  }

  if (stored.codeHash === codeHash) {
    await tx.run('DELETE FROM sign_in_codes WHERE contact = ?', [contact]);
    return null;
  }
  if (stored.wrongTries + 1 < CODE_MAX_TRIES) {
    await tx.run('UPDATE sign_in_codes SET wrong_tries = wrong_tries + 1 WHERE contact = ?', [
      contact,
    ]);
    return new Refusal(400, 'code_wrong', "That code isn't right. Check it and try again.");
  }
  await tx.run('UPDATE sign_in_codes SET wrong_tries = 0, locked_until = ? WHERE contact = ?', [
    new Date(now + CODE_LOCK_MS),
    contact,
  ]);
  return locked(CODE_LOCK_MS);
}

function hashCode({ settings }: Backend, contact: string, code: string): string {
  return keyedHash(settings.AUTH_SECRET, `${contact} ${code}`);
}

function locked(waitMs: number): Refusal {
  return new Refusal(429, 'code_locked', `Too many wrong codes. ${tryAgainIn(waitMs)}`);
}
