import { vi } from 'vitest';
import { moverInMemory } from './mover';

export const AN_HOUR_MS = 3_600_000;

export const wait = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

/** A session whose first upload has met `fault`. The server is well again afterwards. */
export async function uploadMeeting(fault) {
  const { mover, phone, server } = await moverInMemory();
  server.faultFor = () => fault;
  const id = await mover.saveSession();
  await wait();
  server.faultFor = null;
  return { mover, phone, server, id, session: () => mover.sessions.find(id) };
}

export const routeWrite = (id) => ({
  record: { kind: 'route', id },
  method: 'PUT',
  path: `/routes/${id}`,
  body: {},
});
