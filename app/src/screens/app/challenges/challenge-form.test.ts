import { weeklyQuotas } from '@wayfellow/core';
import { expect, test } from 'vitest';
import { challengeFormSchema, CUSTOM_DISTANCE, templateFor } from './challenge-form';

const NOW = new Date('2026-06-10T15:00').getTime();

function submit(kind, typed = {}, units = 'metric') {
  const fields = { ...templateFor(kind, NOW), usualDistance: CUSTOM_DISTANCE, ...typed };
  return challengeFormSchema(units, NOW).safeParse(fields);
}

test.each(['distance', 'consistency', 'personalBest'])(
  'the %s template is ready as it is',
  (kind) => {
    expect(challengeFormSchema('metric', NOW).safeParse(templateFor(kind, NOW)).success).toBe(true);
  },
);

test.each(['distance', 'personalBest'])('"10,5" km is 10.5 km in a %s challenge', (kind) => {
  expect(submit(kind, { targetValue: '10,5' }).data.targetValue).toBe(10_500);
});

test('an imperial mover types miles', () => {
  expect(submit('distance', { targetValue: '10' }, 'imperial').data.targetValue).toBeCloseTo(
    16_093.44,
  );
});

test('a deadline is the end of the chosen day on this phone', () => {
  const { deadline } = submit('distance', { deadline: new Date('2026-06-10T08:00') }).data;
  expect(new Date(deadline)).toEqual(new Date('2026-06-10T23:59:59.999'));
});

test('two sessions for three weeks asks for two in each', () => {
  const { data } = submit('consistency', { targetValue: '2', weeks: '3' });
  expect(weeklyQuotas(data)).toEqual([2, 2, 2]);
});

test.each([
  ['distance', 'deadline', new Date('2026-06-09T12:00'), 'That deadline has passed'],
  ['distance', 'targetValue', '0', 'from 0.1 to 20,000 km'],
  ['distance', 'targetValue', '999999', 'from 0.1 to 20,000 km'],
  ['distance', 'targetValue', '', 'as a number'],
  ['distance', 'targetValue', '1,500', 'two ways'],
  ['personalBest', 'targetValue', '600', 'for one session'],
  ['consistency', 'targetValue', '2,5', 'whole number of sessions'],
  ['consistency', 'weeks', '0', 'whole number of weeks'],
  ['consistency', 'weeks', 'many', 'whole number of weeks'],
])('a %s challenge with the %s "%s" is refused at that field', (kind, field, typed, cause) => {
  expect(submit(kind, { [field]: typed }).error.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(cause) },
  ]);
});
