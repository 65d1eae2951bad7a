import { describe, expect, test } from 'vitest';
import { muteFaultLog } from './support/fault-log';
import { appOn, DENIED, setLocalTime, UNASKED, waitSeconds } from './support/pedometer-app';
import { hardware, walk } from './support/step-libraries';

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
