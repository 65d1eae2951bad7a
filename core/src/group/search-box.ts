import type { LatLng } from '../track/fix';
import { pointAtOffset } from '../track/geo';

/** In degrees, with `west` no greater than `east`. */
export interface SearchBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** The box that holds a circle on the globe, or its two parts if it crosses the antimeridian. */
export function boxesAround(centre: LatLng, radiusM: number): SearchBox[] {
  const { lat: south } = pointAtOffset(centre, { x: 0, y: -radiusM });
  const { lat: north } = pointAtOffset(centre, { x: 0, y: radiusM });
  const between = (west: number, east: number): SearchBox => ({ south, north, west, east });

  const holdsPole = south <= -90 || north >= 90;
  if (holdsPole) return [between(-180, 180)];

  // The meridians that touch the circle. A flat map would put them too close at high latitudes.
  const halfWidth = arcsine(sine(north - centre.lat) / sine(90 - centre.lat));
  const west = centre.lng - halfWidth;
  const east = centre.lng + halfWidth;
  if (west <= -180) return [between(west + 360, 180), between(-180, east)];
  if (east >= 180) return [between(west, 180), between(-180, east - 360)];
  return [between(west, east)];
}

function sine(degrees: number): number {
  return Math.sin((degrees * Math.PI) / 180);
}

function arcsine(ratio: number): number {
  return (Math.asin(Math.min(1, ratio)) * 180) / Math.PI;
}
