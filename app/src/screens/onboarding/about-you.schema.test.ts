import { expect, test } from 'vitest';
import { aboutYouSchema } from './about-you.schema';

const typed = { displayName: 'Sam', units: 'metric', weight: '' };

test('a blank weight is left unset', () => {
  expect(aboutYouSchema.parse(typed).weight).toBeNull();
});

test('a weight may have a decimal comma', () => {
  expect(aboutYouSchema.parse({ ...typed, weight: '93,5' }).weight).toBe(93.5);
});

test('a weight in pounds is kept in kilograms', () => {
  expect(aboutYouSchema.parse({ ...typed, units: 'imperial', weight: '154' }).weight).toBe(69.85);
});

test('each field gets its own error at once', () => {
  const { error } = aboutYouSchema.safeParse({ ...typed, displayName: 'S', weight: '9,3,5' });

  expect(error?.issues.map((issue) => issue.path)).toEqual([['displayName'], ['weight']]);
});
