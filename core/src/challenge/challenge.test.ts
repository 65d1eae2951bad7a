import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { parseDecimal } from '../input/numbers';
import { distanceToM } from '../units';
import { challengeDraftSchemaAt } from './draft';
import { challengeProgress, type ChallengeSession } from './progress';
import { challengeRemainder } from './remainder';
import { type ChallengeTerms, weeklyQuotas } from './terms';

const START_MS = Date.parse('2026-06-01T15:00:00Z');

const afterDays = (days: number) => START_MS + days * millisecondsInDay;
const instantAfter = (days: number) => new Date(afterDays(days)).toISOString();

const TEN_KM: ChallengeTerms = {
  kind: 'distance',
  activityType: 'run',
  targetValue: 10_000,
  startAt: instantAfter(0),
  deadline: instantAfter(14),
};
const THREE_A_WEEK: ChallengeTerms = { ...TEN_KM, kind: 'consistency', targetValue: 3 };

function runAfter(days: number, distanceM = 4000): ChallengeSession {
  const [startedAt, endedAt] = [instantAfter(days), instantAfter(days + 0.125)];
  return { type: 'run', startedAt, endedAt, distanceM, effortSeconds: null, unrankedReason: null };
}

function remainderAfter(days: number, terms: ChallengeTerms, runDays: number[]) {
  const runs = runDays.map((day) => runAfter(day));
  return challengeRemainder(terms, challengeProgress(terms, runs, null), afterDays(days));
}

test('a target typed as "10,5" km is 10.5 km', () => {
  const targetValue = distanceToM('metric', parseDecimal('10,5') ?? 0);
  const draft = challengeDraftSchemaAt(START_MS).parse({ ...TEN_KM, scope: 'solo', targetValue });
  expect(draft.targetValue).toBe(10_500);
});

test('a target in miles is reached to the whole metre', () => {
  const tenMiles = { ...TEN_KM, targetValue: distanceToM('imperial', 10) };
  expect(challengeProgress(tenMiles, [runAfter(1, 16_093)], null).share).toBe(1);
});

test.each([
  [14, [3, 3]],
  [13.4, [3, 3]],
  [14.4, [3, 3]],
  [19, [3, 3, 2]],
  [2, [3]],
])('three a week for %d days asks for %j', (days, quotas) => {
  expect(weeklyQuotas({ ...THREE_A_WEEK, deadline: instantAfter(days) })).toEqual(quotas);
});

describe('what it takes to finish', () => {
  test('the distance left is spread over the days left', () => {
    const remainder = remainderAfter(11.5, TEN_KM, [1]);
    expect(remainder).toEqual({ kind: 'distance', distanceM: 6000, dailyM: 2000 });
  });

  test("this week's missing sessions come first", () => {
    const remainder = remainderAfter(4, THREE_A_WEEK, [1]);
    expect(remainder).toMatchObject({ sessions: 2, week: 1, weeks: 2, until: afterDays(7) });
  });

  test('once a week is met, the next one is due', () => {
    const remainder = remainderAfter(4, THREE_A_WEEK, [1, 2, 3]);
    expect(remainder).toMatchObject({ sessions: 3, week: 2, from: afterDays(7) });
  });

  test('a week that ended short is named', () => {
    expect(remainderAfter(8, THREE_A_WEEK, [1, 2])).toEqual({ kind: 'missedWeek', week: 1 });
  });

  test('nothing is left once every week is met', () => {
    expect(remainderAfter(11, THREE_A_WEEK, [1, 2, 3, 7, 8, 9])).toEqual({ kind: 'done' });
  });

  test('a personal best names the time to beat', () => {
    const terms: ChallengeTerms = { ...TEN_KM, kind: 'personalBest' };
    const remainder = challengeRemainder(terms, challengeProgress(terms, [], 3000), START_MS);
    expect(remainder).toEqual({ kind: 'effort', distanceM: 10_000, secondsToBeat: 3000 });
  });

  test('time runs out at the deadline', () => {
    expect(remainderAfter(14, TEN_KM, [1])).toEqual({ kind: 'outOfTime' });
  });
});
