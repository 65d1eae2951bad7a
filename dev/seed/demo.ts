import type { Backend } from '@wayfellow/server/backend';
import type { Api } from '@wayfellow/server/routes/index.route';
import { issueToken } from '@wayfellow/server/services/token.service';
import { findOrCreateUser } from '@wayfellow/server/services/user.service';
import { hc } from 'hono/client';
import { devSettings } from '../settings';
import type { SimulatedClock } from '../stand-ins/clock';
import { contactOf, type PersonName } from './people';

interface DemoUser {
  id: string;
  token: string;
  /** A refused call rejects. */
  api: ReturnType<typeof hc<Api>>;
}

const fetchOrThrow: typeof fetch = async (url, init) => {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} refused the seed: ${await response.text()}`);
  return response;
};

/** What a seed works with. */
export class Demo {
  constructor(
    readonly backend: Backend,
    readonly clock: SimulatedClock,
  ) {}

  async signIn(name: PersonName): Promise<DemoUser> {
    const { id } = await findOrCreateUser(this.backend, 'email', contactOf(name));
    const token = await issueToken(this.backend, id);
    const headers = { Authorization: `Bearer ${token}` };
    return { id, token, api: hc<Api>(devSettings.apiUrl, { headers, fetch: fetchOrThrow }) };
  }

  /** Turns the server's clock back while `work` runs, for what the API only allows in the present. */
  async earlier<Result>(ms: number, work: () => Promise<Result>): Promise<Result> {
    this.clock.advance(-ms);
    try {
      return await work();
    } finally {
      this.clock.advance(ms);
    }
  }
}
