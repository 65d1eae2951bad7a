import { expect, test } from 'vitest';
import { Outing, OUTING_START } from '../../../test/support/outing';
import { instantAtDistance } from './progress';

const KM = { east: 1000, seconds: 300 };

function secondsToReach(outing: Outing, distanceM: number): number | null {
  const instant = instantAtDistance(outing.measure(), distanceM);
  return instant === null ? null : Math.round((instant - OUTING_START) / 1000);
}

test('running on past the line costs nothing', () => {
  expect(secondsToReach(new Outing().go(KM).go(KM), 1000)).toBe(300);
});

test('standing on the line costs nothing', () => {
  expect(secondsToReach(new Outing().go(KM).stand(120), 1000)).toBe(300);
});

test('the time to a distance includes pauses', () => {
  expect(secondsToReach(new Outing().go(KM).pause({ seconds: 60 }).go(KM), 1500)).toBe(510);
});

test('a distance just out of reach has no time', () => {
  expect(secondsToReach(new Outing().go(KM), 1002)).toBeNull();
});
