// expo-sensors' Pedometer and react-native-health-connect over one pretend phone, with the quirks
// of their native code.
import { millisecondsInWeek } from 'date-fns/constants';

const THIS_PHONE = 'com.android.healthconnect.phone.a1b2c3';

export const Platform = { OS: 'android', Version: 34 };
export const hardware = {};

export function resetHardware({ androidVersion = 34, ...switches }) {
  Platform.Version = androidVersion;
  Object.assign(hardware, {
    hasSensor: true,
    permission: { granted: true, canAskAgain: true },
    healthPermissions: [{ accessType: 'read', recordType: 'Steps' }],
    /** False on an Android 14 without the extension that counts steps. */
    healthCounts: true,
    /** Android promises to count only while something listens, though most phones always do. */
    countsUnwatched: false,
    queryError: null,
    isAppInFront: true,
    walks: [],
    healthRecords: [],
    counter: 70_000,
    watch: null,
    openedPages: [],
    ...switches,
  });
}

/** Android takes its baseline from the first reading, and reports that one as a single step. */
function reportReading() {
  const { watch, counter, isAppInFront } = hardware;
  if (!watch || !isAppInFront) return;
  watch.baseline ??= counter - 1;
  watch.listener({ steps: counter - watch.baseline });
}

export function setAppInFront(isAppInFront) {
  hardware.isAppInFront = isAppInFront;
  if (hardware.watch?.baseline) reportReading();
}

export function walk(steps) {
  hardware.walks.push({ at: Date.now(), steps });
  if (hardware.healthCounts) writeToHealth(THIS_PHONE, steps);
  if (!hardware.isAppInFront && !hardware.countsUnwatched) return;

  for (let step = 0; step < steps; step++) {
    hardware.counter += 1;
    reportReading();
  }
}

export function writeToHealth(origin, steps) {
  hardware.healthRecords.push({ at: Date.now(), origin, steps });
}

const between = (records, start, end) =>
  records.filter(({ at }) => at >= new Date(start) && at < new Date(end));
const totalOf = (records) => records.reduce((sum, { steps }) => sum + steps, 0);

export const Pedometer = {
  isAvailableAsync: async () => hardware.hasSensor,
  getPermissionsAsync: async () => hardware.permission,
  async requestPermissionsAsync() {
    hardware.permission = { granted: true, canAskAgain: true };
    return hardware.permission;
  },
  async getStepCountAsync(start, end) {
    if (Platform.OS === 'android') throw new Error('Not supported on Android yet');
    if (hardware.queryError) throw hardware.queryError;
    const keptSince = Math.max(start, Date.now() - millisecondsInWeek);
    return { steps: totalOf(between(hardware.walks, keptSince, end)) };
  },
  watchStepCount(listener) {
    hardware.watch = { listener, baseline: Platform.OS === 'ios' ? hardware.counter : null };
    return { remove: () => (hardware.watch = null) };
  },
};

export const healthConnect = {
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: async () => 3,
  initialize: async () => true,
  getGrantedPermissions: async () => hardware.healthPermissions,
  requestPermission: async (permissions) => (hardware.healthPermissions = permissions),
  openHealthConnectSettings: () => hardware.openedPages.push('Health Connect'),
  async aggregateRecord({ timeRangeFilter: { startTime, endTime }, dataOriginFilter = [] }) {
    if (!hardware.isAppInFront || hardware.healthPermissions.length === 0) {
      throw new Error('SecurityException');
    }
    const records = between(hardware.healthRecords, startTime, endTime).filter(
      ({ origin }) => dataOriginFilter.length === 0 || dataOriginFilter.includes(origin),
    );
    return {
      COUNT_TOTAL: totalOf(records),
      dataOrigins: [...new Set(records.map(({ origin }) => origin))],
    };
  },
};

export const linking = { openSettings: async () => hardware.openedPages.push('Settings') };
