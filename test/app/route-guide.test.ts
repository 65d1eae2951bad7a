import { pointAtOffset } from '@wayfellow/core';
import { expect, test } from 'vitest';
import { COURSES } from '../../dev/stand-ins/courses';
import { moverInMemory } from './support/mover';
import { saveRoute } from './support/routes';

const OFF_ROUTE = 'You are off the route.';
const ON_ROUTE = 'You are on the route.';

/** Offline, and 1 km into a route of 1,500 m, at 310 s against a best of 300 s. */
async function underWayOnRoute() {
  const { mover, phone } = await moverInMemory();
  phone.set({ isOnline: false });
  const { routeId } = await saveRoute(mover);
  await mover.start({ routeId });
  await mover.account.routeTimes.update(routeId);
  phone.travel({ distanceM: 1000, seconds: 310 });
  phone.travel({ distanceM: 50, seconds: 15 });
  phone.set({ spoken: [], vibrations: 0 });

  const fixesAside = (asideM, seconds) =>
    Array.from({ length: seconds }, () => {
      phone.clock.advance(1000);
      const position = pointAtOffset(COURSES.straight(phone.state.travelledM), { x: asideM, y: 0 });
      return { ...position, t: phone.clock.now(), altM: null, accuracyM: 5 };
    });
  const standAside = (asideM, seconds) =>
    fixesAside(asideM, seconds).forEach((fix) => phone.deliver([fix]));
  const standing = () => mover.account.routeGuide.store.getState().standing;
  return { mover, phone, routeId, fixesAside, standAside, standing };
}

test('leaving the route with the screen locked is spoken and felt, once', async () => {
  const { phone, standAside } = await underWayOnRoute();
  phone.set({ isLocked: true });

  standAside(80, 60);

  expect(phone.state).toMatchObject({ spoken: [OFF_ROUTE], vibrations: 1 });
});

test('a relaunch while off the route does not repeat the alert, and the return clears it', async () => {
  const { mover, phone, standAside } = await underWayOnRoute();
  phone.set({ isLocked: true });
  standAside(80, 20);

  mover.relaunch();
  standAside(80, 20);
  standAside(0, 1);

  expect(phone.state.spoken).toEqual([OFF_ROUTE, ON_ROUTE]);
});

test('the 15 s carry across a relaunch', async () => {
  const { mover, phone, standAside } = await underWayOnRoute();
  standAside(80, 10);

  mover.relaunch();
  standAside(80, 10);

  expect(phone.state.spoken).toEqual([OFF_ROUTE]);
});

test('a late batch that has already come back to the route says nothing', async () => {
  const { phone, fixesAside } = await underWayOnRoute();

  phone.deliver([...fixesAside(80, 20), ...fixesAside(0, 5)]);

  expect(phone.state.spoken).toEqual([]);
});

test('a pause and a relaunch leave the distance and the gap as they were', async () => {
  const { mover, phone, standing } = await underWayOnRoute();
  mover.recorder.pause();
  phone.clock.advance(600_000);

  mover.relaunch();
  mover.recorder.resume();
  phone.travel({ distanceM: 50, seconds: 15 });

  expect(standing()).toMatchObject({ secondsBehind: 10, leftM: expect.closeTo(400, 0) });
});

test('unlocking shows how far the run has come', async () => {
  const { phone, standing } = await underWayOnRoute();
  phone.set({ isLocked: true });
  phone.travel({ distanceM: 250, seconds: 60 });

  phone.set({ isLocked: false });

  expect(standing()).toMatchObject({ secondsBehind: -5, leftM: expect.closeTo(200, 0) });
});

test('a best time is announced at the finish', async () => {
  const { phone } = await underWayOnRoute();

  phone.travel({ distanceM: 500, seconds: 120 });

  expect(phone.state.spoken).toEqual(['Route finished. That is your best time.']);
});

test('a route that is deleted on the way gives no more alerts', async () => {
  const { mover, phone, routeId, standAside } = await underWayOnRoute();

  mover.account.routes.remove(routeId);
  standAside(80, 20);

  expect(phone.state.spoken).toEqual([]);
});

test('the next recording, with no route, has no standing', async () => {
  const { mover, standing } = await underWayOnRoute();
  mover.recorder.discard();

  await mover.start();

  expect(standing()).toBeNull();
});
