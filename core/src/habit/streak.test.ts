import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addLocalDays } from '../dates';
import { streakOf } from './streak';

const TODAY = '2028-03-02';

const daysAgo = (days: number) => addLocalDays(TODAY, -days);
const streakFrom = (...ages: number[]) =>
  streakOf({ sessionDates: ages.map(daysAgo), stepDays: [] }, TODAY);

test("an unfinished today doesn't break it", () => {
  expect(streakFrom(3, 2, 1).current).toBe(3);
});

test('a missed day ends the current streak and leaves the longest', () => {
  expect(streakFrom(4, 3, 2)).toEqual({ current: 0, longest: 3, lastActiveDate: '2028-02-29' });
});

test("a session dated tomorrow doesn't hide the streak up to yesterday", () => {
  expect(streakFrom(3, 2, 1, -1).current).toBe(3);
});

test.each([
  [7999, 0],
  [8000, 1],
])('%i steps towards a goal of 8000 make a streak of %i', (steps, current) => {
  const stepDays = [{ date: TODAY, steps, stepGoal: 8000 }];
  expect(streakOf({ sessionDates: [], stepDays }, TODAY).current).toBe(current);
});

test('the current streak is the days that one can count back without a gap', () => {
  const property = fc.property(fc.array(fc.nat(8), { maxLength: 20 }), (ages) => {
    const latest = ages.includes(0) ? 0 : 1;
    let days = 0;
    while (ages.includes(latest + days)) days += 1;
    expect(streakFrom(...ages).current).toBe(days);
  });
  fc.assert(property, { seed: 4 });
});

test('carrying on from an earlier result gives the same as counting every day', () => {
  const property = fc.property(fc.array(fc.nat(8)), fc.nat(8), (ages, splitAge) => {
    const dated = (some: number[]) => ({ sessionDates: some.map(daysAgo), stepDays: [] });
    const earlier = streakOf(dated(ages.filter((age) => age > splitAge)), daysAgo(splitAge));
    const since = dated(ages.filter((age) => age <= splitAge));
    expect(streakOf(since, TODAY, earlier)).toEqual(streakFrom(...ages));
  });
  fc.assert(property, { seed: 4 });
});
