import { describe, expect, test } from 'vitest';
import { Outing } from '../../../test/support/outing';
import type { Fix } from '../track/fix';
import { measureTrack, Meter } from './meter';

const HALF_KM = { east: 500, seconds: 150 };
const STRIDE = { east: 3, seconds: 1 };

function meterFed(fixes: Fix[]): Meter {
  const meter = new Meter('run');
  fixes.forEach((fix) => meter.add(fix));
  return meter;
}

describe('distance', () => {
  test('a track with no fixes measures nothing', () => {
    expect(measureTrack('run', [[]])).toEqual({
      distanceM: 0,
      movingSeconds: 0,
      elevGainM: 0,
      points: [],
    });
  });

  test('travel during a pause is not counted', () => {
    const outing = new Outing().go(HALF_KM).pause({ east: 800, seconds: 120 }).go(HALF_KM);
    expect(outing.measure()).toMatchObject({ distanceM: 1000, movingSeconds: 300 });
  });

  test('repeated fixes count once', () => {
    const fixes = new Outing().go({ east: 9, seconds: 3 }).fixes();
    expect(measureTrack('run', [[...fixes.slice(0, 3), ...fixes]]).distanceM).toBe(9);
  });

  test('a repeated segment counts once', () => {
    const fixes = new Outing().go(HALF_KM).fixes();
    expect(measureTrack('run', [fixes, fixes]).distanceM).toBe(500);
  });

  test('fixes are put in time order', () => {
    const fixes = new Outing().go(HALF_KM).fixes().reverse();
    expect(measureTrack('run', [fixes]).distanceM).toBe(500);
  });

  test.each([
    { accuracyM: 30, distanceM: 500 },
    { accuracyM: 30.1, distanceM: 0 },
    { accuracyM: null, distanceM: 500 },
  ])('fixes of accuracy $accuracyM give $distanceM m', ({ accuracyM, distanceM }) => {
    const fixes = new Outing().go(HALF_KM).fixes();
    const segment = fixes.map((fix) => ({ ...fix, accuracyM }));
    expect(measureTrack('run', [segment]).distanceM).toBe(distanceM);
  });

  test.each([
    { type: 'run', speed: 11.5, distanceM: 1150 },
    { type: 'run', speed: 12.5, distanceM: 0 },
    { type: 'walk', speed: 12.5, distanceM: 0 },
    { type: 'ride', speed: 24.5, distanceM: 2450 },
    { type: 'ride', speed: 25.5, distanceM: 0 },
  ] as const)('100 s of a $type at $speed m/s is $distanceM m', ({ type, speed, distanceM }) => {
    const outing = new Outing().go({ east: speed * 100, seconds: 100 });
    expect(outing.measure(type).distanceM).toBe(distanceM);
  });

  test.each([2, 4])('alternating between two spots %i m apart is standing still', (apartM) => {
    const outing = new Outing().repeat(150, (on) => on.go({ east: apartM }).go({ east: -apartM }));
    expect(outing.measure()).toMatchObject({ distanceM: 0, movingSeconds: 0 });
  });

  test('a walk too slow for moving time still gets its distance', () => {
    const walk = new Outing().go({ east: 240, seconds: 600 }).measure('walk');
    expect(walk.distanceM).toBeGreaterThanOrEqual(230);
  });

  test('a track that ends on the move counts its last fix', () => {
    expect(new Outing().go({ east: 122, seconds: 61 }).measure().distanceM).toBe(122);
  });

  test('standing at the finish costs none of the last metres', () => {
    expect(new Outing().go(HALF_KM).stand(30).measure().distanceM).toBe(500);
  });

  test('a track across the antimeridian measures like any other', () => {
    const outing = new Outing({ lat: -16.8, lng: 179.998 }).go(HALF_KM);
    expect(outing.measure().distanceM).toBe(500);
  });

  test.each([0.125, 5, 50])('a fix every %d s gives the same figures', (secondsPerFix) => {
    const outing = new Outing().go(HALF_KM, secondsPerFix);
    expect(outing.measure()).toMatchObject({ distanceM: 500, movingSeconds: 150 });
  });
});

describe('bad fixes', () => {
  test.each([20, 200, 2000])('a first fix %i m to the side adds nothing', (asideM) => {
    const outing = new Outing().tunnel({ north: asideM, seconds: 1 }).go(HALF_KM).go(HALF_KM);
    expect(outing.measure()).toMatchObject({ distanceM: 1000, movingSeconds: 300 });
  });

  test.each([10, 20, 2000])('one fix %i m to the side adds nothing', (asideM) => {
    const outing = new Outing().go(HALF_KM).astray(asideM, STRIDE).go(HALF_KM);
    expect(outing.measure()).toMatchObject({ distanceM: 1003, movingSeconds: 301 });
  });

  test('a short burst of stray fixes is bridged', () => {
    const outing = new Outing().go(HALF_KM).astray(80, { east: 10, seconds: 3 }).go(HALF_KM);
    expect(outing.measure()).toMatchObject({ distanceM: 1010, movingSeconds: 303 });
  });

  test.each([20, 50, 2000])('a lasting jump of %i m is followed but not counted', (jumpM) => {
    const outing = new Outing().go(HALF_KM).tunnel({ north: jumpM, seconds: 1 }).go(HALF_KM);
    expect(outing.measure().distanceM).toBe(1000);
  });

  test('a stray first fix after a tunnel adds nothing', () => {
    const outing = new Outing().go(HALF_KM).unseen(HALF_KM).astray(400, STRIDE).go(HALF_KM);
    expect(outing.measure().distanceM).toBe(1503);
  });
});

describe('gaps', () => {
  test('90 s without fixes is bridged', () => {
    const fixes = new Outing().go({ east: 1000, seconds: 300 }).fixes();
    const segment = [...fixes.slice(0, 100), ...fixes.slice(191)];
    expect(measureTrack('run', [segment])).toMatchObject({ distanceM: 1000, movingSeconds: 300 });
  });

  test('five minutes without fixes is bridged', () => {
    const outing = new Outing().go(HALF_KM).tunnel({ east: 900, seconds: 300 }).go(HALF_KM);
    expect(outing.measure()).toMatchObject({ distanceM: 1900, movingSeconds: 600 });
  });

  test('a longer gap is like a pause', () => {
    const outing = new Outing().go(HALF_KM).tunnel({ east: 900, seconds: 301 }).go(HALF_KM);
    expect(outing.measure()).toMatchObject({ distanceM: 1000, movingSeconds: 300 });
  });

  test('a gap crossed at the speed of a train is like a pause', () => {
    const outing = new Outing().go(HALF_KM).tunnel({ east: 2000, seconds: 120 }).go(HALF_KM);
    expect(outing.measure()).toMatchObject({ distanceM: 1000, movingSeconds: 300 });
  });
});

describe('moving time', () => {
  test('a stop is left out, with about a second on either side', () => {
    const { movingSeconds } = new Outing().go(HALF_KM).stand(60).go(HALF_KM).measure();
    expect(movingSeconds).toBe(298);
  });

  test('a brief halt stays in', () => {
    expect(new Outing().go(HALF_KM).stand(8).go(HALF_KM).measure().movingSeconds).toBe(308);
  });

  test('a U-turn is not a stop', () => {
    const outing = new Outing().go({ east: 140, seconds: 100 }).go({ east: -140, seconds: 100 });
    expect(outing.measure('walk').movingSeconds).toBe(200);
  });

  test('a wait with no fixes is a stop, and the strides after it are not', () => {
    const outing = new Outing().go(HALF_KM).tunnel({ seconds: 240 }).go(HALF_KM);
    expect(outing.measure().movingSeconds).toBe(300);
  });
});

describe('current speed', () => {
  test('it follows a change of pace within ten seconds', () => {
    const meter = meterFed(new Outing().go(HALF_KM).go({ east: 50, seconds: 10 }).fixes());
    expect(meter.figures().currentSpeedMps).toBeCloseTo(5, 1);
  });

  test('it is zero in a stop', () => {
    const meter = meterFed(new Outing().go(HALF_KM).stand(10).fixes());
    expect(meter.figures().currentSpeedMps).toBe(0);
  });

  test('it is zero in a pause', () => {
    const meter = meterFed(new Outing().go(HALF_KM).fixes());
    meter.startSegment();
    expect(meter.figures().currentSpeedMps).toBe(0);
  });
});
