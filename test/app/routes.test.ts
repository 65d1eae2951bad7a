import { describe, expect, test } from 'vitest';
import { suiteServer } from '../support/suite-server';
import { phoneOf } from './support/mover';
import { saveRoute } from './support/routes';

const server = await suiteServer();

const namesOn = ({ account }) => account.routes.page(10).map(({ name }) => name);

/** The route is 1,500 m, saved from a run of 450 s. */
async function moverWithRoute({ isOnline = true } = {}) {
  const user = await server.signUp();
  const mover = await phoneOf(server, user);
  mover.phone.set({ isOnline });
  const ids = await saveRoute(mover);
  await mover.sync();
  return { user, mover, routes: mover.account.routes, ...ids };
}

async function reconnect(mover) {
  mover.phone.set({ isOnline: true });
  await mover.sync();
}

async function bestSeconds({ account }, routeId) {
  await account.routeTimes.update(routeId);
  return account.routeTimes.bestRun(routeId, 'run')?.seconds;
}

describe('syncing routes', () => {
  test('a route saved offline awaits sync, also after a relaunch', async () => {
    const { mover, routeId } = await moverWithRoute({ isOnline: false });

    mover.relaunch();

    expect(mover.account.routes.find(routeId)).toMatchObject({ name: 'Canal', syncState: 'local' });
  });

  test('a route saved and renamed offline is the same on a new phone', async () => {
    const { user, mover, routes, routeId } = await moverWithRoute({ isOnline: false });
    routes.rename(routeId, 'Towpath');

    await reconnect(mover);

    const restored = (await phoneOf(server, user)).account.routes.find(routeId);
    expect(restored).toEqual({ ...routes.find(routeId), name: 'Towpath', syncState: 'synced' });
  });

  test('a session on a route that was made offline keeps its route', async () => {
    const { user, mover, routeId } = await moverWithRoute({ isOnline: false });
    const id = await mover.saveSession({ routeId });

    await reconnect(mover);

    expect((await user.get(`/sessions/${id}`)).body.routeId).toBe(routeId);
  });

  test('a route deleted offline leaves the other phone', async () => {
    const { user, mover, routes, routeId } = await moverWithRoute();
    const other = await phoneOf(server, user);
    mover.phone.set({ isOnline: false });
    routes.remove(routeId);

    await reconnect(mover);
    await other.sync();

    expect(namesOn(other)).toEqual([]);
  });

  test('a late rename does not bring back a deleted route', async () => {
    const { user, mover, routes, routeId } = await moverWithRoute();
    mover.phone.set({ isOnline: false });
    routes.rename(routeId, 'Towpath');
    await user.delete(`/routes/${routeId}`);

    await reconnect(mover);

    expect(namesOn(mover)).toEqual([]);
  });
});

describe('the best time on a route', () => {
  test('is at first that of the session it was saved from, on a new phone too', async () => {
    const { user, routeId } = await moverWithRoute();

    expect(await bestSeconds(await phoneOf(server, user), routeId)).toBe(450);
  });

  test.each([
    ['is taken by a faster run', { distanceM: 1500, seconds: 420 }, 420],
    ['is not taken by a slower run', { distanceM: 1500, seconds: 480 }, 450],
    ['is not taken by a run that gave up', { distanceM: 700, seconds: 150 }, 450],
    ['is not taken by a ride', { type: 'ride', distanceM: 1500, seconds: 200 }, 450],
    ['is not taken by an unranked run', { distanceM: 1500, seconds: 150 }, 450],
  ])('%s', async (_, session, seconds) => {
    const { mover, routeId } = await moverWithRoute({ isOnline: false });

    await mover.saveSession({ ...session, routeId });

    expect(await bestSeconds(mover, routeId)).toBe(seconds);
  });

  test('passes to the next fastest when its session is deleted', async () => {
    const { mover, routeId, sessionId } = await moverWithRoute();
    await mover.saveSession({ distanceM: 1500, seconds: 480, routeId });
    await bestSeconds(mover, routeId);

    mover.sessions.remove(sessionId);

    expect(await bestSeconds(mover, routeId)).toBe(480);
  });
});
