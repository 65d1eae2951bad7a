import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import { challengeBuilders, DAY_MS, HOUR_MS, seenBy } from '../support/challenges';
import { suiteServer } from '../support/suite-server';
import { sessionUpload } from '../support/uploads';

const server = await suiteServer({ clock: new SimulatedClock({ speed: 0 }) });
const { fromNow, setChallenge } = challengeBuilders(server);

describe('any order of the same uploads, replays and deletions', () => {
  const outings = fc.array(
    fc.record({
      hoursAgo: fc.integer({ min: 1, max: 120 }),
      distanceM: fc.integer({ min: 900, max: 1400 }),
      seconds: fc.integer({ min: 150, max: 330 }),
      isDeleted: fc.boolean(),
    }),
    { minLength: 3, maxLength: 7 },
  );
  const writesOf = (outing) =>
    ['put', 'put', ...(outing.isDeleted ? ['delete'] : [])].map((method) => ({ method, outing }));
  const shuffledWrites = outings
    .map((all) => all.flatMap(writesOf))
    .chain((writes) => fc.shuffledSubarray(writes, { minLength: writes.length }));

  async function outcomeOf(writes) {
    const ana = await server.signUp();
    const startAt = fromNow(-3 * DAY_MS);
    const kinds = [
      { targetValue: 2000 },
      { kind: 'consistency', targetValue: 2 },
      { kind: 'personalBest', targetValue: 1000 },
      { kind: 'personalBest', targetValue: 1100 },
    ];
    const challenges = [];
    for (const kind of kinds) challenges.push(await setChallenge(ana, { ...kind, startAt }));

    const paths = new Map(writes.map(({ outing }) => [outing, `/sessions/${randomUUID()}`]));
    for (const { method, outing } of writes) {
      const { hoursAgo, distanceM, seconds } = outing;
      const startedAt = fromNow(-hoursAgo * HOUR_MS);
      if (method === 'delete') await ana.delete(paths.get(outing));
      else await ana.put(paths.get(outing), sessionUpload({ startedAt, distanceM, seconds }));
    }

    const seen = await Promise.all(challenges.map((challenge) => seenBy(ana, challenge)));
    const { body: streak } = await ana.get('/streak');
    return { streak, progress: seen.map(({ progress }) => progress) };
  }

  test('gives the streak and progress of uploading only the kept sessions, in turn', async () => {
    const property = fc.asyncProperty(shuffledWrites, async (writes) => {
      const tidyWrites = [...new Set(writes.map(({ outing }) => outing))]
        .filter(({ isDeleted }) => !isDeleted)
        .sort((a, b) => b.hoursAgo - a.hoursAgo)
        .map((outing) => ({ method: 'put', outing }));
      expect(await outcomeOf(writes)).toEqual(await outcomeOf(tidyWrites));
    });
    await fc.assert(property, { seed: 4, numRuns: 10 });
  });
});
