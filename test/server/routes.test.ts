import { randomUUID } from 'node:crypto';
import { encodeLine } from '@wayfellow/core';
import { expect, test } from 'vitest';
import { COURSES } from '../../dev/stand-ins/courses';
import { suiteServer } from '../support/suite-server';
import { logSession } from '../support/uploads';

const server = await suiteServer();
const upload = { name: 'Canal', polyline: encodeLine([0, 2000].map(COURSES.straight)) };

async function savedRoute() {
  const ana = await server.signUp();
  const id = randomUUID();
  await ana.put(`/routes/${id}`, upload);
  return { ana, id, path: `/routes/${id}` };
}

test('the server measures a saved route', async () => {
  const { ana, path } = await savedRoute();
  expect((await ana.get(path)).body).toMatchObject({
    ...upload,
    distanceM: expect.closeTo(2000, 0),
  });
});

test('a replayed route keeps its new name', async () => {
  const { ana, path } = await savedRoute();
  await ana.patch(path, { name: 'Towpath' });
  expect((await ana.put(path, upload)).body.name).toBe('Towpath');
});

test('a replayed route stays deleted', async () => {
  const { ana, path } = await savedRoute();
  await ana.delete(path);
  expect((await ana.put(path, upload)).body.error.code).toBe('route_deleted');
});

test('deleting a route keeps the sessions run on it', async () => {
  const { ana, id, path } = await savedRoute();
  const session = await logSession(ana, { routeId: id });
  await ana.delete(path);
  expect((await ana.get(`/sessions/${session.id}`)).body).toMatchObject({
    id: session.id,
    routeId: null,
  });
});

test("another user can't read a route", async () => {
  const { path } = await savedRoute();
  expect((await (await server.signUp()).get(path)).status).toBe(404);
});

test('a route without a line is refused', async () => {
  const ana = await server.signUp();
  const { body } = await ana.put(`/routes/${randomUUID()}`, { name: 'Nowhere', polyline: '' });
  expect(body.error.code).toBe('invalid_track');
});
