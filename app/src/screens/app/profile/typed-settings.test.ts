import fc from 'fast-check';
import { expect, test } from 'vitest';
import { typedStepGoalSchema, typedWeightSchema, weightAsTyped } from './typed-settings';

test.each(['10000', '10,000', '10.000', ' 10 000 '])('"%s" is a goal of ten thousand', (typed) => {
  expect(typedStepGoalSchema.parse(typed)).toBe(10_000);
});

test.each(['', 'lots', '99', '100001'])('a goal of "%s" is refused with the range', (typed) => {
  expect(() => typedStepGoalSchema.parse(typed)).toThrow('from 100 to 100,000');
});

test('a blank weight clears it', () => {
  expect(typedWeightSchema('metric').parse(' ')).toBeNull();
});

test('a weight typed in pounds reads back as typed', () => {
  const pounds = fc
    .integer({ min: 450, max: 8810 })
    .map((tenths) => (tenths / 10).toLocaleString());
  const readBack = (typed) => weightAsTyped('imperial', typedWeightSchema('imperial').parse(typed));
  fc.assert(
    fc.property(pounds, (typed) => readBack(typed) === typed),
    { seed: 7 },
  );
});
