import { expect, test } from 'vitest';
import { Outing } from '../../../test/support/outing';
import { measureTrack } from './meter';

const FLAT = { east: 600, seconds: 200 };

function noisyFlat(): Outing {
  return new Outing().repeat(300, (on) => on.go({ east: 3, up: 4 }).go({ east: 3, up: -4 }));
}

function hills(count: number, up: number): Outing {
  const hill = [{ ...FLAT, up }, FLAT, { ...FLAT, up: -up }, FLAT];
  return new Outing().go(FLAT).repeat(count, (on) => hill.forEach((part) => on.go(part)));
}

test('altitude that alternates by 4 m on the flat is no climb', () => {
  expect(noisyFlat().measure().elevGainM).toBe(0);
});

test('a thousand rises of 0.1 m add up to 100 m', () => {
  const { elevGainM } = noisyFlat().go({ east: 3000, up: 100, seconds: 1000 }).measure();
  expect(Math.abs(elevGainM - 100)).toBeLessThanOrEqual(5);
});

test('each hill counts from its valley to its peak', () => {
  expect(hills(3, 20).measure().elevGainM).toBe(60);
});

test('rises under 3 m are left out', () => {
  expect(hills(3, 2.9).measure().elevGainM).toBe(0);
});

test('a lift taken during a pause is no climb', () => {
  const outing = new Outing().go(FLAT).pause({ up: 300, seconds: 60 }).go(FLAT);
  expect(outing.measure().elevGainM).toBe(0);
});

test('a first altitude 30 m too low is no climb', () => {
  expect(new Outing().unseen({ up: 30 }).go(FLAT).measure().elevGainM).toBe(0);
});

test('a missing altitude is not sea level', () => {
  const fixes = new Outing().go(FLAT).fixes();
  const segment = fixes.map((fix, second) => (second < 100 ? { ...fix, altM: null } : fix));
  expect(measureTrack('run', [segment]).elevGainM).toBe(0);
});
