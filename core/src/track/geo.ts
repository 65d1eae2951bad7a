import type { Fix, LatLng } from './fix';

export const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Metres east and north. */
export interface Offset {
  x: number;
  y: number;
}

/** The haversine distance. */
export function metresBetween(from: LatLng, to: LatLng): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine = sinLat * sinLat + cosLat(from) * cosLat(to) * sinLng * sinLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function lineLengthM(points: readonly LatLng[]): number {
  return points.reduce((sum, to, index) => sum + metresBetween(points[index - 1] ?? to, to), 0);
}

export function secondsBetween(from: { t: number }, to: { t: number }): number {
  return (to.t - from.t) / 1000;
}

/** In metres a second, along a straight line. */
export function speedBetween(from: Fix, to: Fix): number {
  return metresBetween(from, to) / secondsBetween(from, to);
}

/** Where a point lies on a flat map centred on the origin, also across the antimeridian. */
export function offsetFrom(origin: LatLng, point: LatLng): Offset {
  return {
    x: wrapLongitude(point.lng - origin.lng) * METRES_PER_DEGREE * cosLat(origin),
    y: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The reverse of `offsetFrom`. */
export function pointAtOffset(origin: LatLng, { x, y }: Offset): LatLng {
  return {
    lat: origin.lat + y / METRES_PER_DEGREE,
    lng: wrapLongitude(origin.lng + x / (METRES_PER_DEGREE * cosLat(origin))),
  };
}

function cosLat({ lat }: LatLng): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}
