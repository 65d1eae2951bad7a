import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';
import type { Backend } from '../backend';
import type { Sql } from '../lib/database';
import { keyedHash } from '../lib/hash';
import { Refusal, tryAgainIn } from '../lib/refusal';

export interface RateLimit {
  name: string;
  tries: number;
  perSeconds: number;
  /** What there were too many of, as a sentence. */
  refusal: string;
}

/** Counts one try by `who`, and refuses once they are past the limit. All instances share the count. */
export async function spendTry(backend: Backend, limit: RateLimit, who: string): Promise<void> {
  try {
    await limiterFor(backend, limit).consume(keyedHash(backend.settings.AUTH_SECRET, who));
  } catch (outcome) {
    throw outcome instanceof RateLimiterRes ? pastLimit(limit, outcome) : outcome;
  }
}

/** Refuses someone who has spent all of their tries, and counts nothing. */
export async function requireTriesLeft(
  backend: Backend,
  limit: RateLimit,
  who: string,
): Promise<void> {
  const count = await limiterFor(backend, limit).get(keyedHash(backend.settings.AUTH_SECRET, who));
  if (count?.remainingPoints === 0) throw pastLimit(limit, count);
}

/** Drops the counts of `who` under every limit. A key is a limit's name, a colon and their hash. */
export async function forgetTriesOf(sql: Sql, { settings }: Backend, who: string): Promise<void> {
  const hash = keyedHash(settings.AUTH_SECRET, who);
  await sql.run('DELETE FROM rate_limits WHERE `key` LIKE ?', [`%:${hash}`]);
}

export async function forgetOldRateLimits({ db }: Backend): Promise<void> {
  // The limiter keeps the system's time, not our clock's.
  await db.run('DELETE FROM rate_limits WHERE expire < ?', [Date.now()]);
}

function limiterFor({ db, settings }: Backend, limit: RateLimit): RateLimiterMySQL {
  return new RateLimiterMySQL({
    storeClient: db.pool.pool,
    storeType: 'pool',
    dbName: new URL(settings.DATABASE_URL).pathname.slice(1),
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.tries,
    duration: limit.perSeconds,
  });
}

function pastLimit({ refusal }: RateLimit, { msBeforeNext }: RateLimiterRes): Refusal {
  return new Refusal(429, 'rate_limited', `${refusal} ${tryAgainIn(msBeforeNext)}`);
}
