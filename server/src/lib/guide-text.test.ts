import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDays, readSteps, readWeeks } from './guide-text';

test('a repeat is written out step by step', () => {
  const labels = readSteps('5 min: Warm up\nRepeat 2\n  1 min: Run\n  90 sec: Walk').map(
    ({ label }) => label,
  );
  expect(labels).toEqual(['Warm up', 'Run', 'Walk', 'Run', 'Walk']);
});

test('an open step has no time', () => {
  expect(readSteps('Open: Stretch')).toEqual([{ label: 'Stretch' }]);
});

test.each(['90 sec: Run', '1.5 min: Run', '1,5 Minutes : Run', '\r\n 90SECS:Run \r\n'])(
  '%j is a step of 90 seconds',
  (text) => {
    expect(readSteps(text)).toEqual([{ label: 'Run', seconds: 90 }]);
  },
);

test('a repeat whose steps are not indented is a mistake', () => {
  expect(() => readSteps('Repeat 2\n1 min: Run')).toThrow('found "Repeat 2"');
});

test('a step indented under another step is a mistake', () => {
  expect(() => readSteps('1 min: Run\n  1 min: Walk')).toThrow('above indented steps');
});

test('a missed day is a mistake', () => {
  expect(() => readDays('Day 1\n  Soup\nDay 3\n  Stew')).toThrow('Expected "Day 2"');
});

test("a week's focus is optional", () => {
  expect(readWeeks('Week 1: Settle in\n\teasy-30\nweek 2\n\tEasy-40')).toEqual([
    { week: 1, focus: 'Settle in', workoutIds: ['easy-30'] },
    { week: 2, focus: '', workoutIds: ['easy-40'] },
  ]);
});

test('any steps that are written down read back the same', () => {
  const label = fc
    .string({ unit: 'grapheme' })
    .map((text) => text.trim())
    .filter(Boolean);
  const step = fc.record({ label, seconds: fc.integer({ min: 1, max: 7200 }) });
  const readsBack = fc.property(fc.array(step), (steps) => {
    const text = steps.map((each) => `${each.seconds} sec: ${each.label}`).join('\n');
    expect(readSteps(text)).toEqual(steps);
  });
  fc.assert(readsBack, { seed: 1 });
});
