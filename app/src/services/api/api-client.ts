import type { Api } from '@wayfellow/server/routes/index.route';
import { hc } from 'hono/client';
import type { Transport } from './transport';

/** Read a reply with Hono's `parseResponse(api.me.$get())`. A failure rejects with an ApiError. */
export type ApiClient = ReturnType<typeof hc<Api>>;

export function createApiClient(apiUrl: string, transport: Transport): ApiClient {
  return hc<Api>(apiUrl, {
    fetch: (url: RequestInfo | URL, init: RequestInit = {}) => transport(String(url), init),
  });
}
