import { randomUUID } from 'node:crypto';
import { decodeLine, encodeLine, metresBetween, pointAtOffset } from '@wayfellow/core';
import { expect, test } from 'vitest';
import { chatOfTwo, hideMessage, postMessage, readMessages } from '../support/chat';
import { foundGroup } from '../support/groups';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();
const HOME = { lat: 52.52, lng: 13.4 };

function loopFromHome(lengthM) {
  const radiusM = lengthM / (2 * Math.PI);
  return Array.from({ length: 361 }, (_, degrees) => {
    const angle = (degrees * Math.PI) / 180;
    return pointAtOffset(HOME, {
      x: radiusM * Math.sin(angle),
      y: radiusM * (1 - Math.cos(angle)),
    });
  });
}

async function savedLoop(lengthM = 5000) {
  const { ana, ben, group } = await chatOfTwo(server);
  const routeId = randomUUID();
  const path = `/routes/${routeId}`;
  const polyline = encodeLine(loopFromHome(lengthM));
  await ana.put(path, { name: 'Home loop', polyline, sourceSessionId: randomUUID() });
  const share = (fields = {}) => postMessage(ana, group, '', { routeId, ...fields });
  return { ana, ben, group, routeId, path, polyline, share };
}

function nearestToHomeM(polylines) {
  return Math.min(...polylines.flatMap(decodeLine).map((point) => metresBetween(HOME, point)));
}

test('a shared route names its owner', async () => {
  const { ana, ben, path, share } = await savedLoop();
  await share();
  expect((await ben.get(path)).body.ownerId).toBe(ana.id);
});

test('others get a 5 km loop from home cut 200 to 400 m from its ends', async () => {
  const { ben, path, share } = await savedLoop();
  const { route } = await share();
  const { polyline, pieces } = (await ben.get(path)).body;
  const nearestM = nearestToHomeM([polyline, ...pieces, ...route.thumbnail]);
  expect(nearestM).toBeGreaterThan(200);
  expect(nearestM).toBeLessThan(400);
});

test("others aren't told which session a route was saved from", async () => {
  const { ben, path, share } = await savedLoop();
  await share({ wholeRoute: true });
  const { body } = await ben.get(path);
  expect(body.whole).toBe(true);
  expect(body).not.toHaveProperty('sourceSessionId');
});

test("others aren't told the length of the hidden part", async () => {
  const { ben, path, share } = await savedLoop();
  const { route } = await share();
  expect(route.distanceM).toBeLessThan(4600);
  expect((await ben.get(path)).body.distanceM).toBe(route.distanceM);
});

test("the owner's preview is what the group gets, however often it is shared", async () => {
  const { ana, ben, path, share } = await savedLoop();
  const preview = await ana.get(`${path}/preview`);
  await share();
  await share();
  expect(await ben.get(path)).toEqual({ status: 200, body: preview.body });
});

test('only the owner has a preview', async () => {
  const { ben, path } = await savedLoop();
  expect((await ben.get(`${path}/preview`)).status).toBe(404);
});

test('the owner still gets the whole route', async () => {
  const { ana, path, polyline, share } = await savedLoop();
  await share();
  expect((await ana.get(path)).body).toMatchObject({ polyline, whole: true });
});

test('a route can be shared whole', async () => {
  const { ben, path, polyline, share } = await savedLoop();
  await share({ wholeRoute: true });
  expect((await ben.get(path)).body).toMatchObject({ polyline, pieces: [polyline], whole: true });
});

test('sharing it whole with one group leaves its ends hidden in another', async () => {
  const { ana, ben, routeId, path, share } = await savedLoop();
  await postMessage(ana, await foundGroup(server, ana), '', { routeId, wholeRoute: true });
  const { route } = await share();
  const { pieces } = (await ben.get(path)).body;
  expect(nearestToHomeM([...pieces, ...route.thumbnail])).toBeGreaterThan(200);
});

test('a route with nothing outside its hidden ends is refused, with the way out', async () => {
  const { share } = await savedLoop(400);
  await expect(share()).rejects.toThrow('It can only be shared whole.');
});

test("a member can't pass on someone else's route", async () => {
  const { ben, group, routeId, share } = await savedLoop();
  await share();
  await expect(postMessage(ben, group, '', { routeId, wholeRoute: true })).rejects.toThrow(
    'That route was not found.',
  );
});

test('hiding the message ends the sharing', async () => {
  const { ben, path, share } = await savedLoop();
  await hideMessage(server, await share());
  expect((await ben.get(path)).status).toBe(404);
});

test('a message says when its route has been deleted', async () => {
  const { ana, ben, group, path, share } = await savedLoop();
  await share();
  await ana.delete(path);
  expect(await readMessages(ben, group)).toMatchObject([
    { routeId: null, route: null, routeDeleted: true },
  ]);
});

test('a deleted account takes its shared route along', async () => {
  const { ana, ben, path, share } = await savedLoop();
  await share();
  await server.db.run('DELETE FROM users WHERE id = ?', [ana.id]);
  expect((await ben.get(path)).status).toBe(404);
});
