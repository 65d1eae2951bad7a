import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import { everyPage, groupOfTwo, seatCrowd, seatMembers } from '../support/groups';
import { suiteServer } from '../support/suite-server';
import { logSession, sessionUpload } from '../support/uploads';

// Sunday evening in UTC, and 07:00 on Monday 9 March in Brisbane.
const NOW = Date.parse('2026-03-08T21:00:00Z');
const THIS_WEDNESDAY = Date.parse('2026-03-04T12:00:00Z');
const LAST_SUNDAY = Date.parse('2026-03-01T23:58:00Z');

const server = await suiteServer({ clock: new SimulatedClock({ startAt: NOW }) });

function cover(user, distanceM, options = {}) {
  return logSession(user, { distanceM, startedAt: THIS_WEDNESDAY, ...options });
}

async function standings(user, path, query = '') {
  const { body } = await user.get(`${path}/leaderboard?${query}`);
  return body.items.map((row) => `${row.rank}. ${row.displayName} ${row.distanceM}`);
}

test("the board adds up each member's week, farthest first", async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  await Promise.all([cover(ana, 2500), cover(ben, 1000), cover(ben, 2000, { type: 'ride' })]);
  expect(await standings(ana, path)).toEqual(['1. Ben 3000', '2. Ana 2500']);
});

test("the board gives its Monday and the group's total", async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  await Promise.all([cover(ana, 500), cover(ben, 1000)]);
  expect((await ana.get(`${path}/leaderboard`)).body).toMatchObject({
    week: '2026-03-02',
    totalDistanceM: 1500,
  });
});

test('a board of one type leaves out the others', async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  await Promise.all([cover(ana, 1000), cover(ben, 2000, { type: 'ride' })]);
  expect(await standings(ana, path, 'type=run')).toEqual(['1. Ana 1000', '2. Ben 0']);
});

test('equal distances share a rank, and the next rank is skipped', async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  await (await server.signUp('Cy')).post(`${path}/join`);
  await Promise.all([cover(ana, 1000), cover(ben, 1000)]);
  expect((await standings(ana, path)).toSorted()).toEqual([
    '1. Ana 1000',
    '1. Ben 1000',
    '3. Cy 0',
  ]);
});

test('my row comes with a page that I am not on', async () => {
  const { ana, group, path } = await groupOfTwo(server);
  await Promise.all([cover(ana, 1000), seatCrowd(server, group.id, 60)]);
  const cy = await server.signUp('Cy');
  await cy.post(`${path}/join`);
  const { body } = await cy.get(`${path}/leaderboard`);
  expect(body.items).not.toContainEqual(body.me);
  expect(body.me).toEqual({ userId: cy.id, displayName: 'Cy', distanceM: 0, rank: 2 });
});

test('a tie keeps its rank across pages', async () => {
  const { ana, group, path } = await groupOfTwo(server);
  await Promise.all([cover(ana, 1000), seatCrowd(server, group.id, 60)]);
  const rows = await everyPage(ana, `${path}/leaderboard`);
  expect(rows.map(({ rank }) => rank)).toEqual([1, ...Array(61).fill(2)]);
});

test('pages list each member once, ranked by how many went farther', async () => {
  const { ana, group, path } = await groupOfTwo(server);
  const runners = await Promise.all(Array.from({ length: 60 }, () => server.signUp()));
  await Promise.all([seatMembers(server, group.id, runners), seatCrowd(server, group.id, 50)]);
  await Promise.all(runners.map((runner, index) => cover(runner, 300 + 100 * (index % 7))));

  const rows = await everyPage(ana, `${path}/leaderboard`);

  const rankOf = (row) => rows.filter(({ distanceM }) => distanceM > row.distanceM).length + 1;
  expect(new Set(rows.map(({ userId }) => userId)).size).toBe(112);
  expect(rows.map(({ rank }) => rank)).toEqual(rows.map(rankOf).toSorted((a, b) => a - b));
});

test('a run from Sunday night into Monday belongs to the week of its start', async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  await Promise.all([cover(ana, 500), cover(ben, 1000, { startedAt: LAST_SUNDAY })]);
  expect(await standings(ana, path)).toEqual(['1. Ana 500', '2. Ben 0']);
  expect(await standings(ana, path, 'week=last')).toEqual(['1. Ben 1000', '2. Ana 0']);
});

describe('a run in Brisbane on Monday at 06:00, still Sunday in UTC,', () => {
  async function afterBensRun() {
    const { ana, ben, path } = await groupOfTwo(server);
    await ben.patch('/me', { timeZone: 'Australia/Brisbane' });
    await cover(ben, 1000, {
      startedAt: Date.parse('2026-03-09T06:00:00+10:00'),
      localDate: '2026-03-09',
    });
    return { ana, ben, path };
  }

  test('opens the new week', async () => {
    const { ben, path } = await afterBensRun();
    expect((await ben.get(`${path}/leaderboard`)).body).toMatchObject({
      week: '2026-03-09',
      me: { distanceM: 1000 },
    });
  });

  test('is not in the week that others are still in', async () => {
    const { ana, path } = await afterBensRun();
    expect(await standings(ana, path)).toEqual(['1. Ana 0', '1. Ben 0']);
  });

  test('leaves the old week the same from both zones', async () => {
    const { ana, ben, path } = await afterBensRun();
    await cover(ana, 500);
    expect(await standings(ben, path, 'week=last')).toEqual(await standings(ana, path));
  });
});

test('an upload that is renamed and replayed twice at once counts once', async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  const sessionPath = `/sessions/${randomUUID()}`;
  const upload = sessionUpload({ distanceM: 3000, startedAt: THIS_WEDNESDAY });
  await ben.put(sessionPath, upload);
  await ben.patch(sessionPath, { title: 'Canal' });
  await Promise.all([ben.put(sessionPath, upload), ben.put(sessionPath, upload)]);
  expect(await standings(ana, path)).toEqual(['1. Ben 3000', '2. Ana 0']);
});

test('a deleted session stays off the board when its upload is replayed', async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  const sessionPath = `/sessions/${randomUUID()}`;
  const upload = sessionUpload({ distanceM: 3000, startedAt: THIS_WEDNESDAY });
  await Promise.all([cover(ben, 1000), ben.put(sessionPath, upload)]);
  await ben.delete(sessionPath);
  await ben.put(sessionPath, upload);
  expect(await standings(ana, path)).toEqual(['1. Ben 1000', '2. Ana 0']);
});

test('a 5 km "run" at 40 km/h counts for nothing', async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  await Promise.all([cover(ana, 1000), cover(ben, 5000, { seconds: 450 })]);
  expect(await standings(ana, path)).toEqual(['1. Ana 1000', '2. Ben 0']);
});

test('a removed member leaves the board', async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  await cover(ben, 1000);
  await ana.delete(`${path}/members/${ben.id}`);
  expect(await standings(ana, path)).toEqual(['1. Ana 0']);
});

test('a newcomer brings the week that they have run so far', async () => {
  const { ana, path } = await groupOfTwo(server);
  const cy = await server.signUp('Cy');
  await cover(cy, 1000);
  await cy.post(`${path}/join`);
  expect(await standings(ana, path)).toEqual(['1. Cy 1000', '2. Ana 0', '2. Ben 0']);
});

test('an unverified member is not on the board', async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  await cover(ben, 1000);
  await server.db.run('UPDATE users SET verified = FALSE WHERE id = ?', [ben.id]);
  expect(await standings(ana, path)).toEqual(['1. Ana 0']);
});
