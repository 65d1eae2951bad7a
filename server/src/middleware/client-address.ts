import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import { expandIPv6 } from 'hono/utils/ipaddr';
import type { Settings } from '../config/settings.config';

/**
 * Each proxy appends the address that it heard from to X-Forwarded-For. So we count back over our
 * own proxies; whatever stands further left is the caller's own word.
 */
export function clientAddress(c: Context, { TRUSTED_PROXIES }: Settings): string {
  const peer = getConnInfo(c).remote.address ?? 'unknown';
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  return subscriberOf([...forwarded, peer].at(-1 - TRUSTED_PROXIES)?.trim() ?? peer);
}

/** An IPv6 caller picks the second half of their address, so only the first tells them apart. */
function subscriberOf(address: string): string {
  // A socket that takes both kinds reports an IPv4 caller as ::ffff:192.0.2.1.
  const unwrapped = address.replace(/^::ffff:/i, '');
  return isIPv6(unwrapped) ? expandIPv6(unwrapped).split(':', 4).join(':') : unwrapped;
}
