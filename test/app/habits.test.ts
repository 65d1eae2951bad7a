import { addLocalDays, localDateOf } from '@wayfellow/core';
import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { suiteServer } from '../support/suite-server';
import { logSession } from '../support/uploads';
import { newMover, phoneOf } from './support/mover';

const server = await suiteServer();
const today = localDateOf(Date.now());
const daysAgo = (days) => addLocalDays(today, -days);

function count(mover, steps, { date = today, stepGoal = 8000 } = {}) {
  mover.account.habits.stepDays.raise({ date, steps, stepGoal });
}

const todayOn = (mover) => mover.account.habits.stepDays.recent(today, 8000).at(-1);
const streakOn = (mover) => mover.account.habits.streak.asOf(today);

async function stepsOnServer(user) {
  const { items } = (await user.get('/changes')).body;
  return items.map(({ stepDay }) => stepDay.steps);
}

describe('step days', () => {
  test('a walk is sent at each thousand and at the goal, not at every step', async () => {
    const { user, mover } = await newMover(server);
    const sent = new Set();

    for (const steps of [400, 999, 1010, 1100, 1250, 1300, 2005, 2400]) {
      count(mover, steps, { stepGoal: 1250 });
      await mover.sync();
      for (const onServer of await stepsOnServer(user)) sent.add(onServer);
    }

    expect([...sent]).toEqual([1010, 1250, 2005]);
  });

  test('leaving the app sends the rest', async () => {
    const { user, mover } = await newMover(server);
    mover.account.habits.pedometer.start();
    await mover.sync();
    count(mover, 420);

    mover.phone.set({ isLocked: true });

    await expect.poll(() => stepsOnServer(user)).toEqual([420]);
  });

  test('steps that a kill kept from the server go at the next launch', async () => {
    const { user, mover } = await newMover(server);
    count(mover, 420);

    mover.relaunch();
    mover.account.habits.pedometer.start();

    await expect.poll(() => stepsOnServer(user)).toEqual([420]);
  });

  test('a day keeps the goal that it had', async () => {
    const { mover } = await newMover(server);
    count(mover, 5000, { stepGoal: 8000 });

    count(mover, 6000, { stepGoal: 4000 });

    expect(todayOn(mover)).toMatchObject({ steps: 6000, stepGoal: 8000, countsForStreak: false });
  });

  test('two phones agree on the larger count and the goal that was sent first', async () => {
    const { user, mover } = await newMover(server);
    const other = await phoneOf(server, user);
    count(mover, 3000, { stepGoal: 6000 });
    await mover.sync();

    count(other, 5000, { stepGoal: 9000 });
    await other.sync();
    await mover.sync();

    expect(todayOn(mover)).toMatchObject({ steps: 5000, stepGoal: 6000 });
    expect(todayOn(other)).toEqual(todayOn(mover));
  });

  test("a day that the server refuses shows the server's reason", async () => {
    const { mover } = await newMover(server);
    const nextWeek = addLocalDays(today, 7);

    count(mover, 3000, { date: nextWeek });
    await mover.sync();

    expect(mover.account.habits.stepDays.syncError(nextWeek)).toContain('in the future');
  });
});

describe('a changed goal', () => {
  const changeGoal = (mover, stepGoal) => mover.account.profile.update({ stepGoal });

  test('applies to today at once, and leaves yesterday its own', async () => {
    const { mover } = await newMover(server);
    count(mover, 5000, { date: daysAgo(1) });
    count(mover, 5000);

    await changeGoal(mover, 4000);

    expect(mover.account.habits.stepDays.recent(today, 4000).slice(-2)).toMatchObject([
      { stepGoal: 8000, countsForStreak: false },
      { stepGoal: 4000, countsForStreak: true },
    ]);
  });

  test("reaches the server's streak after a spell offline", async () => {
    const { user, mover } = await newMover(server);
    count(mover, 5000);
    await mover.sync();

    mover.phone.set({ isOnline: false });
    await changeGoal(mover, 4000);
    mover.phone.set({ isOnline: true });
    await mover.sync();

    expect((await user.get('/streak')).body.current).toBe(1);
  });

  test("reaches the mover's other phone", async () => {
    const { user, mover } = await newMover(server);
    const other = await phoneOf(server, user);
    count(mover, 3000);
    count(other, 5000);

    await changeGoal(mover, 12_000);
    await mover.sync();
    await other.sync();

    expect(todayOn(other)).toMatchObject({ steps: 5000, stepGoal: 12_000 });
  });
});

describe('the streak', () => {
  test('grows offline, from steps and sessions alike', async () => {
    const { mover } = await newMover(server);
    mover.phone.set({ isOnline: false });

    count(mover, 7999, { date: daysAgo(2) });
    count(mover, 8000, { date: daysAgo(1) });
    await mover.saveSession();

    expect(streakOn(mover).current).toBe(2);
  });

  test('is mended by an old session that arrives late, as on the server', async () => {
    const { user, mover } = await newMover(server);
    for (let days = 0; days < 20; days++) count(mover, 9000, { date: daysAgo(days) });
    count(mover, 9000, { date: daysAgo(21) });
    expect(streakOn(mover).current).toBe(20);

    await logSession(user, {
      startedAt: Date.now() - 20 * millisecondsInDay,
      localDate: daysAgo(20),
    });
    await mover.sync();

    expect(streakOn(mover).current).toBe(22);
    expect(streakOn(mover)).toEqual((await user.get('/streak')).body);
  });
});

describe('celebrating', () => {
  async function newBadgesOn({ account }) {
    const { badges } = account.habits;
    return badges.uncelebrated(await badges.fetch());
  }

  test('a new phone has nothing to say about old badges', async () => {
    const user = await server.signUp();
    await logSession(user);

    expect(await newBadgesOn(await phoneOf(server, user))).toEqual([]);
  });

  test('a badge stays new through a relaunch until it has been celebrated', async () => {
    const { user, mover } = await newMover(server);
    await newBadgesOn(mover);
    await logSession(user);
    await newBadgesOn(mover);

    mover.relaunch();

    expect(await newBadgesOn(mover)).toMatchObject([{ code: 'firstSession' }]);
  });

  test('a badge is celebrated once', async () => {
    const { user, mover } = await newMover(server);
    await newBadgesOn(mover);
    await logSession(user);

    mover.account.habits.badges.markCelebrated(await newBadgesOn(mover));
    mover.relaunch();

    expect(await newBadgesOn(mover)).toEqual([]);
  });
});
