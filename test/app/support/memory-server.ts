import { Hono } from 'hono';

const FIGURES = {
  distanceM: 300,
  movingSeconds: 90,
  elevGainM: 0,
  calories: 17,
  unrankedReason: null,
  bestEfforts: {},
  thumbnail: [],
};

const HEADERS = { 'Wayfellow-Api': '1' };

const untilAborted = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

/** Ways for a write to go wrong. `answer` lets the server act on the request. */
export const faults = {
  unreachable: () => Promise.reject(new TypeError('Network request failed')),
  slow: (request) => untilAborted(request),
  hotelPage: async () => new Response('<h1>Welcome to the Grand. Please log in.</h1>'),
  hotelRefusal: async () => Response.json({ error: 'Pay first' }, { status: 403 }),
  replyLost: (request, answer) => answer().then(() => untilAborted(request)),
  replyCutShort: async (_, answer) =>
    new Response((await (await answer()).text()).slice(0, 20), { headers: HEADERS }),
  status:
    (status, message = 'No.') =>
    async () =>
      Response.json({ error: { code: 'fault', message } }, { status, headers: HEADERS }),
};

/** A WebSocket that never opens. */
class UnansweredSocket extends EventTarget {
  close() {}
}

/** Stores whatever it is sent, and checks nothing. Hand its `fetch` and `WebSocket` to a phone. */
export function createMemoryServer() {
  const user = { id: 'mover', displayName: 'Mover', weightKg: null, timeZone: 'UTC' };
  const sessions = new Map();

  async function storeSession(c) {
    const id = c.req.param('id');
    sessions.set(id, { id, ...FIGURES, ...sessions.get(id), ...(await c.req.json()) });
    return sessions.get(id);
  }
  const reply = (body) => async (c) => c.json(await body(c), 200, HEADERS);

  const app = new Hono()
    .post(
      '/auth/verify',
      reply(() => ({ token: crypto.randomUUID(), user })),
    )
    .get(
      '/me',
      reply(() => user),
    )
    .patch(
      '/me',
      reply(async (c) => Object.assign(user, await c.req.json())),
    )
    .get(
      '/changes',
      reply(() => ({ items: [], next: null })),
    )
    .on(['PUT', 'PATCH'], '/sessions/:id', reply(storeSession))
    .delete(
      '/sessions/:id',
      reply((c) => {
        sessions.delete(c.req.param('id'));
        return { id: c.req.param('id') };
      }),
    )
    .all(
      '*',
      reply(() => ({})),
    );

  const server = {
    url: 'http://memory.test',
    WebSocket: UnansweredSocket,
    user,
    sessions,
    /** Every write that was tried, as "PUT /sessions/…". */
    writes: [],
    /** Chooses a fault for a write, or none. */
    faultFor: null,
    async fetch(url, init) {
      const answer = async () => app.request(url, init);
      if (init.method === 'GET') return answer();
      const write = `${init.method} ${new URL(url).pathname}`;
      server.writes.push(write);
      return server.faultFor?.(write)?.(init, answer) ?? answer();
    },
  };
  return server;
}
