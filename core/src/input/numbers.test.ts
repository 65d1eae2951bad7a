import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDecimal, parseWholeNumber } from './numbers';

test.each(['93,5', ' 93.5 ', '９３．５', '٩٣٫٥', '\u200f93,50'])('%j is 93.5', (typed) => {
  expect(parseDecimal(typed)).toBe(93.5);
});

test.each(['9,3,5', '1,000.5', '9 3', '-5', '1e2', '0x50', '.', 'heavy'])(
  '%j is no decimal',
  (typed) => {
    expect(parseDecimal(typed)).toBeNaN();
  },
);

test.each([parseDecimal, parseWholeNumber])('%o reads nothing as unset', (parse) => {
  expect(parse('  ')).toBeNull();
});

test('a count reads the same however a locale groups it', () => {
  const anyLocale = fc.constantFrom('en', 'de', 'fr', 'de-CH', 'en-IN', 'ar-EG', 'fa', 'bn', 'my');
  fc.assert(
    fc.property(fc.nat(), anyLocale, (count, locale) => {
      expect(parseWholeNumber(count.toLocaleString(locale))).toBe(count);
    }),
    { seed: 1 },
  );
});

test.each(['8000.5', '80,00', '8k'])('%j is no count', (typed) => {
  expect(parseWholeNumber(typed)).toBeNaN();
});
