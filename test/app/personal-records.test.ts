import { summariseSession } from '@wayfellow/core';
import { expect, test } from 'vitest';
import { suiteServer } from '../support/suite-server';
import { newMover } from './support/mover';

const server = await suiteServer();

const DRIVE = { distanceM: 5000, seconds: 450 };
const recordsOn = (mover, type = 'run') => mover.account.habits.records.of(type);

async function beatenByRun(mover, stretch) {
  await mover.start();
  mover.phone.travel(stretch);
  mover.recorder.finish();
  const figures = summariseSession('run', mover.recorder.measure());
  return mover.account.habits.records.beatenBy('run', figures);
}

test('each is held by the session that was best at it', async () => {
  const { mover } = await newMover(server);

  const quick = await mover.saveSession({ distanceM: 1200, seconds: 288 });
  const long = await mover.saveSession({ distanceM: 2000, seconds: 600 });

  expect(recordsOn(mover)).toMatchObject({
    km: { sessionId: quick, value: 240 },
    mile: { sessionId: long, value: 483 },
    longest: { sessionId: long },
  });
});

test("a ride sets no run's record", async () => {
  const { mover } = await newMover(server);

  await mover.saveSession({ type: 'ride', distanceM: 1200, seconds: 180 });

  expect(recordsOn(mover)).toEqual({});
  expect(recordsOn(mover, 'ride').km.value).toBe(150);
});

test('deleting the holder passes a record to the next best', async () => {
  const { mover } = await newMover(server);
  await mover.saveSession({ distanceM: 1200, seconds: 360 });
  const holder = await mover.saveSession({ distanceM: 1200, seconds: 288 });

  mover.sessions.remove(holder);

  expect(recordsOn(mover).km.value).toBe(300);
});

test('a 5 km "run" at 40 km/h holds none', async () => {
  const { mover } = await newMover(server);

  await mover.saveSession(DRIVE);

  expect(recordsOn(mover)).toEqual({});
});

test('a 5 km "run" at 40 km/h is told of none that it beat', async () => {
  const { mover } = await newMover(server);
  await mover.saveSession({ distanceM: 1200 });

  expect(await beatenByRun(mover, DRIVE)).toEqual([]);
});

test('a shorter, quicker run beats only the kilometre', async () => {
  const { mover } = await newMover(server);
  await mover.saveSession({ distanceM: 2000, seconds: 600 });

  const beaten = await beatenByRun(mover, { distanceM: 1200, seconds: 288 });

  expect(beaten).toEqual([{ name: 'km', oldValue: 300, newValue: 240 }]);
});

test("equalling a record doesn't beat it", async () => {
  const { mover } = await newMover(server);
  await mover.saveSession({ distanceM: 2000, seconds: 600 });

  expect(await beatenByRun(mover, { distanceM: 1200, seconds: 360 })).toEqual([]);
});

test('a first run has nothing to beat', async () => {
  const { mover } = await newMover(server);

  expect(await beatenByRun(mover, { distanceM: 1200, seconds: 360 })).toEqual([]);
});
