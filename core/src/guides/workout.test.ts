import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { foldRepeats, skipStep, stepAt, timedSeconds, WORKOUT_START } from './workout';

const RUN = { label: 'Run', seconds: 60 };
const WALK = { label: 'Walk', seconds: 120 };
const OPEN = { label: 'Stretch' };

const SEEDED = { seed: 1 };
const anySteps = fc.array(fc.constantFrom(RUN, WALK, OPEN), { minLength: 1, maxLength: 30 });
const timedSteps = fc.array(fc.constantFrom(RUN, WALK), { minLength: 1 });
const anySecond = fc.nat(1500);

describe('the step under way', () => {
  test.each([
    [0, 0, 60],
    [59, 0, 1],
    [60, 1, 120],
    [180, 2, null],
  ])('at second %i is number %i, with %s left', (seconds, index, remainingSeconds) => {
    expect(stepAt([RUN, WALK], WORKOUT_START, seconds)).toMatchObject({ index, remainingSeconds });
  });

  test('stays on an open step, and counts up', () => {
    expect(stepAt([RUN, OPEN, WALK], WORKOUT_START, 5060)).toEqual({
      index: 1,
      elapsedSeconds: 5000,
      remainingSeconds: null,
    });
  });

  test('is not undone by a clock that is set back past a skip', () => {
    expect(stepAt([RUN, WALK], { index: 1, atSeconds: 30 }, 10)).toMatchObject({
      index: 1,
      remainingSeconds: 120,
    });
  });

  test('accounts for every second so far', () => {
    const property = fc.property(anySteps, anySecond, (steps, seconds) => {
      const { index, elapsedSeconds } = stepAt(steps, WORKOUT_START, seconds);
      expect(timedSeconds(steps.slice(0, index)) + elapsedSeconds).toBe(seconds);
    });
    fc.assert(property, SEEDED);
  });

  test('is past the last exactly when the time is up', () => {
    const property = fc.property(timedSteps, anySecond, (steps, seconds) => {
      const isOver = stepAt(steps, WORKOUT_START, seconds).index === steps.length;
      expect(isOver).toBe(seconds >= timedSeconds(steps));
    });
    fc.assert(property, SEEDED);
  });
});

test('a skip gives the next step its whole time', () => {
  const property = fc.property(anySteps, anySecond, (steps, seconds) => {
    const index = Math.min(stepAt(steps, WORKOUT_START, seconds).index + 1, steps.length);
    const anchor = skipStep(steps, WORKOUT_START, seconds);
    expect(stepAt(steps, anchor, seconds)).toEqual({
      index,
      elapsedSeconds: 0,
      remainingSeconds: steps[index]?.seconds ?? null,
    });
  });
  fc.assert(property, SEEDED);
});

describe('folding repeats', () => {
  test('makes one block of rounds that come back to back', () => {
    expect(foldRepeats([OPEN, RUN, WALK, RUN, WALK, RUN])).toEqual([
      { rounds: 1, steps: [OPEN] },
      { rounds: 2, steps: [RUN, WALK] },
      { rounds: 1, steps: [RUN] },
    ]);
  });

  test('loses no step and adds none', () => {
    const unfold = ({ rounds, steps }) => Array(rounds).fill(steps).flat();
    const property = fc.property(anySteps, (steps) => {
      expect(foldRepeats(steps).flatMap(unfold)).toEqual(steps);
    });
    fc.assert(property, SEEDED);
  });
});
