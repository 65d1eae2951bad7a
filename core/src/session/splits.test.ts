import { expect, test } from 'vitest';
import { Outing } from '../../../test/support/outing';
import { DISTANCE_UNIT_M } from '../units';
import { splits } from './splits';

const KM = { east: 1000, seconds: 300 };

function splitsOf(outing: Outing, splitM = 1000): string[] {
  return splits(outing.measure(), splitM).map(
    (split) => `${Math.round(split.distanceM)} m in ${Math.round(split.movingSeconds)} s`,
  );
}

test('each kilometre has its own time, and the rest comes last', () => {
  const outing = new Outing().go(KM).go({ east: 1500, seconds: 360 });
  expect(splitsOf(outing)).toEqual(['1000 m in 300 s', '1000 m in 240 s', '500 m in 120 s']);
});

test('splits can be miles', () => {
  const miles = splitsOf(new Outing().go(KM).go(KM), DISTANCE_UNIT_M.imperial);
  expect(miles).toEqual(['1609 m in 483 s', '391 m in 117 s']);
});

test('a pause adds nothing to its split', () => {
  const outing = new Outing().go(KM).pause({ seconds: 600 }).go(KM);
  expect(splitsOf(outing, 2000)).toEqual(['2000 m in 600 s']);
});

test('a few steps past the last kilometre are no split', () => {
  expect(splitsOf(new Outing().go(KM).go({ east: 4 }))).toEqual(['1000 m in 300 s']);
});

test('a session with no distance has no splits', () => {
  expect(splitsOf(new Outing())).toEqual([]);
});
