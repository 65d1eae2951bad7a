import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { faults } from './support/memory-server';
import { moverInMemory } from './support/mover';
import { AN_HOUR_MS, routeWrite, uploadMeeting, wait } from './support/upload-faults';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

describe('a refusal', () => {
  const refusal = faults.status(422, 'That session starts in the future.');

  test("marks the session failed with the server's message, also after a relaunch", async () => {
    const { mover, session } = await uploadMeeting(refusal);

    mover.relaunch();
    await wait(AN_HOUR_MS);

    expect(session()).toMatchObject({
      syncState: 'failed',
      syncError: 'That session starts in the future.',
    });
  });

  test('holds up no other session', async () => {
    const { mover, server } = await uploadMeeting(refusal);

    const other = await mover.saveSession();
    await wait();

    expect([...server.sessions.keys()]).toEqual([other]);
  });

  test("holds the session's later writes until Retry, which sends them in order", async () => {
    const { mover, server, id } = await uploadMeeting(refusal);
    mover.sessions.rename(id, 'Second try');
    await wait();

    mover.sessions.retrySync(id);
    await wait();

    expect(server.writes.slice(1)).toEqual([`PUT /sessions/${id}`, `PATCH /sessions/${id}`]);
  });

  test('goes away with the session when that is deleted', async () => {
    const { mover, id } = await uploadMeeting(refusal);

    mover.sessions.remove(id);
    await wait();

    expect(mover.account.outbox.unsyncedCount()).toBe(0);
  });
});

describe('a change made while the upload is on its way', () => {
  async function uploadUnderWay() {
    const delayed = (_, answer) => new Promise((done) => setTimeout(done, 5000)).then(answer);
    const upload = await uploadMeeting(delayed);
    upload.server.faultFor = () => faults.unreachable;
    return upload;
  }

  test("a rename isn't undone by the upload's reply", async () => {
    const { mover, id, session } = await uploadUnderWay();

    mover.sessions.rename(id, 'Canal loop');
    await wait(5000);

    expect(session().title).toBe('Canal loop');
  });

  test("a deletion isn't undone by the upload's reply", async () => {
    const { mover, id, session } = await uploadUnderWay();

    mover.sessions.remove(id);
    await wait(5000);

    expect(session()).toBeNull();
    expect(mover.account.outbox.unsyncedCount()).toBe(1);
  });
});

describe('a session on a route that is still queued', () => {
  async function sessionOnRouteMeeting(fault) {
    const { mover, server } = await moverInMemory();
    server.faultFor = (write) => (write.includes('/routes/') ? fault : null);
    mover.account.outbox.add(routeWrite('canal'));
    mover.account.outbox.add({ ...routeWrite('canal'), method: 'PATCH' });
    const id = await mover.saveSession({ routeId: 'canal' });
    await wait();
    return { server, id };
  }

  test('waits for the route', async () => {
    const { server } = await sessionOnRouteMeeting(faults.status(500));

    expect(server.writes).not.toContainEqual(expect.stringContaining('/sessions/'));
  });

  test('goes anyway if the route is refused', async () => {
    const { server, id } = await sessionOnRouteMeeting(faults.status(400));

    expect([...server.sessions.keys()]).toEqual([id]);
  });
});

describe('a 401', () => {
  test('holds the queue and asks for a sign-in', async () => {
    const { mover, server } = await uploadMeeting(faults.status(401));

    await mover.saveSession();
    await wait(AN_HOUR_MS);

    expect(server.writes).toHaveLength(1);
    expect(mover.wayfellow.auth.store.getState().needsSignIn).toBe(true);
  });

  test('is lifted by signing in again', async () => {
    const { mover, session } = await uploadMeeting(faults.status(401));

    await mover.wayfellow.auth.verifyCode('mover@wayfellow.test', '123456');
    await wait();

    expect(session().syncState).toBe('synced');
    expect(mover.wayfellow.auth.store.getState().needsSignIn).toBe(false);
  });

  test("and the sign-in after it don't disturb a recording", async () => {
    const { mover, phone } = await uploadMeeting(faults.status(401));
    phone.clock.advance(1000);
    await mover.start();
    phone.travel({ distanceM: 300, seconds: 100 });

    await mover.wayfellow.auth.verifyCode('mover@wayfellow.test', '123456');
    phone.travel({ distanceM: 300, seconds: 100 });

    expect(mover.recording).toMatchObject({ state: 'recording', distanceM: 600 });
  });
});
