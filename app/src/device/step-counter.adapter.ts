import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { openSettings } from 'expo-linking';
import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { healthConnect } from './health-connect.adapter';
import type { StepAccess, StepCounter } from './step-counter';

/** What keeps the app from the motion sensor, or null if nothing does. */
async function motionObstacle(): Promise<StepAccess | null> {
  if (!(await Pedometer.isAvailableAsync())) return 'noSensor';
  const { granted, canAskAgain } = await Pedometer.getPermissionsAsync();
  if (granted) return null;
  return canAskAgain ? 'unasked' : 'denied';
}

const watch: StepCounter['watch'] = (listener) => {
  const subscription = Pedometer.watchStepCount(({ steps }) => listener(steps));
  return () => subscription.remove();
};

const ios: StepCounter = {
  access: async () => (await motionObstacle()) ?? 'allDay',
  async ask() {
    await Pedometer.requestPermissionsAsync();
  },
  openSettings,
  async totalOn(date) {
    const midnight = parseISO(date);
    const { steps } = await Pedometer.getStepCountAsync(midnight, addDays(midnight, 1));
    return steps;
  },
  totalLagMs: 0,
  watch,
};

// Android's Pedometer can't be asked about the past, so the totals come from Health Connect.
const android: StepCounter = {
  access: async () => (await motionObstacle()) ?? healthConnect.access(),
  async ask() {
    const { granted } = await Pedometer.requestPermissionsAsync();
    if (granted) await healthConnect.ask();
  },
  async openSettings() {
    if (await motionObstacle()) await openSettings();
    else healthConnect.openSettings();
  },
  totalOn: healthConnect.totalOn,
  // Health Connect stores steps in batches, and rations an app's reads.
  totalLagMs: 60_000,
  watch,
};

export const stepCounter = Platform.OS === 'android' ? android : ios;
