import codec from '@mapbox/polyline';
import { MAX_SESSION_MS } from '../limits';
import {
  COORDINATE_DECIMALS,
  isOnEarth,
  isPossibleAltitude,
  roundFix,
  usableInTimeOrder,
} from './fix';
import type { Fix, LatLng, Segment } from './fix';

/** A segment as it is uploaded: one offset from the start, and one altitude, for each point. */
export interface WireSegment {
  polyline: string;
  offsetsMs: number[];
  altitudesM: (number | null)[];
}

/** Its message is fit to show to whoever sent the track. */
export class TrackFormatError extends Error {
  override name = 'TrackFormatError';
}

// A point is two numbers. Each is up to six characters that say "more follows", and one that ends it.
const ENCODED_POINTS = /[_-~]{0,6}[?-^][_-~]{0,6}[?-^]/gy;

export function encodeLine(points: readonly LatLng[]): string {
  return codec.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    COORDINATE_DECIMALS,
  );
}

export function decodeLine(polyline: string): LatLng[] {
  // The codec checks nothing: it makes coordinates out of any text.
  if (polyline.replace(ENCODED_POINTS, '') !== '') {
    throw new TrackFormatError('The polyline is malformed.');
  }
  const points = codec.decode(polyline, COORDINATE_DECIMALS).map(([lat, lng]) => ({ lat, lng }));
  if (!points.every(isOnEarth)) {
    throw new TrackFormatError('The polyline has an impossible latitude or longitude.');
  }
  return points;
}

/** Leaves out fixes that fail the accuracy rule, since the server couldn't tell them apart. */
export function encodeSegments(segments: readonly Segment[], startedAtMs: number): WireSegment[] {
  const offsetOf = (fix: Fix): number => Math.round(fix.t - startedAtMs);
  return segments
    .map((segment) => usableInTimeOrder(segment).map(roundFix))
    .map((fixes) => fixes.filter((fix) => isPossibleOffset(offsetOf(fix))))
    .filter((fixes) => fixes.length > 0)
    .map((fixes) => ({
      polyline: encodeLine(fixes),
      offsetsMs: fixes.map(offsetOf),
      altitudesM: fixes.map((fix) => fix.altM),
    }));
}

export function decodeSegments(wire: readonly WireSegment[], startedAtMs: number): Segment[] {
  return wire.map((segment) => decodeSegment(segment, startedAtMs));
}

function decodeSegment(
  { polyline, offsetsMs, altitudesM }: WireSegment,
  startedAtMs: number,
): Segment {
  const points = decodeLine(polyline);
  if (offsetsMs.length !== points.length || altitudesM.length !== points.length) {
    throw new TrackFormatError('A segment needs one offset and one altitude for each point.');
  }
  return points.map(({ lat, lng }, index) => {
    const offsetMs = offsetsMs[index];
    const altM = altitudesM[index] ?? null;
    if (offsetMs === undefined || !isPossibleOffset(offsetMs)) {
      throw new TrackFormatError(
        `An offset must be a whole number of milliseconds from 0 to ${MAX_SESSION_MS}.`,
      );
    }
    if (altM !== null && !isPossibleAltitude(altM)) {
      throw new TrackFormatError('The track has an impossible altitude.');
    }
    return { t: startedAtMs + offsetMs, lat, lng, altM, accuracyM: null };
  });
}

function isPossibleOffset(offsetMs: number): boolean {
  return Number.isInteger(offsetMs) && offsetMs >= 0 && offsetMs <= MAX_SESSION_MS;
}
