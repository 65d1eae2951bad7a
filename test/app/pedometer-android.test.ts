import { describe, expect, test } from 'vitest';
import { appOn, setLocalTime, UNASKED } from './support/pedometer-app';
import { hardware, walk, writeToHealth } from './support/step-libraries';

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
