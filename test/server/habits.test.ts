import { randomUUID } from 'node:crypto';
import { addLocalDays } from '@wayfellow/core';
import { describe, expect, test } from 'vitest';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import { COURSES } from '../../dev/stand-ins/courses';
import { suiteServer } from '../support/suite-server';
import { logSession, sessionUpload } from '../support/uploads';

const TODAY = '2026-10-26';
const clock = new SimulatedClock({ startAt: Date.parse(`${TODAY}T20:00:00Z`) });
const server = await suiteServer({ clock });

const daysAgo = (days) => addLocalDays(TODAY, -days);
const runOn = (user, date, fields = {}) =>
  logSession(user, { startedAt: `${date}T08:00:00Z`, ...fields });
const report = (user, date, steps, stepGoal = 8000) =>
  user.put(`/steps/${date}`, { steps, stepGoal });
const streakOf = async (user) => (await user.get('/streak')).body;
const badgesOf = async (user) => (await user.get('/badges')).body.items;
const badgeOf = async (user, code) => (await badgesOf(user)).find((badge) => badge.code === code);
const earnedBy = async (user) =>
  (await badgesOf(user)).filter(({ earnedAt }) => earnedAt).map(({ code }) => code);

async function moverWhoRan(...ages) {
  const user = await server.signUp();
  for (const days of ages) await runOn(user, daysAgo(days));
  return user;
}

describe('steps', () => {
  test('two phones give the larger count, not the later or the sum', async () => {
    const ana = await server.signUp();
    await report(ana, TODAY, 4000);
    expect((await report(ana, TODAY, 3000)).body.steps).toBe(4000);
  });

  test('a day keeps the goal that it had', async () => {
    const ana = await server.signUp();
    await report(ana, TODAY, 4000, 8000);
    const { body } = await report(ana, TODAY, 5000, 3000);
    expect(body).toMatchObject({ steps: 5000, stepGoal: 8000 });
  });

  test('a goal that was lowered on the day counts, however late it syncs', async () => {
    const ana = await server.signUp();
    await report(ana, daysAgo(1), 4000, 8000);
    await ana.put(`/steps/${daysAgo(1)}`, { steps: 4000, stepGoal: 3000, goalChanges: 1 });
    expect((await streakOf(ana)).current).toBe(1);
  });

  test('a pull brings a day once, with its highest count', async () => {
    const ana = await server.signUp();
    await Promise.all([0, 900, 300, 600].map((steps) => report(ana, TODAY, steps)));
    expect((await ana.get('/changes')).body.items).toMatchObject([
      { kind: 'stepDay', stepDay: { date: TODAY, steps: 900, stepGoal: 8000 } },
    ]);
  });

  test.each([
    ['a negative count', TODAY, -1, 'from 0 to 500,000 steps'],
    ['an absurd count', TODAY, 1e12, 'from 0 to 500,000 steps'],
    ['a day in the future', daysAgo(-2), 100, 'in the future'],
    ['a date that does not exist', '2026-02-30', 100, 'date'],
  ])('%s is refused with its cause', async (_, date, steps, cause) => {
    const { status, body } = await report(await server.signUp(), date, steps);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(cause)]);
  });
});

describe('the streak', () => {
  test('a new mover has none', async () => {
    const streak = await streakOf(await server.signUp());
    expect(streak).toEqual({ current: 0, longest: 0, lastActiveDate: null });
  });

  test('reaching the step goal after six days makes it 7, and earns the badge', async () => {
    const ana = await moverWhoRan(6, 5, 4, 3, 2, 1);
    await report(ana, TODAY, 8000);

    expect(await streakOf(ana)).toEqual({ current: 7, longest: 7, lastActiveDate: TODAY });
    expect(await earnedBy(ana)).toContain('streak7');
  });

  test('a late sync mends it', async () => {
    const ana = await moverWhoRan(3, 1, 0);
    await runOn(ana, daysAgo(2));
    expect((await streakOf(ana)).current).toBe(4);
  });

  test("deleting a day's only session breaks it", async () => {
    const ana = await moverWhoRan(2, 0);
    const { id } = await runOn(ana, daysAgo(1));
    await ana.delete(`/sessions/${id}`);
    expect(await streakOf(ana)).toMatchObject({ current: 1, longest: 1 });
  });

  test.each([
    ['Europe/Berlin', 1],
    ['Australia/Brisbane', 0],
  ])("today is the mover's own, in %s", async (timeZone, current) => {
    const ana = await server.signUp('Ana', { timeZone });
    await runOn(ana, daysAgo(1));
    expect((await streakOf(ana)).current).toBe(current);
  });

  test.each([
    ['2026-03-28T00:10+01:00', '2026-03-29T23:40+02:00', '2026-03-30T00:10+02:00'],
    ['2026-10-24T00:10+02:00', '2026-10-25T23:40+01:00', '2026-10-26T00:10+01:00'],
  ])("it runs through Berlin's clock change after %s", async (...starts) => {
    const ana = await server.signUp('Ana', { timeZone: 'Europe/Berlin' });
    for (const startedAt of starts) {
      await logSession(ana, { startedAt, localDate: startedAt.slice(0, 10) });
    }
    expect((await streakOf(ana)).longest).toBe(3);
  });
});

describe('badges', () => {
  test('a locked one shows its rule and progress', async () => {
    const ana = await server.signUp();
    await runOn(ana, TODAY, { distanceM: 3000 });
    expect(await badgeOf(ana, 'run5k')).toMatchObject({
      ruleText: 'Run 5 km in one session',
      progress: 3000,
      target: 5000,
      earnedAt: null,
    });
  });

  test.each([
    ['run5k', { type: 'run', distanceM: 5000 }],
    ['walk5k', { type: 'walk', distanceM: 5000, seconds: 3000 }],
    ['ride20k', { type: 'ride', distanceM: 20_000, seconds: 2400 }],
    ['climb200', { type: 'ride', distanceM: 15_000, seconds: 2400, course: COURSES.hills }],
  ])('a session that earns %s earns no badge of another activity', async (code, session) => {
    const ana = await server.signUp();
    await runOn(ana, TODAY, session);
    expect(await earnedBy(ana)).toEqual(['firstSession', code]);
  });

  test('sessions of every type add up to 100 km', async () => {
    const ana = await server.signUp();
    await runOn(ana, daysAgo(1), { type: 'ride', distanceM: 99_500, seconds: 8000 });
    await runOn(ana, TODAY, { distanceM: 1000 });
    expect(await earnedBy(ana)).toContain('total100k');
  });

  test('steps earn a badge though the goal is higher still', async () => {
    const ana = await server.signUp();
    await report(ana, TODAY, 10_000, 15_000);
    expect(await earnedBy(ana)).toEqual(['steps10k']);
  });

  test('a streak that a late sync completes earns its badge, though it is over', async () => {
    expect(await earnedBy(await moverWhoRan(40, 38, 39))).toContain('streak3');
  });

  test('the thirtieth day earns the longest streak badge', async () => {
    const ana = await server.signUp();
    for (let days = 29; days >= 0; days -= 1) await report(ana, daysAgo(days), 8000);
    expect(await earnedBy(ana)).toContain('streak30');
  });

  test('a 5 km "run" at 40 km/h brings no distance badge nearer', async () => {
    const ana = await server.signUp();
    await runOn(ana, TODAY, { distanceM: 5000, seconds: 450 });

    const distanceBadges = (await badgesOf(ana)).filter(({ rule }) => rule.endsWith('M'));
    expect(new Set(distanceBadges.map(({ progress }) => progress))).toEqual(new Set([0]));
  });

  test('an upload retried twice at once leaves each badge as it was', async () => {
    const ana = await server.signUp();
    const path = `/sessions/${randomUUID()}`;
    const upload = sessionUpload({ distanceM: 3000, startedAt: `${TODAY}T08:00:00Z` });
    await ana.put(path, upload);
    const before = await badgesOf(ana);

    await Promise.all([ana.put(path, upload), ana.put(path, upload)]);

    expect(await badgesOf(ana)).toEqual(before);
  });

  test('sessions that arrive together share one first-session badge', async () => {
    const ana = await server.signUp();
    await Promise.all([runOn(ana, TODAY), runOn(ana, TODAY), runOn(ana, TODAY)]);
    expect(await earnedBy(ana)).toEqual(['firstSession']);
  });

  test('one stays when the session that earned it is deleted', async () => {
    const ana = await server.signUp();
    const { id } = await runOn(ana, TODAY, { distanceM: 5000 });
    await ana.delete(`/sessions/${id}`);
    expect(await earnedBy(ana)).toContain('run5k');
  });
});
