import fc from 'fast-check';
import { expect, test } from 'vitest';
import { beginPlan, continueFrom, planEntries, tickOff } from './plan';

const planOf = (weeks) => ({
  weeks: weeks.map((workoutIds, index) => ({ week: index + 1, workoutIds })),
});

const PLAN = planOf([['easy', 'easy', 'long'], ['hills']]);
const START = beginPlan('plan');

const after = (...workoutIds) =>
  workoutIds.reduce((progress, id) => tickOff(PLAN, progress, id), START);
const statuses = (progress, plan = PLAN) => planEntries(plan, progress).map(({ status }) => status);
const nextOf = (plan, progress) =>
  planEntries(plan, progress).find(({ status }) => status === 'next');

const SEEDED = { seed: 1 };
const anyWorkout = fc.constantFrom('easy', 'long', 'hills');
const anyPlan = fc.array(fc.array(anyWorkout, { minLength: 1 }), { minLength: 1 }).map(planOf);

test('a workout that comes twice in a week is ticked off once', () => {
  expect(statuses(after('easy'))).toEqual(['done', 'next', 'ahead', 'ahead']);
});

test("a week's workouts count in any order", () => {
  expect(statuses(after('long'))).toEqual(['next', 'ahead', 'done', 'ahead']);
});

test("a later week's workout ticks nothing off", () => {
  expect(after('hills')).toEqual(START);
});

test('skipping ahead keeps the ticks so far', () => {
  const progress = continueFrom(after('easy'), { week: 2, slot: 1 });
  expect(statuses(progress)).toEqual(['done', 'skipped', 'skipped', 'next']);
});

test('skipping ahead keeps a tick that was earned early', () => {
  const progress = continueFrom(after('long'), { week: 1, slot: 2 });
  expect(statuses(progress)).toEqual(['skipped', 'next', 'done', 'ahead']);
});

test('going back to a done workout clears the ticks from there on', () => {
  const progress = continueFrom(after('easy', 'easy', 'long'), { week: 1, slot: 2 });
  expect(statuses(progress)).toEqual(['done', 'next', 'ahead', 'ahead']);
});

test('a workout that staff take out of a past week moves nobody', () => {
  const edited = planOf([['easy', 'long'], ['hills']]);
  expect(nextOf(edited, after('easy', 'easy', 'long')).workoutId).toBe('hills');
});

test('doing each workout in turn completes any plan', () => {
  const property = fc.property(anyPlan, (plan) => {
    const workoutIds = plan.weeks.flatMap((week) => week.workoutIds);
    const progress = workoutIds.reduce((soFar, id) => tickOff(plan, soFar, id), START);
    expect(statuses(progress, plan)).toEqual(workoutIds.map(() => 'done'));
  });
  fc.assert(property, SEEDED);
});

test('any place can be made the next, whatever was done before', () => {
  const property = fc.property(anyPlan, fc.array(anyWorkout), fc.nat(), (plan, saved, pick) => {
    const progress = saved.reduce((soFar, id) => tickOff(plan, soFar, id), START);
    const entries = planEntries(plan, progress);
    const { place } = entries[pick % entries.length];
    expect(nextOf(plan, continueFrom(progress, place)).place).toEqual(place);
  });
  fc.assert(property, SEEDED);
});
