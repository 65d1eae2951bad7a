import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import type { Settings } from '../config/settings.config';

/**
 * Each proxy appends the address that it heard from to X-Forwarded-For. So we count back over our
 * own proxies; whatever stands further left is the caller's own word.
 */
export function clientAddress(c: Context, { TRUSTED_PROXIES }: Settings): string {
  const peer = getConnInfo(c).remote.address ?? 'unknown';
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  return [...forwarded, peer].at(-1 - TRUSTED_PROXIES)?.trim() ?? peer;
}
