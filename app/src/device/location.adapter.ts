import type { Fix } from '@wayfellow/core';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import { logFault } from '@/lib/log-fault';
import type { FixHandler, LocationAccess, LocationTracker } from './location';

const TASK = 'wayfellow-recording';
const ROUGH_POSITION_MAX_AGE_MS = 10 * 60_000;
const ANDROID_13 = 33;

/** Call it as the entry file loads: an event for a task that isn't defined unregisters the task. */
export function defineLocationTask(onFixes: FixHandler): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data, error }) => {
    if (error) logFault(error.message);
    onFixes((data?.locations ?? []).filter(hasPosition).map(toFix));
  });
}

// An unknown value has an accuracy of zero on Android, and a negative one on iOS.
function isKnown(accuracy: number | null): boolean {
  return (accuracy ?? 0) > 0;
}

function hasPosition({ coords }: Location.LocationObject): boolean {
  return isKnown(coords.accuracy);
}

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    t: timestamp,
    lat: coords.latitude,
    lng: coords.longitude,
    altM: isKnown(coords.altitudeAccuracy) ? coords.altitude : null,
    accuracyM: coords.accuracy,
  };
}

async function access(): Promise<LocationAccess> {
  // With location off, Android starts the task without complaint and then delivers nothing.
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';

  const { status, granted, android, ios } = await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  if (!granted) return 'denied';
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';

  const background = await Location.getBackgroundPermissionsAsync();
  return background.granted ? 'always' : 'whileInUse';
}

/** A refusal only hides the notice that shows while recording. */
async function askToShowNotice(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_13) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
}

export const location: LocationTracker = {
  access,

  async askWhileInUse() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (granted) await askToShowNotice();
    return access();
  },

  async askAlways() {
    await Location.requestBackgroundPermissionsAsync();
    return access();
  },

  async roughPosition() {
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: ROUGH_POSITION_MAX_AGE_MS })) ??
        (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch (error) {
      logFault(error);
      return null;
    }
  },

  start: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TASK, {
      // Android can fall back on this preset's intervals, and the others skip 25 m or more.
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      // Documented as off by default, but it is on, and it would end a run at a red light.
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.Fitness,
      showsBackgroundLocationIndicator: true,
      // Android runs a rationed job for each batch that it delivers in the background.
      deferredUpdatesInterval: Platform.OS === 'android' ? 5000 : 0,
      deferredUpdatesDistance: 0,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  },
};
