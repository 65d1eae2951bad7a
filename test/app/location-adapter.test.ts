import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { defineLocationTask, location } from '@/device/location.adapter';
import { muteFaultLog } from './support/fault-log';

vi.mock('react-native', () => ({ Platform: {}, PermissionsAndroid: { request: vi.fn() } }));
vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }));
vi.mock('expo-location', () => ({
  Accuracy: { Low: 2, BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: vi.fn(async () => true),
  getForegroundPermissionsAsync: vi.fn(async () => ({ granted: true })),
  getBackgroundPermissionsAsync: vi.fn(async () => ({ granted: false })),
  requestForegroundPermissionsAsync: vi.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: vi.fn(async () => null),
  getCurrentPositionAsync: vi.fn(() => Promise.reject(new Error('Location is unavailable'))),
  startLocationUpdatesAsync: vi.fn(),
  hasStartedLocationUpdatesAsync: vi.fn(async () => false),
  stopLocationUpdatesAsync: vi.fn(),
}));

const NOTICE = { title: 'Recording a run', body: 'Tap to return' };

beforeEach(() => {
  vi.resetAllMocks();
  Object.assign(Platform, { OS: 'android', Version: 34 });
});

describe('access', () => {
  test.each([
    ['unasked', { status: 'undetermined', granted: false }],
    ['denied', { status: 'denied', granted: false }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
    ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
    ['whileInUse', { granted: true, android: { accuracy: 'fine' } }],
  ])('is %s with the permission %j', async (access, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await location.access()).toBe(access);
  });

  test('is always with the background permission', async () => {
    Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await location.access()).toBe('always');
  });

  test('is switchedOff with location off, whatever was granted', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.access()).toBe('switchedOff');
  });

  test.each([
    ['android', 33, 1],
    ['android', 32, 0],
    ['ios', '18.0', 0],
  ])('on %s %s, asking for it asks for notifications %i times', async (OS, Version, times) => {
    Object.assign(Platform, { OS, Version });

    await location.askWhileInUse();

    expect(PermissionsAndroid.request).toHaveBeenCalledTimes(times);
  });
});

describe('the task', () => {
  async function fixesFrom(event) {
    const fixes = [];
    defineLocationTask((batch) => fixes.push(...batch));
    await defineTask.mock.lastCall[1](event);
    return fixes;
  }

  function eventWith(change) {
    const coords = {
      latitude: 51.5,
      longitude: -0.1,
      altitude: 20,
      accuracy: 5,
      altitudeAccuracy: 3,
    };
    return { data: { locations: [{ timestamp: 1000, coords: { ...coords, ...change } }] } };
  }

  test('hands over each location as a fix', async () => {
    expect(await fixesFrom(eventWith({}))).toEqual([
      { t: 1000, lat: 51.5, lng: -0.1, altM: 20, accuracyM: 5 },
    ]);
  });

  test.each([0, -1, null])('drops a position whose accuracy is %s', async (accuracy) => {
    expect(await fixesFrom(eventWith({ accuracy }))).toEqual([]);
  });

  test.each([0, -1, null])('drops an altitude whose accuracy is %s', async (altitudeAccuracy) => {
    expect(await fixesFrom(eventWith({ altitudeAccuracy }))).toMatchObject([{ altM: null }]);
  });

  test('survives an error that comes without locations', async () => {
    muteFaultLog();

    expect(await fixesFrom({ data: null, error: { message: 'kCLErrorDomain 0' } })).toEqual([]);
  });

  test('is started under the name that was defined, never to pause or die with the app', async () => {
    defineLocationTask(vi.fn());

    await location.start(NOTICE);

    expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      defineTask.mock.lastCall[0],
      {
        accuracy: Location.Accuracy.BestForNavigation,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: NOTICE.title, killServiceOnDestroy: false },
      },
    ]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('when running is %s, is stopped %i times', async (isRunning, times) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRunning);

    await location.stop();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(times);
  });
});

test("the rough position is null where the phone can't tell", async () => {
  muteFaultLog();

  expect(await location.roughPosition()).toBeNull();
});
