import fc from 'fast-check';
import { expect, test } from 'vitest';
import { metresBetween, offsetFrom, pointAtOffset } from './geo';
import { drawZoneShift, hideEnds, MAX_HIDDEN_M, MIN_HIDDEN_M } from './hidden-ends';

const HOME = { lat: 55.95, lng: -3.17 };
const CENTRED = { x: 0, y: 0 };

const lineThrough = (places, origin = HOME) =>
  places.map(([x, y]) => pointAtOffset(origin, { x, y }));

function inMetres(pieces) {
  const place = ({ x, y }) => [Math.round(x) + 0, Math.round(y) + 0];
  return pieces.map((piece) => piece.map((point) => place(offsetFrom(HOME, point))));
}

const fromNearerEnd = (line, point) =>
  Math.min(metresBetween(line[0], point), metresBetween(line.at(-1), point));

function drawnPoints(piece) {
  return piece.slice(1).flatMap((to, index) => {
    const { x, y } = offsetFrom(piece[index], to);
    return Array.from({ length: 101 }, (_, step) =>
      pointAtOffset(piece[index], { x: (x * step) / 100, y: (y * step) / 100 }),
    );
  });
}

const metres = fc.integer({ min: -1500, max: 1500 });
const origins = fc.constantFrom(HOME, { lat: -16.8, lng: 179.999 }, { lat: 78.2, lng: 15.6 });
const lines = fc
  .tuple(fc.array(fc.tuple(metres, metres), { minLength: 2 }), origins)
  .map(([places, origin]) => lineThrough(places, origin));
const chance = fc.double({ min: 0, max: 1, noNaN: true });
const shifts = fc.tuple(chance, chance).map(([...draws]) => drawZoneShift(() => draws.pop()));

test('a line of two points loses both ends and keeps its middle', () => {
  const line = lineThrough([
    [0, 0],
    [0, 2000],
  ]);
  expect(inMetres(hideEnds(line, CENTRED))).toEqual([
    [
      [0, 300],
      [0, 1700],
    ],
  ]);
});

test('a leg that passes the start midway is cut in two', () => {
  const line = lineThrough([0, 1000, -2000].map((y) => [0, y]));
  const northings = inMetres(hideEnds(line, CENTRED)).map((piece) => piece.map(([, y]) => y));
  expect(northings).toEqual([
    [300, 1000, 300],
    [-300, -1700],
  ]);
});

test('the cuts are not centred on the start', () => {
  const line = lineThrough([0, 1000, -1000, 0].map((y) => [0, y]));
  const cuts = inMetres(hideEnds(line, { x: 0, y: 60 })).map(([[, y]]) => y);
  expect(cuts).toEqual([360, -240]);
});

test('nothing is left of a walk round the block', () => {
  expect(hideEnds(lineThrough([0, 150, 150, 0].map((y) => [0, y])), CENTRED)).toEqual([]);
});

test('no line is drawn within 200 m of either end', () => {
  const staysAway = (line, shift) =>
    hideEnds(line, shift)
      .flatMap(drawnPoints)
      .every((point) => fromNearerEnd(line, point) > MIN_HIDDEN_M);
  fc.assert(fc.property(lines, shifts, staysAway), { seed: 1, numRuns: 500 });
});

test('every point well over 400 m from both ends is kept', () => {
  function keepsTheRest(line, shift) {
    const kept = hideEnds(line, shift).flat();
    return line.every(
      (point) => fromNearerEnd(line, point) < MAX_HIDDEN_M + 5 || kept.includes(point),
    );
  }
  fc.assert(fc.property(lines, shifts, keepsTheRest), { seed: 1, numRuns: 500 });
});
