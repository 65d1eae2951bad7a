import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createWayfellow } from '@/services/wayfellow';
import { muteFaultLog } from './support/fault-log';
import { recordingUnderWay } from './support/recording';

beforeEach(muteFaultLog);

function fail() {
  throw new Error('database or disk is full');
}

describe('a listener that throws', () => {
  test('stops no fix from being stored', async () => {
    const { mover, phone } = await recordingUnderWay();
    mover.recorder.onProgress(fail);

    phone.travel({ distanceM: 300, seconds: 100 });

    mover.relaunch();
    expect(mover.recording.distanceM).toBe(300);
  });

  test('silences no other listener', async () => {
    const { mover } = await recordingUnderWay();
    const heard = [];
    mover.recorder.onProgress(fail);
    mover.recorder.onProgress(({ state }) => heard.push(state));

    mover.recorder.pause();

    expect(heard).toEqual(['paused']);
  });

  test("doesn't stop a Save", async () => {
    const { mover } = await recordingUnderWay();
    mover.recorder.onSave(fail);

    const id = await mover.saveSession({ distanceM: 300 });

    expect(mover.sessions.find(id).distanceM).toBe(300);
  });
});

describe('a launch', () => {
  test('needs no room on the disk', async () => {
    const { mover, phone } = await recordingUnderWay();
    phone.travel({ distanceM: 300, seconds: 100 });

    mover.wayfellow = phone.launch((device) =>
      createWayfellow({
        ...device,
        openDatabase(name) {
          const database = device.openDatabase(name);
          database.exec('PRAGMA query_only = ON');
          return database;
        },
      }),
    );
    await mover.sync();

    expect(mover.recording.distanceM).toBe(300);
  });

  test("that can't open the account's file tries again on coming to the front", async () => {
    const { mover, phone } = await recordingUnderWay();
    phone.travel({ distanceM: 300, seconds: 100 });

    phone.set({ isLocked: true });
    mover.wayfellow = phone.launch((device) => {
      const openDatabase = vi.fn(device.openDatabase).mockImplementationOnce(fail);
      return createWayfellow({ ...device, openDatabase });
    });
    phone.set({ isLocked: false });

    expect(mover.recording.distanceM).toBe(300);
  });

  test("that finds no user in the account's file is mended by signing in", async () => {
    const { mover } = await recordingUnderWay();
    mover.account.database.run("DELETE FROM documents WHERE name = 'user'");

    mover.relaunch();
    await mover.wayfellow.auth.verifyCode('mover@wayfellow.test', '123456');

    expect(mover.recording.state).toBe('recording');
  });
});
