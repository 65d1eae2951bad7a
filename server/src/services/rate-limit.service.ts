import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';
import type { Backend } from '../backend';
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
export async function spendTry(
  { db, settings }: Backend,
  limit: RateLimit,
  who: string,
): Promise<void> {
  const limiter = new RateLimiterMySQL({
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
  try {
    await limiter.consume(keyedHash(settings.AUTH_SECRET, who));
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    throw new Refusal(429, 'rate_limited', `${limit.refusal} ${tryAgainIn(outcome.msBeforeNext)}`);
  }
}

export async function forgetOldRateLimits({ db }: Backend): Promise<void> {
  // The limiter keeps the system's time, not our clock's.
  await db.run('DELETE FROM rate_limits WHERE expire < ?', [Date.now()]);
}
