import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Outing, OUTING_START } from '../../../test/support/outing';
import { MAX_BODY_BYTES, MAX_SESSION_MS } from '../limits';
import type { Fix } from './fix';
import { decodeLine, decodeSegments, encodeLine, encodeSegments, TrackFormatError } from './wire';
import type { WireSegment } from './wire';

const FIX: Fix = { t: OUTING_START, lat: 3.85, lng: -12.02, altM: 12, accuracyM: 5 };
// The first point of the example in Google's description of the format, read with six decimals.
const WIRE: WireSegment = { polyline: '_p~iF~ps|U', offsetsMs: [0], altitudesM: [12] };

const degrees = (limit: number) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6);
const anyLine = fc.array(fc.record({ lat: degrees(90), lng: degrees(180) }), { minLength: 1 });

test('a fix travels as a point of six decimals, an offset and an altitude', () => {
  expect(encodeSegments([[FIX]], OUTING_START)).toEqual([WIRE]);
});

test('any line survives encoding', () => {
  fc.assert(
    fc.property(anyLine, (line) => {
      expect(decodeLine(encodeLine(line))).toEqual(line);
    }),
    { seed: 1 },
  );
});

test('any polyline that is cut short is refused', () => {
  fc.assert(
    fc.property(anyLine, (line) => {
      expect(() => decodeLine(encodeLine(line).slice(0, -1))).toThrow(TrackFormatError);
    }),
    { seed: 1 },
  );
});

test.each<[string, Partial<WireSegment>, RegExp]>([
  ['text that is no polyline', { polyline: 'not a polyline!' }, /malformed/],
  ['a latitude with no longitude', { polyline: '_p~iF' }, /malformed/],
  ['an endless number', { polyline: `${'~'.repeat(400)}??` }, /malformed/],
  ['a latitude of 91', { polyline: encodeLine([{ lat: 91, lng: 0 }]) }, /latitude/],
  ['a longitude of -181', { polyline: encodeLine([{ lat: 0, lng: -181 }]) }, /longitude/],
  ['an offset too many', { offsetsMs: [0, 1000] }, /for each point/],
  ['an altitude too few', { altitudesM: [] }, /for each point/],
  ['a fix before the start', { offsetsMs: [-1] }, /offset must/],
  ['a fix after twelve hours', { offsetsMs: [MAX_SESSION_MS + 1] }, /offset must/],
  ['a fraction of a millisecond', { offsetsMs: [0.5] }, /offset must/],
  ['an altitude in orbit', { altitudesM: [400_000] }, /impossible altitude/],
])('%s is refused', (_, change, message) => {
  expect(() => decodeSegments([{ ...WIRE, ...change }], OUTING_START)).toThrow(message);
});

test.each<[string, Partial<Fix>]>([
  ['is inaccurate', { accuracyM: 31 }],
  ['is from before the start', { t: OUTING_START - 1 }],
  ['has no position', { lat: NaN }],
])('a fix that %s is not uploaded', (_, change) => {
  expect(encodeSegments([[{ ...FIX, ...change }]], OUTING_START)).toEqual([]);
});

test('a receiver’s impossible altitude is uploaded as unknown', () => {
  const wire = encodeSegments([[{ ...FIX, altM: -32_768 }]], OUTING_START);
  expect(wire).toEqual([{ ...WIRE, altitudesM: [null] }]);
});

test('a fast twelve-hour ride fits the body limit', () => {
  const ride = new Outing().go({ east: 600_000, north: 600_000, up: 4321, seconds: 43_200 });
  const body = JSON.stringify(encodeSegments(ride.segments, OUTING_START));
  expect(body.length).toBeLessThan(MAX_BODY_BYTES);
});
