import fc from 'fast-check';
import { expect, test } from 'vitest';
import { weightIn, weightToKg } from '../units';
import {
  displayNameSchema,
  routeNameSchema,
  sessionTitleSchema,
  stepGoalSchema,
  weightKgSchema,
} from './fields';
import { parseDecimal } from './numbers';

test.each(['9,3,5', '7', '935'])('a weight typed as %j is refused with the range', (typed) => {
  expect(weightKgSchema.safeParse(parseDecimal(typed)).error?.issues).toMatchObject([
    { message: 'Enter a weight from 20 to 400 kg (45 to 881 lb).' },
  ]);
});

test('a weight typed in pounds reads back as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 450, max: 8810 }), (tenths) => {
      const storedKg = weightKgSchema.parse(weightToKg('imperial', tenths / 10));
      expect(Math.round(weightIn('imperial', storedKg) * 10)).toBe(tenths);
    }),
    { seed: 1 },
  );
});

test.each([0, 8000.5, 100_001, NaN])('a step goal of %d is refused with the range', (goal) => {
  expect(stepGoalSchema.safeParse(goal).error?.issues).toMatchObject([
    { message: 'Enter a step goal from 100 to 100,000.' },
  ]);
});

test.each([
  { field: 'display name', schema: displayNameSchema, min: 2, max: 30 },
  { field: 'route name', schema: routeNameSchema, min: 1, max: 40 },
])('a $field has $min to $max characters', ({ schema, min, max }) => {
  const fits = (length: number) => schema.safeParse('a'.repeat(length)).success;
  expect([min - 1, min, max, max + 1].filter(fits)).toEqual([min, max]);
});

test('a blank title is no title', () => {
  expect(sessionTitleSchema.parse('  ')).toBeNull();
});
