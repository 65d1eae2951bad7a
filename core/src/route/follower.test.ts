import { describe, expect, test } from 'vitest';
import { Outing } from '../../../test/support/outing';
import { linesToDraw } from '../meter/lines';
import { RouteFollower, runOnRoute } from './follower';

const EAST = { east: 1, north: 0 };
const WEST = { east: -1, north: 0 };
const NORTH = { east: 0, north: 1 };
const SOUTH = { east: 0, north: -1 };
const LAP = [EAST, NORTH, WEST, SOUTH];

// Each is 1,600 m in legs of 200 m. At 1 km the last two are on ground that they have been over.
const STRAIGHT = Array.from({ length: 8 }, () => EAST);
const OUT_AND_BACK = [EAST, EAST, EAST, EAST, WEST, WEST, WEST, WEST];
const LOOP_TWICE = [...LAP, ...LAP];

/** At 5:00 a kilometre, unless told. */
function run(legs: typeof LAP, { secondsPerLeg = 60, outing = new Outing() } = {}) {
  for (const { east, north } of legs) {
    outing.go({ east: east * 200, north: north * 200, seconds: secondsPerLeg });
  }
  return outing;
}

const lineOf = (legs: typeof LAP) => linesToDraw(run(legs).measure()).flat();

const timeOn = (legs: typeof LAP, { segments }: Outing) =>
  runOnRoute(lineOf(legs), segments)?.seconds ?? null;

/** The standing after each fix, against a best run at 5:00 a kilometre. */
function standingsOn(legs: typeof LAP, today: Outing) {
  const best = runOnRoute(lineOf(legs), run(legs).segments);
  const follower = new RouteFollower(lineOf(legs));
  return today.segments.flatMap((fixes, segment) =>
    fixes.map((fix) => {
      follower.add(fix, segment);
      return follower.standing(best);
    }),
  );
}

const standingOn = (legs: typeof LAP, today: Outing) => standingsOn(legs, today).at(-1);

function alertsOn(legs: typeof LAP, today: Outing) {
  return standingsOn(legs, today)
    .filter(({ isOffRoute }, index, all) => isOffRoute !== (all[index - 1]?.isOffRoute ?? false))
    .map(({ isOffRoute }) => (isOffRoute ? 'alert' : 'cleared'));
}

const about = (metres: number) => expect.closeTo(metres, -1);

describe.each([
  ['a straight route', STRAIGHT],
  ['an out-and-back', OUT_AND_BACK],
  ['a loop run twice', LOOP_TWICE],
])('on %s', (_, legs) => {
  const firstKilometre = legs.slice(0, 5);
  const onwards = (seconds: number) => ({ east: (legs[4]?.east ?? 0) * seconds * 3, seconds });
  const at800m = () => run(legs.slice(0, 4));

  test('passing 1 km at 310 s is 10 s behind a best run that passed it at 300 s', () => {
    const standing = standingOn(legs, run(firstKilometre, { secondsPerLeg: 62 }));

    expect(standing).toMatchObject({ secondsBehind: 10, leftM: about(600) });
  });

  test('passing 1 km at 290 s is 10 s ahead', () => {
    expect(standingOn(legs, run(firstKilometre, { secondsPerLeg: 58 }))?.secondsBehind).toBe(-10);
  });

  test('one fix 80 m off is no alert', () => {
    expect(alertsOn(legs, at800m().astray(-80, onwards(1)).go(onwards(30)))).toEqual([]);
  });

  test('20 s spent 80 m off is one alert, cleared on return', () => {
    const today = at800m().astray(-80, onwards(20)).go(onwards(30));

    expect(alertsOn(legs, today)).toEqual(['alert', 'cleared']);
  });

  test('a return to the route is to the pass that was left', () => {
    const today = at800m().astray(-80, onwards(20)).go(onwards(1));

    expect(standingOn(legs, today)?.leftM).toEqual(about(737));
  });

  test('a pause costs no time', () => {
    const today = run(legs.slice(5), { outing: run(firstKilometre).pause({ seconds: 600 }) });

    expect(standingOn(legs, today)).toMatchObject({ stage: 'completed', secondsBehind: 0 });
  });

  test('the session that the route was saved from is a run on it', () => {
    expect(timeOn(legs, run(legs))).toBe(480);
  });

  test('a session that stopped halfway is not', () => {
    expect(timeOn(legs, at800m())).toBeNull();
  });
});

describe('being off the route', () => {
  test('45 m aside is on it, however long it lasts', () => {
    expect(alertsOn(STRAIGHT, run([EAST]).astray(45, { east: 400, seconds: 120 }))).toEqual([]);
  });

  test('paused time is not time spent off it', () => {
    const today = run([EAST]).unseen({ north: 80 }).stand(5).pause({ seconds: 300 }).stand(5);

    expect(alertsOn(STRAIGHT, today)).toEqual([]);
  });

  test('skirting the 50 m limit is one alert', () => {
    const today = run([EAST]).repeat(4, (outing) =>
      outing.astray(53, { east: 60, seconds: 20 }).astray(47, { east: 9, seconds: 3 }),
    );

    expect(alertsOn(STRAIGHT, today)).toEqual(['alert']);
  });

  test('running on past the finish is no alert', () => {
    expect(alertsOn(STRAIGHT, run([...STRAIGHT, NORTH]))).toEqual([]);
  });
});

describe('leaving the plan', () => {
  test('turning back early on an out-and-back leaves the way home', () => {
    expect(standingOn(OUT_AND_BACK, run([EAST, EAST, WEST]))?.leftM).toEqual(about(200));
  });

  test('turning back early sets no time', () => {
    expect(timeOn(OUT_AND_BACK, run([EAST, EAST, WEST, WEST]))).toBeNull();
  });

  test('going back for a dropped glove still completes the route, with the time that it cost', () => {
    expect(timeOn(OUT_AND_BACK, run([EAST, EAST, WEST, ...OUT_AND_BACK.slice(1)]))).toBeCloseTo(
      600,
      -1,
    );
  });

  test('reaching the finish by another way sets no time', () => {
    expect(timeOn(STRAIGHT, run([NORTH, ...STRAIGHT, SOUTH]))).toBeNull();
  });

  test('going round a loop the wrong way sets no time', () => {
    expect(timeOn(LAP, run([NORTH, EAST, SOUTH, WEST]))).toBeNull();
  });

  test('a lift during a pause gains no time', () => {
    const today = run([EAST]).pause({ east: 800, seconds: 60 }).go({ east: 100, seconds: 30 });

    expect(standingOn(STRAIGHT, today)).toMatchObject({ secondsBehind: 0, leftM: about(500) });
  });

  test('a receiver that jumps along the route gains no time', () => {
    const today = run([EAST]).unseen({ east: 800 }).go({ east: 100, seconds: 30 });

    expect(standingOn(STRAIGHT, today)?.secondsBehind).toBe(0);
  });

  test('the session that a route was saved from counts despite a lift, at its own pace', () => {
    const { segments } = run([EAST])
      .pause({ east: 800, seconds: 60 })
      .go({ east: 600, seconds: 180 });

    expect(runOnRoute(lineOf(STRAIGHT), segments, { isSource: true })?.seconds).toBe(480);
  });

  test('joining midway is compared with the same part of the best run', () => {
    const today = run([EAST], { outing: new Outing().pause({ east: 600 }), secondsPerLeg: 65 });
    today.segments.shift();

    expect(standingOn(STRAIGHT, today)).toMatchObject({ secondsBehind: 5, leftM: about(800) });
  });

  test('a warm-up and a wait at the start are not on the clock', () => {
    expect(timeOn(LAP, run(LAP, { outing: run([WEST, EAST]).stand(120) }))).toBe(240);
  });

  test('a second lap of a one-lap route leaves the result of the first', () => {
    const today = run(LAP, { outing: run(LAP, { secondsPerLeg: 62 }), secondsPerLeg: 90 });

    expect(standingOn(LAP, today)).toMatchObject({ stage: 'completed', secondsBehind: 8 });
  });
});
