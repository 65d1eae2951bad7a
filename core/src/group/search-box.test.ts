import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween } from '../track/geo';
import { leastMetresTo, mostMetresTo } from './search-box';

const ONE_DEGREE_M = 111_195;

const degreesUpTo = (most) => fc.integer({ min: -most * 100, max: most * 100 }).map((n) => n / 100);
const threeInOrder = (any) => fc.tuple(any, any, any).map((three) => three.sort((a, b) => a - b));

const anyPlace = fc.record({ lat: degreesUpTo(90), lng: degreesUpTo(180) });
const anyPlaceInBox = fc
  .tuple(threeInOrder(degreesUpTo(90)), threeInOrder(degreesUpTo(180)))
  .map(([[south, lat, north], [west, lng, east]]) => ({
    place: { lat, lng },
    box: { south, north, west, east },
  }));

test('a box is no distance from a place inside it', () => {
  expect(leastMetresTo({ lat: 1, lng: 1 }, { south: 0, north: 2, west: 0, east: 2 })).toBe(0);
});

test('a box just over the antimeridian is near', () => {
  const box = { south: -1, north: 1, west: -180, east: -178 };
  expect(leastMetresTo({ lat: 0, lng: 179 }, box)).toBeCloseTo(ONE_DEGREE_M, 0);
});

test('a box just over the pole is near', () => {
  const box = { south: 88, north: 90, west: -171, east: -169 };
  expect(leastMetresTo({ lat: 89, lng: 10 }, box)).toBeCloseTo(ONE_DEGREE_M, 0);
});

test('no place in a box is nearer than its least distance', () => {
  fc.assert(
    fc.property(
      anyPlace,
      anyPlaceInBox,
      (from, { place, box }) => metresBetween(from, place) >= leastMetresTo(from, box) - 0.5,
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('no place in a box is farther than its most distance', () => {
  fc.assert(
    fc.property(
      anyPlace,
      anyPlaceInBox,
      (from, { place, box }) => metresBetween(from, place) <= mostMetresTo(from, box) + 0.5,
    ),
    { seed: 2, numRuns: 2000 },
  );
});
