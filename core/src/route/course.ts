import { firstIndexReaching } from '../session/progress';
import type { LatLng } from '../track/fix';
import { metresBetween, offsetFrom } from '../track/geo';

/** A point on a route, as seen from somewhere near it. */
export interface Place {
  /** From the route's start. */
  alongM: number;
  asideM: number;
}

interface Leg {
  from: LatLng;
  to: LatLng;
  startM: number;
  /** From the route's start to the leg's end. */
  distanceM: number;
}

/** A route's line, measured so that a position can be placed on it. */
export class Course {
  readonly lengthM: number = 0;
  private readonly legs: Leg[] = [];

  constructor(line: readonly LatLng[]) {
    for (const [index, to] of line.entries()) {
      const from = line[index - 1] ?? to;
      const distanceM = this.lengthM + metresBetween(from, to);
      if (distanceM > this.lengthM) this.legs.push({ from, to, startM: this.lengthM, distanceM });
      this.lengthM = distanceM;
    }
  }

  /** The nearest place on each pass that the route makes within reach of a position. */
  placesNear(position: LatLng, reachM: number): Place[] {
    const places: Place[] = [];
    let index = 0;
    for (let leg = this.legs[0]; leg; leg = this.legs[index]) {
      const place = nearestOn(leg, position);
      if (place.asideM <= reachM && this.isNearestOfPass(index, place, position)) {
        places.push(place);
      }
      // The route needs at least this far to come back within reach, so those legs are skipped.
      const clearM = metresBetween(position, leg.to) - reachM;
      index = Math.max(index + 1, firstIndexReaching(this.legs, leg.distanceM + clearM));
    }
    return places;
  }

  /** At a corner, the leg on the other side may come nearer still. */
  private isNearestOfPass(index: number, { alongM }: Place, position: LatLng): boolean {
    const next = this.legs[index + 1];
    if (alongM === next?.startM) return nearestOn(next, position).alongM === alongM;
    return alongM !== this.legs[index - 1]?.distanceM;
  }
}

function nearestOn(leg: Leg, position: LatLng): Place {
  const from = offsetFrom(position, leg.from);
  const to = offsetFrom(position, leg.to);
  const x = to.x - from.x;
  const y = to.y - from.y;
  const share = -(from.x * x + from.y * y) / (x * x + y * y);
  if (share <= 0) return { alongM: leg.startM, asideM: Math.hypot(from.x, from.y) };
  if (share >= 1) return { alongM: leg.distanceM, asideM: Math.hypot(to.x, to.y) };
  return {
    alongM: leg.startM + share * (leg.distanceM - leg.startM),
    asideM: Math.hypot(from.x + share * x, from.y + share * y),
  };
}
