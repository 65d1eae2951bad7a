import type { LatLng } from '@wayfellow/core';
import fc from 'fast-check';
import { assert, expect, test } from 'vitest';
import {
  boundsOf,
  fitViewport,
  pixelsApart,
  toLatLng,
  toPathData,
  toPixel,
  type Viewport,
} from './projection';

const SIZE = { width: 300, height: 200 };
const PADDING = 20;

function viewportAround(points: LatLng[]): Viewport {
  const bounds = boundsOf(points);
  assert(bounds);
  return fitViewport(bounds, SIZE, PADDING);
}

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const anywhere = fc.record({ lat: between(-80, 80), lng: between(-180, 180) });

test('every point of a track is drawn inside the padding', () => {
  const nearby = fc.record({ lat: between(-1, 1), lng: between(-1, 1) });
  fc.assert(
    fc.property(anywhere, fc.array(nearby, { minLength: 1 }), (home, offsets) => {
      const points = offsets.map(({ lat, lng }) => ({ lat: home.lat + lat, lng: home.lng + lng }));
      const viewport = viewportAround(points);

      for (const { x, y } of points.map((point) => toPixel(viewport, point))) {
        expect(Math.min(x, SIZE.width - x, y, SIZE.height - y)).toBeGreaterThan(PADDING - 0.01);
      }
    }),
    { seed: 1 },
  );
});

test('a tapped pixel becomes the point that is drawn there', () => {
  const anyPixel = fc.record({ x: between(0, SIZE.width), y: between(0, SIZE.height) });
  fc.assert(
    fc.property(anywhere, anyPixel, (centre, pixel) => {
      const viewport = { ...SIZE, centre, metresPerPixel: 500 };

      const drawn = toPixel(viewport, toLatLng(viewport, pixel));

      expect(Math.hypot(drawn.x - pixel.x, drawn.y - pixel.y)).toBeCloseTo(0);
    }),
    { seed: 1 },
  );
});

test('a track heading east over the antimeridian is drawn from left to right', () => {
  const start = { lat: -16.8, lng: 179.99 };
  const end = { lat: -16.8, lng: -179.99 };

  const viewport = viewportAround([start, end]);

  expect(toPathData(viewport, [[start, end]])).toBe('M20.0 100.0L280.0 100.0');
});

test('a square block in Oslo is drawn square', () => {
  const southWest = { lat: 59.995, lng: 10 };
  const northEast = { lat: 60.005, lng: 10.02 };

  const viewport = viewportAround([southWest, northEast]);

  expect(toPathData(viewport, [[southWest, northEast]])).toBe('M70.0 180.0L230.0 20.0');
});

test('nothing is drawn between two segments', () => {
  const lineAt = (lat: number) => [0, 0.01].map((lng) => ({ lat, lng }));
  const lines = [lineAt(0), lineAt(0.01)];

  const path = toPathData(viewportAround(lines.flat()), lines);

  expect(path.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
});

test('no point moves further between two viewports than they are apart', () => {
  const nearby = fc.record({ lat: between(50, 50.01), lng: between(8, 8.01) });
  fc.assert(
    fc.property(nearby, nearby, nearby, (point, second, third) => {
      const before = viewportAround([point, second]);
      const after = viewportAround([point, second, third]);
      const [from, to] = [toPixel(before, point), toPixel(after, point)];

      const moved = Math.max(Math.abs(to.x - from.x), Math.abs(to.y - from.y));
      expect(moved).toBeLessThan(pixelsApart(before, after) + 0.1);
    }),
    { seed: 1 },
  );
});
