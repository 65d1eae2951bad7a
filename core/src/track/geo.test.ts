import { expect, test } from 'vitest';
import { lineLengthM, metresBetween, offsetFrom } from './geo';

const DEGREE_M = 111_195;

test('a degree of latitude is 111.2 km', () => {
  expect(metresBetween({ lat: 50, lng: 8 }, { lat: 51, lng: 8 })).toBeCloseTo(DEGREE_M, 0);
});

test('longitude shrinks to half at 60° north', () => {
  const distanceM = metresBetween({ lat: 60, lng: 0 }, { lat: 60, lng: 0.01 });
  expect(distanceM).toBeCloseTo(DEGREE_M / 200, 1);
});

test('a line’s length is the sum of its legs', () => {
  const outAndBack = [0, 1, 0].map((lat) => ({ lat, lng: 0 }));
  expect(lineLengthM(outAndBack)).toBeCloseTo(2 * DEGREE_M, 0);
});

test('a point just across the antimeridian lies just to the east', () => {
  const { x } = offsetFrom({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });
  expect(x).toBeCloseTo(DEGREE_M, 0);
});
