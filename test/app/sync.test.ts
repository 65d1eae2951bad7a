import { describe, expect, test } from 'vitest';
import { suiteServer } from '../support/suite-server';
import { logSession, sessionUpload } from '../support/uploads';
import { phoneOf } from './support/mover';

const server = await suiteServer();

const sessionsOnServer = async (user) => (await user.get('/sessions')).body.items;

async function userWithSyncedSession() {
  const user = await server.signUp();
  const { id } = await logSession(user);
  return { user, id, mover: await phoneOf(server, user) };
}

describe('uploading', () => {
  test('the server measures a paused, hilly run just as the phone did', async () => {
    const user = await server.signUp('Ada', { weightKg: 61.5 });
    const mover = await phoneOf(server, user, { state: { course: 'hills' } });
    await mover.start();
    mover.phone.travel({ distanceM: 1500, seconds: 450 });
    mover.recorder.pause();
    mover.phone.travel({ distanceM: 800, seconds: 200 });
    mover.recorder.resume();
    mover.phone.travel({ distanceM: 500, seconds: 150 });
    mover.recorder.finish();
    const id = mover.recorder.save(null);
    const measuredOnPhone = mover.sessions.find(id);

    await mover.sync();

    const restored = (await phoneOf(server, user)).sessions.find(id);
    expect(restored).toEqual({ ...measuredOnPhone, syncState: 'synced' });
    expect(restored.thumbnail).toHaveLength(2);
  });

  test('a lost reply and then a rename leave one session, with the new title', async () => {
    const user = await server.signUp();
    let losesReplies = true;
    const mover = await phoneOf(server, user, {
      async fetch(url, init) {
        const reply = await fetch(url, init);
        if (losesReplies && init.method === 'PUT') throw new TypeError('Network request failed');
        return reply;
      },
    });
    const id = await mover.saveSession({ distanceM: 3000 });
    await mover.sync();

    mover.sessions.rename(id, 'Harbour loop');
    losesReplies = false;
    await Promise.all([mover.sync(), mover.sync()]);

    expect(await sessionsOnServer(user)).toMatchObject([
      { id, title: 'Harbour loop', distanceM: 3000 },
    ]);
  });
});

describe('deleting', () => {
  test('a session deleted offline stays gone when its old upload is replayed', async () => {
    const { user, id, mover } = await userWithSyncedSession();
    mover.phone.set({ isOnline: false });
    mover.sessions.remove(id);
    mover.phone.set({ isOnline: true });
    await mover.sync();

    await user.put(`/sessions/${id}`, sessionUpload());
    await mover.sync();

    expect(await sessionsOnServer(user)).toEqual([]);
    expect(mover.sessions.totals(null)).toMatchObject({ count: 0, distanceM: 0 });
  });

  test('a session saved and deleted offline never reaches the server', async () => {
    const user = await server.signUp();
    const mover = await phoneOf(server, user);
    mover.phone.set({ isOnline: false });
    mover.sessions.remove(await mover.saveSession());

    mover.phone.set({ isOnline: true });
    await mover.sync();

    expect(await sessionsOnServer(user)).toEqual([]);
    expect(mover.account.outbox.unsyncedCount()).toBe(0);
  });

  test('a deletion on another phone reaches this one', async () => {
    const { user, id, mover } = await userWithSyncedSession();

    await user.delete(`/sessions/${id}`);
    await mover.sync();

    expect(mover.sessions.find(id)).toBeNull();
  });

  test('renaming a session that was deleted elsewhere ends with it gone, not failed', async () => {
    const { user, id, mover } = await userWithSyncedSession();
    await user.delete(`/sessions/${id}`);

    mover.sessions.rename(id, 'Too late');
    await mover.sync();

    expect(mover.sessions.find(id)).toBeNull();
    expect(mover.account.outbox.unsyncedCount()).toBe(0);
  });
});

describe('pulling', () => {
  test('a new phone gets a history that takes several pages', async () => {
    const user = await server.signUp();
    for (let count = 0; count < 205; count++) await logSession(user, { distanceM: 200 });

    const mover = await phoneOf(server, user);

    expect(mover.sessions.totals(null)).toMatchObject({ count: 205, distanceM: 41_000 });
  });

  test('returning to the app brings a rename made elsewhere', async () => {
    const { user, id, mover } = await userWithSyncedSession();
    mover.phone.set({ isLocked: true });
    await user.patch(`/sessions/${id}`, { title: 'From the tablet' });

    mover.phone.set({ isLocked: false });

    await expect.poll(() => mover.sessions.find(id).title).toBe('From the tablet');
  });

  test('a rename that is still queued wins over the pull', async () => {
    const user = await server.signUp();
    const { id } = await logSession(user);
    const mover = await phoneOf(server, user, {
      fetch: (url, init) =>
        init.method === 'PATCH' ? Promise.reject(new TypeError('Dropped')) : fetch(url, init),
    });
    mover.sessions.rename(id, 'Mine');
    await user.patch(`/sessions/${id}`, { title: 'Theirs' });

    await mover.sync();

    expect(mover.sessions.find(id).title).toBe('Mine');
  });

  test('a restored track is fetched once, and then opens offline', async () => {
    const { id, mover } = await userWithSyncedSession();
    await mover.sessions.track(id);

    mover.phone.set({ isOnline: false });

    expect((await mover.sessions.track(id)).flat()).toHaveLength(301);
  });
});
