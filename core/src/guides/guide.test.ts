import { expect, test } from 'vitest';
import { readMeal } from './guide';

test.each([
  ['Lunch: Soup', 'Lunch', 'Soup'],
  ['Lunch: Soup: any kind', 'Lunch', 'Soup: any kind'],
  ['A banana at 10:30', null, 'A banana at 10:30'],
])('the meal "%s" is named %s', (meal, name, food) => {
  expect(readMeal(meal)).toEqual({ name, food });
});
