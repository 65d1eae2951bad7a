import { randomUUID } from 'node:crypto';
import { metresBetween } from '@wayfellow/core';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { everyPage, foundGroup } from '../support/groups';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();
const ana = await server.signUp();

beforeEach(() => server.db.run('DELETE FROM mover_groups'));

function groupAt(homeLat, homeLng, fields = {}) {
  return foundGroup(server, ana, [], { homeLat, homeLng, ...fields });
}

/** Resolves to their ids. */
async function groupsAt(homes) {
  const rows = homes.map(({ lat, lng }) => [
    randomUUID(),
    'Club',
    '',
    'public',
    lat,
    lng,
    new Date(),
  ]);
  await server.db.run(
    'INSERT INTO mover_groups (id, name, description, visibility, home_lat, home_lng, created_at) VALUES ?',
    [rows],
  );
  return rows.map(([id]) => id);
}

/** More than a page of groups, so that the search stops widening when it reaches them. */
function crowdAt(lat, lng) {
  return groupsAt(Array(25).fill({ lat, lng }));
}

async function nearestTo(lat, lng) {
  return (await ana.get(`/groups/nearby?lat=${lat}&lng=${lng}`)).body.items;
}

test('the nearest group comes first, with its distance', async () => {
  await groupAt(50.1, 8, { name: 'Far' });
  await groupAt(50.01, 8, { name: 'Near' });
  expect(await nearestTo(50, 8)).toMatchObject([
    { name: 'Near', distanceM: 1112 },
    { name: 'Far', distanceM: 11_120 },
  ]);
});

test('a private group is not listed, even to its members', async () => {
  await groupAt(50, 8, { visibility: 'private' });
  expect(await nearestTo(50, 8)).toEqual([]);
});

test.each([
  ['east', 1],
  ['west', -1],
])('a group just %s over the antimeridian is near', async (_, side) => {
  await crowdAt(-16.8, 179.9 * side);
  await groupAt(-16.8, -179.99 * side, { name: 'Over the line' });
  expect((await nearestTo(-16.8, 179.99 * side))[0]).toMatchObject({
    name: 'Over the line',
    distanceM: 2129,
  });
});

test.each([180, -180])('a group on the antimeridian is found from longitude %d', async (lng) => {
  await groupAt(-16.8, -179.999);
  expect(await nearestTo(-16.8, lng)).toMatchObject([{ distanceM: 0 }]);
});

test('a group just over the pole is near', async () => {
  await crowdAt(89.9, 10);
  await groupAt(89.99, -170, { name: 'Over the pole' });
  expect((await nearestTo(89.99, 10))[0].name).toBe('Over the pole');
});

test('a group due north comes before farther ones on the diagonal', async () => {
  await crowdAt(0.04, 0.04);
  await groupAt(0.05, 0, { name: 'Due north' });
  expect((await nearestTo(0, 0))[0].name).toBe('Due north');
});

test('a group at the antipodes is found when there is no other', async () => {
  await groupAt(40.42, -3.7);
  expect(await nearestTo(-40.42, 176.3)).toHaveLength(1);
});

test('groups with one home point each appear on one page', async () => {
  const ids = await crowdAt(50, 8);
  const listed = await everyPage(ana, '/groups/nearby?lat=50.2&lng=8');
  expect(listed.map(({ id }) => id)).toEqual(ids.sort());
});

test.each([
  ['a city', { lat: 51.5, lng: -0.12 }],
  ['the north-east corner of the map', { lat: 89.81, lng: 179.81 }],
  ['the south-west corner of the map', { lat: -90, lng: -180 }],
])('the pages list each of 400 groups in %s, nearest first', async (_, corner) => {
  const homes = Array.from({ length: 400 }, (_, index) => ({
    lat: Number((corner.lat + Math.floor(index / 20) / 100).toFixed(2)),
    lng: Number((corner.lng + (index % 20) / 100).toFixed(2)),
  }));
  await groupsAt(homes);
  const from = homes[210];

  const listed = await everyPage(ana, `/groups/nearby?lat=${from.lat}&lng=${from.lng}`);

  const distancesM = homes.map((home) => Math.round(metresBetween(from, home)));
  expect(listed.map(({ distanceM }) => distanceM)).toEqual(distancesM.sort((a, b) => a - b));
});

test('from anywhere, the pages list every group by its true distance', async () => {
  const anyPlace = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const homes = fc.sample(anyPlace, { seed: 1, numRuns: 250 });
  await groupsAt(homes);

  await fc.assert(
    fc.asyncProperty(anyPlace, async (from) => {
      const listed = await everyPage(ana, `/groups/nearby?lat=${from.lat}&lng=${from.lng}`);
      const distancesM = homes.map((home) => metresBetween(from, home)).sort((a, b) => a - b);
      expect(listed).toMatchObject(distancesM.map((m) => ({ distanceM: expect.closeTo(m, -1) })));
    }),
    { seed: 2, numRuns: 10 },
  );
});

test.each(['', 'lat=&lng=', 'lat=91&lng=0', 'lat=north&lng=0', 'lat=0&lng=0&cursor=later'])(
  'the query %j is refused',
  async (query) => {
    expect((await ana.get(`/groups/nearby?${query}`)).status).toBe(400);
  },
);
