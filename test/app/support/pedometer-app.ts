// Importing this puts a test file in Berlin, on fake timers, with the step libraries mocked.
import { localDateOf } from '@wayfellow/core';
import { afterEach, beforeEach, vi } from 'vitest';
import { createWayfellow } from '@/services/wayfellow';
import { createMemoryServer } from './memory-server';
import { launchServices } from './mover';
import {
  healthConnect,
  linking,
  Pedometer,
  Platform,
  resetHardware,
  setAppInFront,
} from './step-libraries';

vi.stubEnv('TZ', 'Europe/Berlin');
vi.doMock('react-native', () => ({ Platform }));
vi.doMock('expo-linking', () => linking);
vi.doMock('expo-sensors', () => ({ Pedometer }));
vi.doMock('react-native-health-connect', () => healthConnect);

export const UNASKED = { granted: false, canAskAgain: true };
export const DENIED = { granted: false, canAskAgain: false };

beforeEach(() => {
  vi.useFakeTimers({
    now: new Date('2026-06-10T09:00'),
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
  });
});
afterEach(() => vi.useRealTimers());

export const setLocalTime = (time) => vi.setSystemTime(new Date(time));
export const waitSeconds = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

/** The app's services over a platform's real adapter: signed in, offline and in front. */
export async function appOn(os, switches = {}) {
  Platform.OS = os;
  resetHardware(switches);
  vi.resetModules();
  const { stepCounter } = await import('@/device/step-counter.adapter');

  const server = createMemoryServer();
  server.user.stepGoal = 8000;
  const clock = { now: () => Date.now(), advance: (ms) => vi.setSystemTime(Date.now() + ms) };
  const mover = await launchServices(server.url, { fetch: server.fetch, clock });
  await mover.wayfellow.auth.verifyCode('mover@wayfellow.test', '123456');
  mover.phone.set({ isOnline: false });

  async function setInFront(isInFront) {
    mover.phone.set({ isLocked: !isInFront });
    setAppInFront(isInFront);
    await waitSeconds(1);
  }

  const app = {
    saveSession: mover.saveSession,
    async relaunch() {
      mover.wayfellow = mover.phone.launch((device) => createWayfellow({ ...device, stepCounter }));
      mover.account.habits.pedometer.start();
      await waitSeconds(1);
    },
    async whileClosed(work) {
      await setInFront(false);
      work();
      await waitSeconds(1);
      await setInFront(true);
    },
    enable: () => mover.account.habits.pedometer.enable(),
    status: () => mover.account.habits.pedometer.store.getState().status,
    streak: () => mover.account.habits.streak.asOf(localDateOf(Date.now())).current,
    lastDays(count) {
      const days = mover.account.habits.stepDays.recent(localDateOf(Date.now()), 8000);
      return days.slice(-count).map(({ steps }) => steps);
    },
    today: () => app.lastDays(1)[0],
  };
  await app.relaunch();
  return app;
}
