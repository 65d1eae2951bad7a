import { expect, test } from 'vitest';
import { Outing } from '../../../test/support/outing';
import { bestEfforts, fastestSeconds } from './efforts';

const EASY = { east: 700, seconds: 280 };
const BRISK = { east: 500, seconds: 120 };

test('a session has a best effort for each distance that it covers', () => {
  const run = new Outing().go({ east: 5000, seconds: 1500 }).measure();
  expect(bestEfforts(run)).toEqual({ km: 300, mile: 483, fiveKm: 1500 });
});

test('the fastest kilometre may start anywhere', () => {
  const run = new Outing().go(EASY).go(BRISK).go(BRISK).go(EASY).measure();
  expect(fastestSeconds(run, 1000)).toBe(240);
});

test.each([
  ['end', [BRISK, EASY]],
  ['start', [EASY, BRISK]],
])('an effort may %s between two fixes', (_, legs) => {
  const run = legs.reduce((outing, leg) => outing.tunnel(leg), new Outing()).measure();
  expect(fastestSeconds(run, 1000)).toBe(320);
});

test('the clock runs through a pause', () => {
  const run = new Outing().go(BRISK).pause({ seconds: 100 }).go(BRISK).measure();
  expect(fastestSeconds(run, 1000)).toBe(340);
});

test('the clock runs through a stop', () => {
  const run = new Outing().go(BRISK).stand(100).go(BRISK).measure();
  expect(fastestSeconds(run, 1000)).toBe(340);
});

test('waiting at the start and at the finish is no part of an effort', () => {
  const run = new Outing().stand(300).go(BRISK).go(BRISK).stand(300).measure();
  expect(fastestSeconds(run, 1000)).toBe(240);
});

test('9.98 km has no 10 km effort', () => {
  const run = new Outing().go({ east: 9980, seconds: 3000 }).measure();
  expect(fastestSeconds(run, 10_000)).toBeNull();
});
