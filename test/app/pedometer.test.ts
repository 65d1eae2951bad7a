import { localDateOf } from '@wayfellow/core';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createWayfellow } from '@/services/wayfellow';
import { muteFaultLog } from './support/fault-log';
import { createMemoryServer } from './support/memory-server';
import { launchServices } from './support/mover';
import {
  hardware,
  healthConnect,
  linking,
  Pedometer,
  Platform,
  resetHardware,
  setAppInFront,
  walk,
  writeToHealth,
} from './support/step-libraries';

vi.stubEnv('TZ', 'Europe/Berlin');
vi.doMock('react-native', () => ({ Platform }));
vi.doMock('expo-linking', () => linking);
vi.doMock('expo-sensors', () => ({ Pedometer }));
vi.doMock('react-native-health-connect', () => healthConnect);

const UNASKED = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };

beforeEach(() => {
  vi.useFakeTimers({
    now: new Date('2026-06-10T09:00'),
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
  });
});
afterEach(() => vi.useRealTimers());

const setLocalTime = (time) => vi.setSystemTime(new Date(time));
const waitSeconds = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

/** The app's services over a platform's real adapter: signed in, offline and in front. */
async function appOn(os, switches = {}) {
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

describe.each([
  ['iOS', 'ios', {}],
  ['Android 14', 'android', {}],
  ['Android 13', 'android', { androidVersion: 33 }],
])('counting on %s', (_, os, switches) => {
  test('steps show within seconds', async () => {
    const app = await appOn(os, switches);

    walk(120);
    await waitSeconds(2);

    expect(app.today()).toBe(120);
  });

  test('4,120 stored and 200 from a restarted counter make 4,320', async () => {
    const app = await appOn(os, switches);
    walk(4120);
    await waitSeconds(60);

    await app.relaunch();
    walk(200);
    await waitSeconds(60);

    expect(app.today()).toBe(4320);
  });

  test('a walk over midnight is split between its two days', async () => {
    const app = await appOn(os, switches);

    setLocalTime('2026-06-10T23:59:59');
    walk(10_100);
    setLocalTime('2026-06-11T00:01');
    walk(50);
    await waitSeconds(60);

    expect(app.lastDays(2)).toEqual([10_100, 50]);
  });

  test.each([
    ['noSensor', { hasSensor: false }],
    ['unasked', { permission: UNASKED }],
    ['denied', { permission: DENIED }],
  ])('with the status %s, the sensor is left alone', async (status, obstacle) => {
    const app = await appOn(os, { ...switches, ...obstacle });

    expect([app.status(), hardware.watch]).toEqual([status, null]);
  });

  test('enabling motion access starts the count', async () => {
    const app = await appOn(os, { ...switches, permission: UNASKED });

    await app.enable();
    walk(30);
    await waitSeconds(2);

    expect(app.today()).toBe(30);
  });

  test('enabling it after a refusal opens Settings', async () => {
    const app = await appOn(os, { ...switches, permission: DENIED });

    await app.enable();

    expect(hardware.openedPages).toEqual(['Settings']);
  });
});

describe.each(['ios', 'android'])("%s's own totals", (os) => {
  test('1,000 steps with the app open and 3,000 with it closed make 4,000', async () => {
    const app = await appOn(os);

    walk(1000);
    await app.whileClosed(() => walk(3000));

    expect([app.today(), app.status()]).toEqual([4000, 'allDay']);
  });

  test("fill in the days on which the app wasn't opened", async () => {
    const app = await appOn(os);

    await app.whileClosed(() => {
      walk(9000);
      setLocalTime('2026-06-12T18:00');
      walk(2500);
      setLocalTime('2026-06-16T23:00');
    });

    expect(app.lastDays(7)).toEqual([9000, 0, 2500, 0, 0, 0, 0]);
  });

  test('give the whole of a 25-hour day to that day', async () => {
    const app = await appOn(os);

    await app.whileClosed(() => {
      setLocalTime('2026-10-25T00:10');
      walk(100);
      setLocalTime('2026-10-25T23:50');
      walk(200);
      setLocalTime('2026-10-26T08:00');
    });

    expect(app.lastDays(3)).toEqual([0, 300, 0]);
  });

  test('never lower a stored count', async () => {
    const app = await appOn(os);
    await app.whileClosed(() => [500, 700].forEach(walk));

    hardware.walks.shift();
    hardware.healthRecords.shift();
    await app.relaunch();

    expect(app.today()).toBe(1200);
  });
});

test('a query that fails on iOS shows in the status', async () => {
  muteFaultLog();

  const app = await appOn('ios', { queryError: new Error('CMErrorDomain 104') });

  expect(app.status()).toBe('failed');
});

describe('on Android', () => {
  test.each([
    ['healthMissing', { androidVersion: 33 }],
    ['healthUnshared', { healthPermissions: [] }],
    ['healthEmpty', { healthCounts: false }],
  ])(
    "a phone that can't tell keeps the 1,000 that were watched, and says %s",
    async (why, switches) => {
      const app = await appOn('android', switches);

      walk(1000);
      await app.whileClosed(() => walk(3000));

      expect([app.today(), app.status()]).toEqual([1000, why]);
    },
  );

  test('steps that the sensor counted behind the app are added on its return', async () => {
    const app = await appOn('android', { androidVersion: 33, countsUnwatched: true });

    walk(1000);
    await app.whileClosed(() => walk(3000));

    expect(app.today()).toBe(4000);
  });

  test("last night's steps, first reported in the morning, aren't today's", async () => {
    const app = await appOn('android', { androidVersion: 33, countsUnwatched: true });
    walk(1000);

    await app.whileClosed(() => {
      walk(9000);
      setLocalTime('2026-06-11T07:00');
    });

    expect(app.today()).toBe(0);
  });

  test("a wearable's steps aren't added to the phone's", async () => {
    const app = await appOn('android');

    await app.whileClosed(() => {
      walk(2000);
      writeToHealth('com.example.watch', 12_000);
    });

    expect(app.today()).toBe(2000);
  });

  test("a day with only a wearable's steps has none", async () => {
    const app = await appOn('android');

    await app.whileClosed(() => {
      walk(10);
      setLocalTime('2026-06-11T12:00');
      writeToHealth('com.example.watch', 12_000);
    });

    expect(app.today()).toBe(0);
  });

  test("the phone's steps count under Health Connect's older name for it", async () => {
    const app = await appOn('android');

    await app.whileClosed(() => writeToHealth('android', 2600));

    expect(app.today()).toBe(2600);
  });

  test('enabling motion access also asks to read steps, and nothing else', async () => {
    const app = await appOn('android', { permission: UNASKED, healthPermissions: [] });

    await app.enable();

    expect(hardware.healthPermissions).toEqual([{ accessType: 'read', recordType: 'Steps' }]);
  });

  test('enabling after Health Connect was refused opens it', async () => {
    const app = await appOn('android', { healthPermissions: [] });

    await app.enable();

    expect(hardware.openedPages).toEqual(['Health Connect']);
  });
});

test.each([
  ['2026-03-28T23:30', '2026-03-29T00:30', '2026-03-30T00:30'],
  ['2026-10-24T00:30', '2026-10-25T23:30', '2026-10-26T00:30'],
])('in Berlin, runs at %s, %s and %s make a streak of 3', async (...times) => {
  const app = await appOn('ios');

  for (const time of times) {
    setLocalTime(time);
    await app.saveSession();
  }

  expect(app.streak()).toBe(3);
});
