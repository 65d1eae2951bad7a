import { measureTrack } from '@wayfellow/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { COURSES } from '../../dev/stand-ins/courses';
import { recordingUnderWay } from './support/recording';

const secondsUpTo = (last) => Array.from({ length: last + 1 }, (_, second) => second);

describe('measuring', () => {
  test('a kilometre in five minutes shows its distance, time, speed and calories', async () => {
    const { mover, phone } = await recordingUnderWay();

    phone.travel({ distanceM: 1000, seconds: 300 });

    expect(mover.recording).toMatchObject({
      distanceM: 1000,
      movingSeconds: 300,
      unpausedSeconds: 300,
      speedMps: expect.closeTo(3.33, 1),
      calories: 57,
    });
  });

  test('jitter between two spots is too short to save', async () => {
    const { mover, phone, fixAt } = await recordingUnderWay();

    phone.deliver(secondsUpTo(300).map((second) => fixAt(second, (second % 2) * 2)));

    expect(mover.recording.distanceM).toBeLessThan(10);
    expect(mover.recording.canSave).toBe(false);
  });

  test('a first fix 2 km to the side is neither counted nor drawn', async () => {
    const { mover, phone, fixAt } = await recordingUnderWay();
    const outlier = { ...fixAt(0), lng: fixAt(0).lng - 0.03 };

    phone.deliver([outlier]);
    phone.clock.advance(1000);
    phone.travel({ distanceM: 1000, seconds: 300 });

    expect(mover.recording.distanceM).toBe(1000);
    const { lines, tail } = mover.recording;
    const westmost = Math.min(...[...lines, ...tail].flat().map(({ lng }) => lng));
    expect(westmost).toBeCloseTo(fixAt(0).lng, 3);
  });

  test('a tunnel is bridged', async () => {
    const { mover, phone, fixAt } = await recordingUnderWay();

    const outside = secondsUpTo(300).filter((second) => second <= 100 || second >= 190);
    phone.deliver(outside.map((second) => fixAt(second)));

    expect(mover.recording).toMatchObject({ distanceM: 900, movingSeconds: 300 });
  });

  test('fixes that are delivered twice count once', async () => {
    const { mover, phone, fixAt } = await recordingUnderWay();

    for (const second of [0, 1, 2, 0, 1, 2, 3]) phone.deliver([fixAt(second)]);

    expect(mover.recording.distanceM).toBe(9);
  });

  test('fixes from before Start are ignored', async () => {
    const { mover, phone, fixAt } = await recordingUnderWay();

    phone.deliver(secondsUpTo(40).map((second) => fixAt(second - 20, second * 3)));

    expect(mover.recording.distanceM).toBe(60);
  });

  test('batches give the same figures in whatever order they arrive', async () => {
    const { mover, phone, fixAt } = await recordingUnderWay();
    const fixes = secondsUpTo(199).map((s) => ({ ...fixAt(s), ...COURSES.hills(s * 3) }));
    const batches = secondsUpTo(9).map((index) => fixes.slice(index * 20, index * 20 + 20));
    const { distanceM, movingSeconds, elevGainM } = measureTrack('run', [fixes]);

    const anyOrder = fc.shuffledSubarray(batches, { minLength: batches.length });
    await fc.assert(
      fc.asyncProperty(anyOrder, async (shuffled) => {
        mover.recorder.discard();
        await mover.start();
        shuffled.forEach((batch) => phone.deliver(batch));
        expect(mover.recording).toMatchObject({ distanceM, movingSeconds, elevGainM });
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('pausing', () => {
  test('nothing between Pause and Resume is counted', async () => {
    const { mover, phone } = await recordingUnderWay();

    phone.travel({ distanceM: 500, seconds: 150 });
    mover.recorder.pause();
    phone.travel({ distanceM: 800, seconds: 240 });
    phone.clock.advance(1000);
    mover.recorder.resume();
    phone.travel({ distanceM: 500, seconds: 150 });

    expect(mover.recording).toMatchObject({
      distanceM: 1000,
      movingSeconds: 300,
      unpausedSeconds: 300,
    });
  });

  test('a late batch that spans a pause is split by its timestamps', async () => {
    const { mover, phone, fixAt } = await recordingUnderWay();
    phone.clock.advance(20_000);
    mover.recorder.pause();
    phone.clock.advance(20_000);
    mover.recorder.resume();
    phone.clock.advance(20_000);

    phone.deliver(secondsUpTo(60).map((second) => fixAt(second)));

    expect(mover.recording.distanceM).toBe(120);
  });

  test('a batch that arrives after Finish counts up to the finish', async () => {
    const { mover, phone, fixAt } = await recordingUnderWay();
    phone.clock.advance(30_000);
    mover.recorder.finish();

    mover.wayfellow.onFixes(secondsUpTo(35).map((second) => fixAt(second)));

    expect(mover.recording.distanceM).toBe(90);
  });
});

describe('the saved track', () => {
  async function trackOf(fixesFor) {
    const { mover, phone, fixAt } = await recordingUnderWay();
    phone.deliver(fixesFor(fixAt));
    mover.recorder.finish();
    const id = mover.recorder.save(null);
    return { session: mover.sessions.find(id), fixes: (await mover.sessions.track(id)).flat() };
  }

  test('has about one fix a second, however often the receiver reports', async () => {
    const { fixes } = await trackOf((fixAt) => secondsUpTo(200).map((half) => fixAt(half / 2)));

    expect(fixes).toHaveLength(101);
  });

  test('has no fix rougher than 30 m', async () => {
    const { fixes } = await trackOf((fixAt) =>
      secondsUpTo(100).map((second) => ({ ...fixAt(second), accuracyM: 30 + (second % 2) })),
    );

    expect(fixes).toHaveLength(51);
  });

  test("ends no earlier than its last fix when GPS time is ahead of the phone's", async () => {
    const { session, fixes } = await trackOf((fixAt) => secondsUpTo(100).map((s) => fixAt(s)));

    expect(session.endedAt).toBe(fixes.at(-1).t);
  });
});

describe('the GPS signal', () => {
  test.each([
    [5, 'good'],
    [25, 'weak'],
    [80, 'weak'],
    [null, 'searching'],
  ])('with an accuracy of %s m is %s', async (gpsAccuracyM, signal) => {
    const { mover, phone } = await recordingUnderWay();
    phone.travel({ distanceM: 30, seconds: 10 });

    phone.set({ gpsAccuracyM });
    phone.travel({ distanceM: 45, seconds: 15 });

    await expect.poll(() => mover.recording.signal).toBe(signal);
  });
});

describe('starting and saving', () => {
  test('a refused location task leaves no recording', async () => {
    const { mover, phone } = await recordingUnderWay();
    mover.recorder.discard();
    phone.set({ locationAccess: 'denied' });

    await expect(mover.start()).rejects.toThrow('Not authorized');

    mover.relaunch();
    expect(mover.recording).toBeNull();
  });

  test('a second Start leaves the first recording alone', async () => {
    const { mover, phone } = await recordingUnderWay();
    phone.travel({ distanceM: 300, seconds: 100 });

    await mover.start({ type: 'ride' });

    expect(mover.recording).toMatchObject({ type: 'run', distanceM: 300 });
  });

  test.each([
    { distanceM: 200, seconds: 59 },
    { distanceM: 49, seconds: 70 },
  ])("$distanceM m in $seconds s can't be saved", async (stretch) => {
    const { mover, phone } = await recordingUnderWay();
    phone.travel(stretch);
    mover.recorder.finish();

    expect(() => mover.recorder.save(null)).toThrow('too short');
  });
});
