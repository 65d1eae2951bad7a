import type { Network } from '@/device/network';
import type { Lifetime } from '../lifetime';
import { ApiError, failureKindOf } from './api-error';

export const BASE_TIMEOUT_MS = 10_000;
const SLOWEST_UPLOAD_BYTES_PER_MS = 20;
const OUR_SERVER_HEADER = 'Wayfellow-Api';

/** Like `fetch`, but it resolves only with a whole, successful JSON reply from our own server. */
export type Transport = (url: string, init: RequestInit) => Promise<Response>;

export function createTransport(network: Network, lifetime: Lifetime): Transport {
  return async (url, init) => {
    const { status, headers, text, json } = await exchange(network, lifetime, url, init);
    if (status >= 400) throw new ApiError(failureKindOf(status), { status, ...json.error });
    return new Response(text, { status, headers });
  };
}

export function withToken(init: RequestInit, token: string): RequestInit {
  const headers = new Headers(init.headers);
  headers.set('Authorization', `Bearer ${token}`);
  return { ...init, headers };
}

interface Reply {
  status: number;
  headers: Headers;
  text: string;
  /** As a refusal has it. */
  json: { error: { code: string; message: string } };
}

async function exchange(
  network: Network,
  lifetime: Lifetime,
  url: string,
  init: RequestInit,
): Promise<Reply> {
  if (lifetime.hasEnded()) throw new ApiError('unreachable');

  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), timeoutMsFor(init));
  const stopWatchingLifetime = lifetime.onEnd(() => request.abort());
  try {
    const response = await network.fetch(url, { ...init, signal: request.signal });
    const text = await response.text();
    if (request.signal.aborted) throw new Error('The reply came too late.');
    if (!response.headers.has(OUR_SERVER_HEADER)) throw new Error('Something else replied.');
    // Android resolves an interrupted body as if it were whole. Parsing it finds that out.
    return { status: response.status, headers: response.headers, text, json: JSON.parse(text) };
  } catch (cause) {
    throw new ApiError(request.signal.aborted ? 'timeout' : 'unreachable', undefined, cause);
  } finally {
    clearTimeout(timer);
    stopWatchingLifetime();
  }
}

function timeoutMsFor({ body }: RequestInit): number {
  const bytes = typeof body === 'string' ? body.length : 0;
  return BASE_TIMEOUT_MS + bytes / SLOWEST_UPLOAD_BYTES_PER_MS;
}
