import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { faults } from './support/memory-server';
import { moverInMemory } from './support/mover';
import { AN_HOUR_MS, routeWrite, uploadMeeting, wait } from './support/upload-faults';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

describe.each([
  ['an unreachable server', faults.unreachable],
  ['a 500', faults.status(500)],
  ['a 408', faults.status(408)],
  ['a 429', faults.status(429)],
  ["a hotel's page", faults.hotelPage],
  ["a hotel's 403", faults.hotelRefusal],
  ['a reply that is cut short', faults.replyCutShort],
])('after %s', (_, fault) => {
  test('the session still awaits sync', async () => {
    const { session } = await uploadMeeting(fault);

    expect(session()).toMatchObject({ syncState: 'local', syncError: null });
  });

  test('it is sent again unprompted, and stored once', async () => {
    const { server, id, session } = await uploadMeeting(fault);

    await wait(1000);

    expect(session().syncState).toBe('synced');
    expect([...server.sessions.keys()]).toEqual([id]);
  });
});

describe('a slow server', () => {
  test('is given up on after ten seconds', async () => {
    const { session } = await uploadMeeting(faults.slow);

    await wait(9900);
    expect(session().syncState).toBe('syncing');
    await wait(300);
    expect(session().syncState).toBe('local');
  });

  test('gets a second more for every 20 KB that is sent', async () => {
    const { mover, server } = await moverInMemory();
    const { outbox } = mover.account;
    server.faultFor = () => faults.slow;

    outbox.add({ ...routeWrite('long'), body: { polyline: '?'.repeat(200_000) } });

    await wait(19_900);
    expect(outbox.statuses('route')('long').syncState).toBe('syncing');
    await wait(200);
    expect(outbox.statuses('route')('long').syncState).toBe('local');
  });
});

describe('retrying', () => {
  test('an upload whose reply was lost is repeated under the same id', async () => {
    const { server, id, session } = await uploadMeeting(faults.replyLost);

    await wait(AN_HOUR_MS);

    expect(server.writes).toEqual([`PUT /sessions/${id}`, `PUT /sessions/${id}`]);
    expect(session().syncState).toBe('synced');
  });

  test('an upload that a kill interrupted is finished by the next launch', async () => {
    const { mover, server, id, session } = await uploadMeeting(faults.slow);

    mover.relaunch();
    await wait();

    expect(session().syncState).toBe('synced');
    expect([...server.sessions.keys()]).toEqual([id]);
  });

  test('tries get rarer during a long outage, and never stop', async () => {
    const { server } = await uploadMeeting(faults.unreachable);
    server.faultFor = () => faults.unreachable;

    await wait(AN_HOUR_MS);

    expect(server.writes.length).toBeGreaterThanOrEqual(20);
    expect(server.writes.length).toBeLessThanOrEqual(33);
  });

  test("the network's return sends at once, without waiting out the backoff", async () => {
    const { mover, phone } = await moverInMemory();
    phone.set({ isOnline: false });
    const id = await mover.saveSession();
    await wait(AN_HOUR_MS);

    phone.set({ isOnline: true });
    await wait();

    expect(mover.sessions.find(id).syncState).toBe('synced');
  });

  test('an upload that always breaks the server holds up no other', async () => {
    const { mover, server, id } = await uploadMeeting(faults.status(500));
    server.faultFor = (write) => (write.endsWith(id) ? faults.status(500) : null);

    const other = await mover.saveSession();
    await wait();

    expect([...server.sessions.keys()]).toEqual([other]);
  });

  test('a closed app leaves no timer behind', async () => {
    const { mover } = await uploadMeeting(faults.unreachable);

    mover.wayfellow.close();
    await wait();

    expect(vi.getTimerCount()).toBe(0);
  });
});
