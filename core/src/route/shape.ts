import { MAX_THUMBNAIL_POINTS } from '../session/summary';
import type { LatLng } from '../track/fix';
import { lineLengthM } from '../track/geo';
import { outlineOf, thinLines } from '../track/thin';
import { decodeLine, encodeLine } from '../track/wire';

/** A route is one line, so it goes straight across a pause or a hidden part. */
export function joinAsRoute(lines: readonly (readonly LatLng[])[]): string {
  return encodeLine(lines.flat());
}

export function summariseRoute(polyline: string): { distanceM: number; thumbnail: string[] } {
  const line = decodeLine(polyline);
  return {
    distanceM: lineLengthM(line),
    thumbnail: outlineOf(thinLines([line], MAX_THUMBNAIL_POINTS)).map(encodeLine),
  };
}
