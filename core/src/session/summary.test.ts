import { describe, expect, test } from 'vitest';
import { Outing } from '../../../test/support/outing';
import type { ActivityType } from '../activity';
import { paceText } from '../time-text';
import { decodeLine } from '../track/wire';
import { averageSpeedMps, paceIn } from '../units';
import { estimateCalories, isLongEnough, summariseSession } from './summary';

const STEADY_KM = { east: 1000, seconds: 300 };
const DRIVEN_KM = { east: 1000, seconds: 90 };

const summarise = (outing: Outing, type: ActivityType = 'run') =>
  summariseSession(type, outing.measure(type), 70);

test('a steady kilometre in five minutes is 1,000 m at 5:00 and 57 kcal', () => {
  const figures = summarise(new Outing().go(STEADY_KM));
  const pace = paceText(paceIn('metric', averageSpeedMps(figures)));
  expect({ ...figures, pace }).toMatchObject({ distanceM: 1000, pace: '5:00', calories: 57 });
});

describe('a thumbnail', () => {
  function pointsAfterLaps(laps: number): number {
    const roundTheBlock = new Outing().repeat(laps, (on) =>
      on
        .go({ east: 90, seconds: 30 })
        .go({ north: 90, seconds: 30 })
        .go({ east: -90, seconds: 30 })
        .go({ north: -90, seconds: 30 }),
    );
    return summarise(roundTheBlock).thumbnail.flatMap(decodeLine).length;
  }

  test('keeps every corner of 25 laps', () => {
    expect(pointsAfterLaps(25)).toBeGreaterThan(25 * 4);
  });

  test('has at most 300 points', () => {
    expect(pointsAfterLaps(100)).toBeLessThanOrEqual(300);
  });

  test('leaves out bends too small to see', () => {
    const zigzag = new Outing().repeat(100, (on) =>
      on.go({ east: 90, seconds: 30 }).go({ north: 90, seconds: 30 }),
    );
    expect(summarise(zigzag).thumbnail.flatMap(decodeLine).length).toBeLessThan(5);
  });
});

describe('calories', () => {
  test.each([
    ['run', 980],
    ['walk', 350],
    ['ride', 750],
  ] as const)('an hour’s %s at 100 kg burns %i', (type, calories) => {
    expect(estimateCalories(type, 3600, 100)).toBe(calories);
  });

  test('an unknown weight is taken as 70 kg', () => {
    expect(estimateCalories('run', 3600, null)).toBe(686);
  });
});

test.each([
  { unpausedSeconds: 60, distanceM: 50, canSave: true },
  { unpausedSeconds: 59, distanceM: 500, canSave: false },
  { unpausedSeconds: 600, distanceM: 49, canSave: false },
])('$distanceM m in $unpausedSeconds s can be saved: $canSave', ({ canSave, ...session }) => {
  expect(isLongEnough(session)).toBe(canSave);
});

describe('too fast on foot', () => {
  test.each(['run', 'walk'] as const)('a 5 km %s at 40 km/h is unranked', (type) => {
    const figures = summarise(new Outing().go({ east: 5000, seconds: 450 }), type);
    expect(figures).toMatchObject({ distanceM: 5000, unrankedReason: 'tooFastOnFoot' });
  });

  test('one driven kilometre unranks an easy run', () => {
    const outing = new Outing().go(STEADY_KM).go(DRIVEN_KM).go(STEADY_KM);
    expect(summarise(outing).unrankedReason).toBe('tooFastOnFoot');
  });

  test.each([
    [129, 'tooFastOnFoot'],
    [130, null],
  ])('a kilometre in %i s gives %s', (seconds, reason) => {
    expect(summarise(new Outing().go({ east: 1000, seconds })).unrankedReason).toBe(reason);
  });

  test('pausing every 200 m does not hide a drive', () => {
    const outing = new Outing().repeat(10, (on) =>
      on.go({ east: 200, seconds: 18 }).pause({ seconds: 120 }),
    );
    expect(summarise(outing).unrankedReason).toBe('tooFastOnFoot');
  });

  test('losing the signal does not hide a drive', () => {
    const outing = new Outing().go(STEADY_KM).tunnel(DRIVEN_KM).go(STEADY_KM);
    expect(summarise(outing).unrankedReason).toBe('tooFastOnFoot');
  });

  test('a bus taken during a pause leaves a run ranked', () => {
    const outing = new Outing().go(STEADY_KM).pause(DRIVEN_KM).go(STEADY_KM);
    expect(summarise(outing).unrankedReason).toBeNull();
  });

  test('sprints with paused rests stay ranked', () => {
    const outing = new Outing().repeat(8, (on) =>
      on.go({ east: 200, seconds: 24 }).pause({ seconds: 180 }),
    );
    expect(summarise(outing).unrankedReason).toBeNull();
  });

  test('an unranked session sets no best effort', () => {
    expect(summarise(new Outing().go(DRIVEN_KM)).bestEfforts).toEqual({});
  });
});

describe('too fast for a ride', () => {
  test.each([
    [10_100, 'tooFastRide'],
    [9900, null],
  ])('%i m in ten minutes gives %s', (east, reason) => {
    expect(summarise(new Outing().go({ east, seconds: 600 }), 'ride').unrankedReason).toBe(reason);
  });

  test('one fast descent leaves a ride ranked', () => {
    const outing = new Outing().go(STEADY_KM).go({ east: 2200, seconds: 100 });
    expect(summarise(outing, 'ride').unrankedReason).toBeNull();
  });

  test('parking for a while does not hide a drive', () => {
    const outing = new Outing().go({ east: 6000, seconds: 300 }).stand(600);
    expect(summarise(outing, 'ride').unrankedReason).toBe('tooFastRide');
  });

  test('pushing the bike at a crawl leaves a ride ranked', () => {
    const outing = new Outing().go({ east: 400, seconds: 1000 }).go({ east: 100, seconds: 20 });
    expect(summarise(outing, 'ride').unrankedReason).toBeNull();
  });
});
