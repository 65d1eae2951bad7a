import { expect, test } from 'vitest';
import {
  averageSpeedMps,
  distanceIn,
  distanceToM,
  heightIn,
  paceIn,
  speedIn,
  weightIn,
} from './units';

test('a marathon is 26.2 miles', () => {
  expect(distanceIn('imperial', 42_195)).toBeCloseTo(26.22);
});

test('ten miles are 16,093 m', () => {
  expect(distanceToM('imperial', 10)).toBeCloseTo(16_093.44);
});

test('100 m of climb is 328 feet', () => {
  expect(heightIn('imperial', 100)).toBeCloseTo(328.08);
});

test('70 kg is 154 pounds', () => {
  expect(weightIn('imperial', 70)).toBeCloseTo(154.32);
});

test.each([
  ['metric', 36],
  ['imperial', 22.37],
] as const)('10 m/s in %s units is %d an hour', (units, speed) => {
  expect(speedIn(units, 10)).toBeCloseTo(speed);
});

test('300 s a kilometre is 483 s a mile', () => {
  expect(paceIn('imperial', 1000 / 300)).toBeCloseTo(482.8);
});

test.each([
  { distanceM: 0, movingSeconds: 5 },
  { distanceM: 20, movingSeconds: 0 },
])('$distanceM m in $movingSeconds moving seconds has no pace', (moved) => {
  expect(paceIn('metric', averageSpeedMps(moved))).toBeNull();
});
