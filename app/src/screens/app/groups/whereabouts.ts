import type { LatLng } from '@wayfellow/core';
import type { LocationTracker } from '@/device/location';

export type NoPositionReason = 'unasked' | 'denied' | 'switchedOff' | 'unknown';

export type Whereabouts = { point: LatLng } | { point: null; reason: NoPositionReason };

/** Roughly where the phone is, without prompting. Approximate location is enough for groups. */
export async function findWhereabouts(location: LocationTracker): Promise<Whereabouts> {
  const access = await location.access();
  if (access === 'unasked' || access === 'denied' || access === 'switchedOff') {
    return { point: null, reason: access };
  }
  const point = await location.roughPosition();
  return point ? { point } : { point: null, reason: 'unknown' };
}
