import { MAX_SESSION_MS } from '@wayfellow/core';
import { describe, expect, test } from 'vitest';
import { muteFaultLog } from './support/fault-log';
import { recordingUnderWay } from './support/recording';

describe('after a kill', () => {
  test('the same recording goes on, and location updates are started again', async () => {
    const { mover, phone } = await recordingUnderWay();
    const { id } = mover.recording;
    phone.travel({ distanceM: 600, seconds: 180 });

    phone.set({ isTracking: false });
    mover.relaunch();
    phone.travel({ distanceM: 400, seconds: 120 });

    expect(mover.recording).toMatchObject({ id, distanceM: 1000 });
  });

  test('the location task records with no screen and a locked keychain', async () => {
    const { mover, phone } = await recordingUnderWay();
    phone.set({ isLocked: true, isKeychainOpen: false });

    mover.relaunch();
    phone.travel({ distanceM: 400, seconds: 120 });

    phone.set({ isLocked: false, isKeychainOpen: true });
    mover.relaunch();
    expect(mover.recording.distanceM).toBe(400);
  });

  test('a paused recording is still paused', async () => {
    const { mover } = await recordingUnderWay();
    mover.recorder.pause();

    mover.relaunch();

    expect(mover.recording.state).toBe('paused');
  });

  test('a finished recording can still be saved', async () => {
    const { mover, phone } = await recordingUnderWay();
    phone.travel({ distanceM: 2000, seconds: 600 });
    mover.recorder.finish();

    mover.relaunch();
    const id = mover.recorder.save('Kept');

    expect(mover.sessions.find(id)).toMatchObject({ title: 'Kept', distanceM: 2000 });
  });

  test('a discarded recording stays gone', async () => {
    const { mover } = await recordingUnderWay();
    mover.recorder.discard();

    mover.relaunch();

    expect(mover.recording).toBeNull();
  });
});

describe('the location task', () => {
  test('is revived each time that the app comes to the front', async () => {
    const { phone } = await recordingUnderWay();
    phone.set({ isLocked: true, isTracking: false });

    phone.set({ isLocked: false });

    expect(phone.state.isTracking).toBe(true);
  });

  test('stops at Finish', async () => {
    const { mover, phone } = await recordingUnderWay();

    mover.recorder.finish();

    expect(phone.state.isTracking).toBe(false);
  });

  test('is stopped if it delivers to no recording', async () => {
    const { mover, phone, fixAt } = await recordingUnderWay();
    mover.recorder.discard();
    phone.set({ isTracking: true });

    phone.deliver([fixAt(1)]);

    expect(phone.state.isTracking).toBe(false);
  });
});

describe('with the screen locked', () => {
  test('nothing is redrawn until it is unlocked', async () => {
    const { mover, phone } = await recordingUnderWay();
    phone.set({ isLocked: true });
    const drawn = [];
    mover.recorder.store.subscribe(({ recording }) => drawn.push(recording.distanceM));

    phone.travel({ distanceM: 400, seconds: 120 });
    phone.set({ isLocked: false });

    expect(drawn).toEqual([400]);
  });

  test('listeners still hear of progress', async () => {
    const { mover, phone } = await recordingUnderWay();
    phone.set({ isLocked: true });
    const heard = [];
    mover.recorder.onProgress(({ distanceM }) => heard.push(distanceM));

    phone.travel({ distanceM: 42, seconds: 14 });

    expect(heard).toEqual([12, 27, 42]);
  });
});

describe('the 12-hour stop', () => {
  test('ends a forgotten recording at its last fix', async () => {
    const { mover, phone } = await recordingUnderWay();
    phone.travel({ distanceM: 1000, seconds: 300 });
    const lastFixAt = phone.clock.now();

    phone.clock.advance(MAX_SESSION_MS);
    mover.relaunch();

    expect(mover.recording).toMatchObject({
      state: 'finished',
      reachedTimeLimit: true,
      endedAt: lastFixAt,
      unpausedSeconds: 300,
      canSave: true,
    });
  });

  test('comes from the location task on a locked phone, and counts nothing after it', async () => {
    const { mover, phone } = await recordingUnderWay();
    phone.set({ isLocked: true });
    phone.clock.advance(MAX_SESSION_MS - 100_000);

    phone.travel({ distanceM: 600, seconds: 200 });

    expect(mover.recording).toMatchObject({ state: 'finished', distanceM: 300 });
    expect(phone.state.isTracking).toBe(false);
  });

  test('counts paused time too', async () => {
    const { mover, phone } = await recordingUnderWay();
    mover.recorder.pause();
    phone.clock.advance(MAX_SESSION_MS);

    mover.recorder.resume();

    expect(mover.recording.state).toBe('finished');
  });
});

describe('on a full disk', () => {
  /** SQLite's own page limit makes it fail just as it does when the disk is full. */
  async function recordedWithoutRoom() {
    muteFaultLog();
    const { mover, phone } = await recordingUnderWay();
    const { database } = mover.account;
    database.run('PRAGMA max_page_count = 1');
    phone.travel({ distanceM: 3000, seconds: 1000 });
    return { mover, phone, makeRoom: () => database.run('PRAGMA max_page_count = 100000') };
  }

  test('recording goes on, and says that storage is full', async () => {
    const { mover } = await recordedWithoutRoom();

    expect(mover.recording).toMatchObject({ distanceM: 3000, isStorageFull: true });
  });

  test('every fix is written once there is room', async () => {
    const { mover, phone, makeRoom } = await recordedWithoutRoom();

    makeRoom();
    phone.travel({ distanceM: 3, seconds: 1 });

    expect(mover.recording.isStorageFull).toBe(false);
    mover.relaunch();
    expect(mover.recording.distanceM).toBe(3003);
  });

  test('a failed Save keeps the recording and queues nothing', async () => {
    const { mover } = await recordedWithoutRoom();
    mover.recorder.finish();

    expect(() => mover.recorder.save(null)).toThrow();

    expect(mover.recording.distanceM).toBe(3000);
    expect(mover.sessions.totals(null).count).toBe(0);
    expect(mover.account.outbox.unsyncedCount()).toBe(0);
  });

  test('Save works once there is room', async () => {
    const { mover, makeRoom } = await recordedWithoutRoom();
    mover.recorder.finish();

    makeRoom();
    const id = mover.recorder.save(null);

    expect((await mover.sessions.track(id)).flat()).toHaveLength(1001);
  });
});
