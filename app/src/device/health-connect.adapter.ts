import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { subWeeks } from 'date-fns/subWeeks';
import { Platform } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { AggregateRequest } from 'react-native-health-connect';
import type { StepAccess } from './step-counter';

/** Before this, Health Connect counts no steps itself and holds only what other apps wrote. */
const ANDROID_14 = 34;

async function connect(): Promise<boolean> {
  if (Number(Platform.Version) < ANDROID_14) return false;
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

function stepsBetween(start: Date, end: Date): AggregateRequest<'Steps'> {
  return {
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: start.toISOString(),
      endTime: end.toISOString(),
    },
  };
}

/**
 * The names under which the phone's own sensor wrote: "android" until June 2026, and since then a
 * generated one. Any other origin is an app or a wearable.
 */
async function phoneOriginsIn(request: AggregateRequest<'Steps'>): Promise<string[]> {
  const { dataOrigins } = await aggregateRecord(request);
  return dataOrigins.filter(
    (origin) => origin === 'android' || origin.startsWith('com.android.healthconnect.phone.'),
  );
}

export const healthConnect = {
  async access(): Promise<StepAccess> {
    if (!(await connect())) return 'healthMissing';

    const permissions = await getGrantedPermissions();
    if (!permissions.some(({ recordType }) => recordType === 'Steps')) return 'healthUnshared';

    // Not every Android 14 counts steps, and only having some shows that this one does.
    const now = new Date();
    const origins = await phoneOriginsIn(stepsBetween(subWeeks(now, 1), now));
    return origins.length > 0 ? 'allDay' : 'healthEmpty';
  },

  async ask(): Promise<void> {
    if (await connect()) await requestPermission([{ accessType: 'read', recordType: 'Steps' }]);
  },

  openSettings: openHealthConnectSettings,

  async totalOn(date: string): Promise<number> {
    const midnight = parseISO(date);
    const day = stepsBetween(midnight, addDays(midnight, 1));
    const dataOriginFilter = await phoneOriginsIn(day);
    // An empty filter would let every origin through.
    if (dataOriginFilter.length === 0) return 0;
    return (await aggregateRecord({ ...day, dataOriginFilter })).COUNT_TOTAL;
  },
};
