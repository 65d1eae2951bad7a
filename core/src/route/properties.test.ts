import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Outing } from '../../../test/support/outing';
import { linesToDraw } from '../meter/lines';
import { metresBetween, pointAtOffset } from '../track/geo';
import { Course } from './course';
import { RouteFollower, runOnRoute } from './follower';

const SPEED_MPS = 3;

const offset = (limitM: number) =>
  fc.record({
    x: fc.integer({ min: -limitM, max: limitM }),
    y: fc.integer({ min: -limitM, max: limitM }),
  });

const bend = fc.record({
  turnDegrees: fc.integer({ min: -120, max: 120 }),
  lengthM: fc.integer({ min: 150, max: 400 }),
});

/** A way that may cross itself, anywhere on Earth: once, out and back, or as laps of a loop. */
const anyOuting = fc
  .record({
    origin: fc.record({
      lat: fc.integer({ min: -70, max: 70 }),
      lng: fc.integer({ min: -180, max: 180 }),
    }),
    bends: fc.array(bend, { minLength: 2, maxLength: 5 }),
    shape: fc.constantFrom('once', 'outAndBack', 'loop'),
    laps: fc.integer({ min: 1, max: 3 }),
  })
  .map(({ origin, bends, shape, laps }) => {
    let heading = 0;
    const out = bends.map(({ turnDegrees, lengthM }) => {
      heading += (turnDegrees * Math.PI) / 180;
      return { east: lengthM * Math.sin(heading), north: lengthM * Math.cos(heading) };
    });
    const back = out.map(({ east, north }) => ({ east: -east, north: -north })).reverse();
    const home = back.reduce((a, b) => ({ east: a.east + b.east, north: a.north + b.north }));
    const legs = { once: out, outAndBack: [...out, ...back], loop: [...out, home] }[shape];

    return new Outing(origin).repeat(shape === 'once' ? 1 : laps, (outing) => {
      for (const leg of legs) {
        outing.go({ ...leg, seconds: Math.ceil(Math.hypot(leg.east, leg.north) / SPEED_MPS) });
      }
    });
  });

/** A route, and the same outing again on a day when each fix is up to 11 m out. */
const anyRepeat = fc
  .record({ outing: anyOuting, drift: offset(5), jitter: fc.array(offset(3), { minLength: 7 }) })
  .map(({ outing, drift, jitter }) => ({
    line: linesToDraw(outing.measure()).flat(),
    fixes: outing.fixes().map((fix, index) => ({
      ...fix,
      ...pointAtOffset(pointAtOffset(fix, drift), jitter[index % jitter.length] ?? drift),
    })),
  }));

const SEEDED = { seed: 1, numRuns: 50 };

// The worst moment is just after a turnaround, until a few steps have shown it.
test('the distance left stays within 60 m of the truth, whichever pass the mover is on', () => {
  fc.assert(
    fc.property(anyRepeat, ({ line, fixes }) => {
      const follower = new RouteFollower(line);
      const lengthM = follower.standing(null).leftM;

      const errorsM = fixes.map((fix, index) => {
        follower.add(fix, 0);
        return Math.abs(follower.standing(null).leftM - lengthM * (1 - index / (fixes.length - 1)));
      });

      expect(Math.max(...errorsM)).toBeLessThan(60);
    }),
    SEEDED,
  );
});

// Being 11 m out at both ends is worth over 7 s.
test('following a route to its end sets a time within 8 s of the truth', () => {
  fc.assert(
    fc.property(anyRepeat, ({ line, fixes }) => {
      const seconds = runOnRoute(line, [fixes])?.seconds ?? Infinity;

      expect(Math.abs(seconds - (fixes.length - 1))).toBeLessThanOrEqual(8);
    }),
    SEEDED,
  );
});

test('stopping anywhere in the first four fifths sets no time', () => {
  fc.assert(
    fc.property(anyRepeat, fc.integer({ min: 0, max: 80 }), ({ line, fixes }, percent) => {
      expect(runOnRoute(line, [fixes.slice(0, (fixes.length * percent) / 100)])).toBeNull();
    }),
    SEEDED,
  );
});

test('the search that skips far legs finds the nearest point, as measuring to each one does', () => {
  fc.assert(
    fc.property(anyOuting, fc.nat(), offset(35), (outing, index, aside) => {
      const line = outing.fixes();
      const position = pointAtOffset(line[index % line.length] ?? { lat: 0, lng: 0 }, aside);

      const foundM = new Course(line, 50).placesNear(position).map(({ asideM }) => asideM);

      const nearestM = Math.min(...line.map((point) => metresBetween(position, point)));
      expect(Math.abs(Math.min(...foundM) - nearestM)).toBeLessThan(SPEED_MPS);
    }),
    SEEDED,
  );
});

test('a search that is reused finds the same places as a new one', () => {
  fc.assert(
    fc.property(anyRepeat, offset(60), ({ line, fixes }, aside) => {
      const course = new Course(line, 50);
      const positions = fixes
        .filter((_, index) => index % 7 === 0)
        .map((fix) => pointAtOffset(fix, aside));

      expect(positions.map((position) => course.placesNear(position))).toEqual(
        positions.map((position) => new Course(line, 50).placesNear(position)),
      );
    }),
    SEEDED,
  );
});
