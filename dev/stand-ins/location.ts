import type { Fix } from '@wayfellow/core';
import type { LocationAccess, LocationTracker } from '@/device/location';
import { COURSES } from './courses';
import type { PhoneState, PhoneStore } from './state';

const APPROXIMATE_ACCURACY_M = 2000;

function canLocate({ locationAccess }: PhoneState): boolean {
  return ['always', 'whileInUse', 'approximate'].includes(locationAccess);
}

/** What the receiver reports at an instant, or null where the app would be told nothing. */
export function fixAt(state: PhoneState, t: number): Fix | null {
  if (!canLocate(state) || state.gpsAccuracyM === null) return null;
  const accuracyM =
    state.locationAccess === 'approximate' ? APPROXIMATE_ACCURACY_M : state.gpsAccuracyM;
  return { t, ...COURSES[state.course](state.travelledM), accuracyM };
}

export function simulateLocation({ getState, setState }: PhoneStore): LocationTracker {
  const access = async (): Promise<LocationAccess> => getState().locationAccess;

  return {
    access,
    askWhileInUse() {
      const { locationAccess, locationAnswer } = getState();
      if (locationAccess === 'unasked') {
        setState({ locationAccess: locationAnswer === 'always' ? 'whileInUse' : locationAnswer });
      }
      return access();
    },
    askAlways() {
      const { locationAccess, locationAnswer } = getState();
      if (locationAccess === 'whileInUse' && locationAnswer === 'always') {
        setState({ locationAccess: 'always' });
      }
      return access();
    },
    async roughPosition() {
      const fix = fixAt(getState(), 0);
      return fix && { lat: fix.lat, lng: fix.lng };
    },
    async start() {
      const { locationAccess, isLocked } = getState();
      if (locationAccess === 'unasked' || locationAccess === 'denied') {
        throw new Error('Not authorized to use location services.');
      }
      // Android's rule, which is the stricter of the two.
      if (isLocked) throw new Error("A foreground service can't be started from the background.");
      setState({ isTracking: true });
    },
    async stop() {
      setState({ isTracking: false });
    },
  };
}
