import { firstIndexReaching } from '../session/progress';
import type { LatLng } from '../track/fix';
import { metresBetween, offsetFrom } from '../track/geo';

/** The whole route is searched only after moving this far, and with a little more to spare. */
const SEARCH_AGAIN_M = 50;
const SEARCH_MARGIN_M = 60;

/** A point on a route, as seen from somewhere near it. */
export interface Place {
  /** From the route's start. */
  alongM: number;
  asideM: number;
}

interface Leg {
  index: number;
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
  private lastSearch: { centre: LatLng; found: Leg[] } | undefined;

  constructor(
    line: readonly LatLng[],
    private readonly reachM: number,
  ) {
    for (const [index, to] of line.entries()) {
      const from = line[index - 1] ?? to;
      const distanceM = this.lengthM + metresBetween(from, to);
      if (distanceM > this.lengthM) {
        this.legs.push({ index: this.legs.length, from, to, startM: this.lengthM, distanceM });
      }
      this.lengthM = distanceM;
    }
  }

  /** The nearest place on each pass that the route makes within reach of a position. */
  placesNear(position: LatLng): Place[] {
    const places: Place[] = [];
    for (const leg of this.legsAround(position)) {
      const place = nearestOn(leg, position);
      if (place.asideM <= this.reachM && this.isNearestOfPass(leg, place, position)) {
        places.push(place);
      }
    }
    return places;
  }

  private legsAround(position: LatLng): Leg[] {
    if (!this.lastSearch || metresBetween(this.lastSearch.centre, position) > SEARCH_AGAIN_M) {
      const found = this.legsWithin(position, this.reachM + SEARCH_MARGIN_M);
      this.lastSearch = { centre: position, found };
    }
    return this.lastSearch.found;
  }

  private legsWithin(position: LatLng, radiusM: number): Leg[] {
    const found: Leg[] = [];
    let index = 0;
    for (let leg = this.legs[0]; leg; leg = this.legs[index]) {
      if (nearestOn(leg, position).asideM <= radiusM) found.push(leg);
      // The route needs at least this far to come back within the radius, so those legs are skipped.
      const clearM = metresBetween(position, leg.to) - radiusM;
      index = Math.max(index + 1, firstIndexReaching(this.legs, leg.distanceM + clearM));
    }
    return found;
  }

  /** At a corner, the leg on the other side may come nearer still. */
  private isNearestOfPass({ index }: Leg, { alongM }: Place, position: LatLng): boolean {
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
