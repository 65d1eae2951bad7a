import type { LatLng } from '../track/fix';
import { metresBetween } from '../track/geo';

/** In degrees, with `west` no greater than `east`. */
export interface SearchBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** No place in the box is nearer than this. */
export function leastMetresTo(from: LatLng, { south, north, west, east }: SearchBox): number {
  const meridians = from.lng >= west && from.lng <= east ? [from.lng] : [west, east];
  const candidates = meridians.flatMap((lng) =>
    [south, north, nearestLatitudeOn(lng, from)]
      .filter((lat) => lat >= south && lat <= north)
      .map((lat) => ({ lat, lng })),
  );
  return Math.min(...candidates.map((place) => metresBetween(from, place)));
}

/** No place in the box is farther than this. The farthest is the nearest to the antipode. */
export function mostMetresTo(from: LatLng, box: SearchBox): number {
  const antipode = { lat: -from.lat, lng: from.lng > 0 ? from.lng - 180 : from.lng + 180 };
  return metresBetween(from, antipode) - leastMetresTo(antipode, box);
}

/** On a globe, the shortest way to a meridian meets it nearer the pole than it set out. */
function nearestLatitudeOn(lng: number, from: LatLng): number {
  const radians = Math.PI / 180;
  const towardsPole = Math.sin(from.lat * radians);
  const towardsMeridian = Math.cos(from.lat * radians) * Math.cos((lng - from.lng) * radians);
  return Math.atan2(towardsPole, towardsMeridian) / radians;
}
