import { randomUUID } from 'node:crypto';
import { localDateOf } from '@wayfellow/core';
import { subDays } from 'date-fns/subDays';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { suiteServer } from '../support/suite-server';
import { sessionUpload } from '../support/uploads';
import { phoneOf } from './support/mover';

const server = await suiteServer();
const noon = new Date().setHours(12, 0, 0, 0);
const today = localDateOf(noon);
const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

const place = fc.constantFrom('thisPhone', 'elsewhere');
// These lie on both sides of the streak's checkpoint, a week back.
const daysAgo = fc.integer({ min: 0, max: 11 });
const anOuting = fc.record({
  daysAgo,
  type: fc.constantFrom('run', 'ride'),
  distanceM: fc.constantFrom(800, 1200, 1800),
  // The first is too fast for a run to be ranked.
  secondsPerKm: fc.constantFrom(100, 150, 200),
  savedOn: place,
  deletedOn: fc.option(place, { freq: 2 }),
});
const aCount = fc.record({ daysAgo, steps: fc.constantFrom(500, 8000, 12_000), countedOn: place });

const aHistoryInTwoOrders = fc
  .tuple(fc.array(anOuting, { minLength: 3, maxLength: 6 }), fc.array(aCount, { minLength: 6 }))
  .map(([outings, counts]) => [
    ...outings.map((outing, index) => ({ kind: 'save', index, ...outing })),
    ...outings.flatMap(({ deletedOn }, index) =>
      deletedOn ? { kind: 'delete', index, deletedOn } : [],
    ),
    ...counts.map((count) => ({ kind: 'count', ...count })),
    ...Array(3).fill({ kind: 'sync' }),
  ])
  .chain((acts) => {
    const order = fc.shuffledSubarray(acts, { minLength: acts.length });
    return fc.tuple(order, order);
  });

const ACTS = {
  async save({ mover, user, ids }, { index, daysAgo, type, distanceM, secondsPerKm, savedOn }) {
    const startedAt = subDays(noon, daysAgo).getTime() + index * 600_000;
    const outing = { type, distanceM, seconds: (distanceM * secondsPerKm) / 1000 };
    if (savedOn === 'elsewhere') {
      const upload = sessionUpload({ ...outing, startedAt, localDate: localDateOf(startedAt) });
      await user.put(`/sessions/${ids[index]}`, upload);
      return;
    }
    mover.wayfellow.device.newUuid = () => ids[index];
    mover.phone.clock.advance(startedAt - mover.phone.clock.now());
    mover.phone.set({ travelledM: 0 });
    await mover.saveSession(outing);
  },
  async delete({ mover, user, ids }, { index, deletedOn }) {
    if (deletedOn === 'elsewhere') await user.delete(`/sessions/${ids[index]}`);
    else mover.sessions.remove(ids[index]);
  },
  async count({ mover, user }, { daysAgo, steps, countedOn }) {
    const date = localDateOf(subDays(noon, daysAgo));
    if (countedOn === 'elsewhere') await user.put(`/steps/${date}`, { steps, stepGoal: 8000 });
    else mover.account.habits.stepDays.raise({ date, steps, stepGoal: 8000 });
  },
  async sync({ mover }) {
    mover.phone.set({ isOnline: true });
    await mover.sync();
    mover.phone.set({ isOnline: false });
  },
};

/** Plays the acts for a new user, whose phone is offline between syncs. */
async function outcomeOf(acts) {
  const user = await server.signUp();
  const mover = await phoneOf(server, user, { state: { timeZone } });
  const { records, streak } = mover.account.habits;
  const ids = acts.map(() => randomUUID());
  mover.phone.set({ isOnline: false });

  for (const act of [...acts, { kind: 'sync' }]) {
    await ACTS[act.kind]({ mover, user, ids }, act);
    // As Home does, which leaves a checkpoint for the next act to outdate.
    streak.asOf(today);
  }

  const recordsOf = (type) =>
    Object.entries(records.of(type)).map(([name, { value, startedAt }]) => [
      name,
      value,
      startedAt,
    ]);
  const outcome = {
    records: { run: recordsOf('run'), ride: recordsOf('ride') },
    streak: streak.asOf(today),
    streakOnServer: (await user.get('/streak')).body,
  };
  mover.phone.kill();
  return outcome;
}

test('any order of the same saves, pulls and deletions gives the same records and streak', async () => {
  await fc.assert(
    fc.asyncProperty(aHistoryInTwoOrders, async ([oneOrder, anotherOrder]) => {
      const outcome = await outcomeOf(oneOrder);

      expect(await outcomeOf(anotherOrder)).toEqual(outcome);
      expect(outcome.streak).toEqual(outcome.streakOnServer);
    }),
    { seed: 7, numRuns: 5, endOnFailure: true },
  );
});
