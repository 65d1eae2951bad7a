import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween } from '../track/geo';
import { boxesAround } from './search-box';

const anyPlace = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100),
  lng: fc.integer({ min: -18_000, max: 18_000 }).map((hundredths) => hundredths / 100),
});

test('at 60° north a box spans twice as much longitude as latitude', () => {
  expect(boxesAround({ lat: 60, lng: 10 }, 111_195)).toEqual([
    {
      south: expect.closeTo(59),
      north: expect.closeTo(61),
      west: expect.closeTo(8),
      east: expect.closeTo(12),
    },
  ]);
});

test('a box splits at the antimeridian', () => {
  expect(boxesAround({ lat: 0, lng: 179.5 }, 111_195)).toMatchObject([
    { west: expect.closeTo(178.5), east: 180 },
    { west: -180, east: expect.closeTo(-179.5) },
  ]);
});

test('a box over a pole takes in every longitude', () => {
  expect(boxesAround({ lat: 89.9, lng: 10 }, 20_000)).toMatchObject([{ west: -180, east: 180 }]);
});

test('any place within the radius is in a box', () => {
  fc.assert(
    fc.property(anyPlace, anyPlace, (centre, { lat, lng }) =>
      boxesAround(centre, metresBetween(centre, { lat, lng }) + 1).some(
        (box) => lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east,
      ),
    ),
    { seed: 1, numRuns: 2000 },
  );
});
