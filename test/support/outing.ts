import { measureTrack, pointAtOffset } from '@wayfellow/core';
import type { ActivityType, Fix, LatLng, Measurement, Segment } from '@wayfellow/core';

export const OUTING_START = Date.parse('2026-05-04T06:00:00Z');
const GREENWICH: LatLng = { lat: 51.4769, lng: -0.0005 };

interface Travel {
  /** Metres, like `north` and `up`. */
  east?: number;
  north?: number;
  up?: number;
  seconds?: number;
}

/** Builds a track step by step, with an exact fix each second. */
export class Outing {
  readonly segments: Segment[] = [[]];
  private at = { east: 0, north: 0, up: 100, seconds: 0 };

  constructor(private readonly origin = GREENWICH) {
    this.report();
  }

  go({ east = 0, north = 0, up = 0, seconds = 1 }: Travel, secondsPerFix = 1): this {
    const fixes = seconds / secondsPerFix;
    for (let count = 0; count < fixes; count += 1) {
      this.unseen({ east: east / fixes, north: north / fixes, up: up / fixes });
      this.unseen({ seconds: secondsPerFix }).report();
    }
    return this;
  }

  stand(seconds: number): this {
    return this.go({ seconds });
  }

  /** Travels with no fix until the far end. */
  tunnel(travel: Travel): this {
    return this.unseen(travel).report();
  }

  /** Travels between pressing Pause and Resume. */
  pause(travel: Travel): this {
    this.segments.push([]);
    return this.tunnel(travel);
  }

  /** Moves with no fix. With no time either, it is the receiver that jumps. */
  unseen({ east = 0, north = 0, up = 0, seconds = 0 }: Travel): this {
    this.at.east += east;
    this.at.north += north;
    this.at.up += up;
    this.at.seconds += seconds;
    return this;
  }

  /** Travels east while the fixes lie some metres to the side. */
  astray(asideM: number, travel: Travel): this {
    return this.unseen({ north: asideM }).go(travel).unseen({ north: -asideM });
  }

  repeat(times: number, part: (outing: this) => void): this {
    for (let count = 0; count < times; count += 1) part(this);
    return this;
  }

  fixes(): Fix[] {
    return this.segments.flat();
  }

  measure(type: ActivityType = 'run'): Measurement {
    return measureTrack(type, this.segments);
  }

  private report(): this {
    this.segments.at(-1)?.push({
      ...pointAtOffset(this.origin, { x: this.at.east, y: this.at.north }),
      t: OUTING_START + this.at.seconds * 1000,
      altM: this.at.up,
      accuracyM: 5,
    });
    return this;
  }
}
