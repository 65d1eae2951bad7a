import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Outing, OUTING_START } from '../../../test/support/outing';
import { ACTIVITY_RULES, ACTIVITY_TYPES } from '../activity';
import type { ActivityType } from '../activity';
import { chartSeries } from '../session/chart';
import { fastestSeconds } from '../session/efforts';
import { progressAt } from '../session/progress';
import { splits } from '../session/splits';
import type { Segment } from '../track/fix';
import { secondsBetween } from '../track/geo';
import { decodeSegments, encodeSegments } from '../track/wire';
import { measureTrack, Meter } from './meter';

const upTo = (limit: number) =>
  fc.integer({ min: -1000, max: 1000 }).map((n) => (n * limit) / 1000);

const part = fc.record({
  kind: fc.constantFrom('go', 'go', 'go', 'tunnel', 'pause'),
  seconds: fc.integer({ min: 1, max: 120 }),
  speed: fc.oneof(upTo(0.6), upTo(5), upTo(30)),
  jumpM: fc.oneof(fc.constant(0), upTo(15), upTo(3000)),
  up: upTo(30),
});

/** Runs, crawls, drives, gaps, pauses and jumps anywhere on Earth, with some inaccurate fixes. */
const messyTrack = fc
  .record({
    origin: fc.record({ lat: upTo(80), lng: upTo(180) }),
    parts: fc.array(part, { maxLength: 20, size: 'max' }),
    inaccurateEvery: fc.integer({ min: 2, max: 50 }),
  })
  .map(({ origin, parts, inaccurateEvery }) => {
    const outing = new Outing(origin);
    for (const { kind, seconds, speed, jumpM, up } of parts) {
      outing.unseen({ north: jumpM, seconds: 0.0004 });
      outing[kind]({ east: speed * seconds, up, seconds });
    }
    return outing.segments.map((fixes) =>
      fixes.map((fix, index) => (index % inaccurateEvery === 1 ? { ...fix, accuracyM: 65 } : fix)),
    );
  });

function forAnyTrack(check: (type: ActivityType, segments: Segment[]) => void): void {
  fc.assert(fc.property(fc.constantFrom(...ACTIVITY_TYPES), messyTrack, check), {
    seed: 1,
    numRuns: 100,
  });
}

test('reading the meter after every fix changes nothing', () => {
  forAnyTrack((type, segments) => {
    const meter = new Meter(type);
    for (const segment of segments) {
      for (const fix of segment) {
        meter.add(fix);
        meter.figures();
        meter.liveLine();
      }
      meter.startSegment();
    }
    expect(meter.measurement()).toEqual(measureTrack(type, segments));
  });
});

test('an uploaded track measures exactly as it did on the phone', () => {
  forAnyTrack((type, segments) => {
    const body = JSON.stringify(encodeSegments(segments, OUTING_START));
    const received = decodeSegments(JSON.parse(body), OUTING_START);
    expect(measureTrack(type, received)).toEqual(measureTrack(type, segments));
  });
});

test('delivering every fix twice changes nothing', () => {
  forAnyTrack((type, segments) => {
    const doubled = segments.map((fixes) => [...fixes, ...fixes]);
    expect(measureTrack(type, doubled)).toEqual(measureTrack(type, segments));
  });
});

test('no part of a measured track is faster than the speed limit', () => {
  forAnyTrack((type, segments) => {
    const seconds = fastestSeconds(measureTrack(type, segments), 300) ?? Infinity;
    expect(seconds).toBeGreaterThanOrEqual(300 / ACTIVITY_RULES[type].maxSpeedMps);
  });
});

test('moving time never exceeds unpaused time', () => {
  forAnyTrack((type, segments) => {
    const spansMs = segments.map((fixes) => (fixes.at(-1)?.t ?? 0) - (fixes[0]?.t ?? 0));
    const unpausedSeconds = Math.round(spansMs.reduce((sum, span) => sum + span) / 1000);
    expect(measureTrack(type, segments).movingSeconds).toBeLessThanOrEqual(unpausedSeconds);
  });
});

test('no 100 m of a track beats its fastest 100 m', () => {
  forAnyTrack((type, segments) => {
    const measurement = measureTrack(type, segments);
    const at = (distanceM: number) => progressAt(measurement.points, distanceM);
    let searched = Infinity;
    for (let startM = 0; startM + 101 < measurement.distanceM; startM += 7) {
      searched = Math.min(searched, secondsBetween(at(startM), at(startM + 100)));
    }
    expect(fastestSeconds(measurement, 100) ?? Infinity).toBeLessThanOrEqual(Math.ceil(searched));
  });
});

test('splits add up to the distance, but for a sliver', () => {
  forAnyTrack((type, segments) => {
    const measurement = measureTrack(type, segments);
    const splitsM = splits(measurement, 1000).reduce((sum, split) => sum + split.distanceM, 0);
    expect(Math.abs(measurement.distanceM - splitsM)).toBeLessThan(10);
  });
});

test('every point of a chart has a pace', () => {
  forAnyTrack((type, segments) => {
    const speeds = chartSeries(measureTrack(type, segments)).map((point) => point.speedMps);
    expect(speeds.filter((speed) => !(speed > 0 && speed < Infinity))).toEqual([]);
  });
});
