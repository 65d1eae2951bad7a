import { randomUUID } from 'node:crypto';
import { encodeLine } from '@wayfellow/core';
import { expect, test } from 'vitest';
import { COURSES } from '../../dev/stand-ins/courses';
import { suiteServer } from '../support/suite-server';
import { logSession, sessionUpload } from '../support/uploads';

const server = await suiteServer();

async function uploaded(options = {}) {
  const ana = await server.signUp();
  const path = `/sessions/${randomUUID()}`;
  const upload = sessionUpload(options);
  await ana.put(path, upload);
  return { ana, path, upload };
}

const historyOf = async (user) => (await user.get('/sessions')).body.items;

test('the server measures an upload itself', async () => {
  const session = await logSession(await server.signUp(), { distanceM: 1000, seconds: 300 });
  expect(session).toMatchObject({
    distanceM: expect.closeTo(1000, 0),
    movingSeconds: 300,
    calories: 57,
  });
});

test('an upload answers with the session as History has it, owner included', async () => {
  const ana = await server.signUp();
  const session = await logSession(ana);
  expect(await historyOf(ana)).toEqual([session]);
  expect(session.userId).toBe(ana.id);
});

test('calories use the weight sent with the session, not the weight now', async () => {
  const ana = await server.signUp('Ana', { weightKg: 50 });
  expect((await logSession(ana, { weightKg: 140 })).calories).toBe(114);
});

test('a track comes back as it was sent, with its pause', async () => {
  const leg = { distanceM: 500, seconds: 150 };
  const { ana, path, upload } = await uploaded({ legs: [{ ...leg, pauseSeconds: 200 }, leg] });
  expect((await ana.get(path)).body.segments).toEqual(upload.segments);
});

test('a twelve-hour ride fits in a request', async () => {
  const ride = { type: 'ride', distanceM: 400_000, seconds: 12 * 3600, course: COURSES.hills };
  expect((await logSession(await server.signUp(), ride)).movingSeconds).toBe(12 * 3600);
});

test('a replayed upload keeps the new title', async () => {
  const { ana, path, upload } = await uploaded({ title: 'Old' });
  await ana.patch(path, { title: 'Morgenlauf 🏃' });
  await Promise.all([ana.put(path, upload), ana.put(path, upload)]);
  expect(await historyOf(ana)).toMatchObject([{ title: 'Morgenlauf 🏃' }]);
});

test('a replayed upload leaves a deleted session gone', async () => {
  const { ana, path, upload } = await uploaded();
  await ana.delete(path);
  expect((await ana.put(path, upload)).status).toBe(410);
  expect(await historyOf(ana)).toEqual([]);
});

test('a deletion that overtakes its upload still wins', async () => {
  const ana = await server.signUp();
  const path = `/sessions/${randomUUID()}`;
  await ana.delete(path);
  await ana.put(path, sessionUpload());
  expect(await historyOf(ana)).toEqual([]);
});

test('an id of no known UUID version never costs the run', async () => {
  const ana = await server.signUp();
  const { status } = await ana.put(
    '/sessions/11111111-2222-3333-4444-555555555555',
    sessionUpload(),
  );
  expect(status).toBe(200);
});

test('an unknown route never costs the run', async () => {
  const session = await logSession(await server.signUp(), { routeId: randomUUID() });
  expect(session.routeId).toBeNull();
});

test.each([
  ['get', undefined, 404],
  ['put', sessionUpload({ title: 'Theirs' }), 409],
  ['patch', { title: 'Theirs' }, 404],
  ['delete', undefined, 409],
])("another user can't %s a session", async (method, body, status) => {
  const { ana, path } = await uploaded({ title: 'Mine' });
  const ben = await server.signUp();
  expect((await ben[method](path, body)).status).toBe(status);
  expect([await historyOf(ana), await historyOf(ben)]).toMatchObject([[{ title: 'Mine' }], []]);
});

const good = sessionUpload();
const [segment] = good.segments;
const withSegment = (change) => ({ ...good, segments: [{ ...segment, ...change }] });
const offEarth = encodeLine(segment.offsetsMs.map(() => ({ lat: 95, lng: 0 })));

test.each([
  ['a malformed polyline', withSegment({ polyline: 'not a polyline!' }), /malformed/],
  ['arrays of different lengths', withSegment({ altitudesM: [1] }), /for each point/],
  ['impossible coordinates', withSegment({ polyline: offEarth }), /impossible latitude/],
  ['a negative offset', withSegment({ offsetsMs: segment.offsetsMs.with(0, -1) }), /offset/],
  [
    'a point after its end',
    withSegment({ offsetsMs: segment.offsetsMs.with(-1, 900_000) }),
    /after the session's end/,
  ],
  [
    'an end before its start',
    { ...good, startedAt: good.endedAt, endedAt: good.startedAt },
    /end after/,
  ],
  ['a start two days ahead', sessionUpload({ startedAt: Date.now() + 48 * 3_600_000 }), /future/],
  ['a date far from its start', { ...good, localDate: '2020-01-01' }, /date/],
  ['under 50 metres', sessionUpload({ distanceM: 40, seconds: 70 }), /at least/],
  ['an unknown activity', { ...good, type: 'swim' }, /^type: /],
])('an upload with %s is refused and stores nothing', async (_, upload, message) => {
  const ana = await server.signUp();
  const { status, body } = await ana.put(`/sessions/${randomUUID()}`, upload);
  expect(status).toBeOneOf([400, 422]);
  expect(body.error.message).toMatch(message);
  expect(await historyOf(ana)).toEqual([]);
});

test('history pages through sessions that share a start without missing one', async () => {
  const ana = await server.signUp();
  const run = { distanceM: 200, startedAt: Date.now() };
  const sessions = await Promise.all(Array.from({ length: 55 }, () => logSession(ana, run)));
  const first = (await ana.get('/sessions')).body;
  const second = (await ana.get(`/sessions?cursor=${first.next}`)).body;
  const ids = (items) => items.map(({ id }) => id).sort();
  expect(ids([...first.items, ...second.items])).toEqual(ids(sessions));
  expect(second.next).toBeNull();
});
