import { expect, test } from 'vitest';
import { nearestSample, valueRange } from './chart-samples';

const every100M = (...values: number[]) =>
  values.map((value, index) => ({ distanceM: (index + 1) * 100, value }));

test('a flat road is not stretched to look like hills', () => {
  expect(valueRange(every100M(99, 101, 100), 30)).toEqual({ low: 85, high: 115 });
});

test('the axis of a very slow walk stops at zero', () => {
  expect(valueRange(every100M(0.1, 0.2), 1).low).toBe(0);
});

test('the axis follows a route below sea level', () => {
  expect(valueRange(every100M(-400, -300), 30)).toEqual({ low: -410, high: -290 });
});

test('a finger past the end of the chart reads its last point', () => {
  expect(nearestSample(every100M(5, 6, 7), 900).value).toBe(7);
});
