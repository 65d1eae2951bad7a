import { expect, test } from 'vitest';
import { suiteServer } from '../support/suite-server';
import { phoneOf } from './support/mover';

const server = await suiteServer();

const FIRST = { week: 1, slot: 1 };

async function follower() {
  const user = await server.signUp();
  const mover = await phoneOf(server, user);
  await mover.account.coach.guides.refresh();
  mover.account.coach.plan.follow('first-5k');
  await mover.sync();
  return { user, mover };
}

const progressOn = (mover) => mover.account.coach.plan.progress();

test('saving the next workout ticks it off', async () => {
  const { mover } = await follower();
  await mover.saveSession({ workoutId: 'walk-run-1' });
  expect(progressOn(mover).done).toEqual([FIRST]);
});

test('discarding it ticks nothing off', async () => {
  const { mover } = await follower();
  await mover.start({ workoutId: 'walk-run-1' });
  mover.phone.travel({ distanceM: 300, seconds: 90 });
  mover.recorder.finish();
  mover.recorder.discard();
  expect(progressOn(mover).done).toEqual([]);
});

test('a run without a workout ticks nothing off', async () => {
  const { mover } = await follower();
  await mover.saveSession();
  expect(progressOn(mover).done).toEqual([]);
});

test('progress made offline reaches a new phone', async () => {
  const { user, mover } = await follower();
  const from = { week: 3, slot: 2 };
  mover.phone.set({ isOnline: false });
  await mover.saveSession({ workoutId: 'walk-run-1' });
  mover.account.coach.plan.continueFrom(from);
  mover.relaunch();
  mover.phone.set({ isOnline: true });
  await mover.sync();

  const newPhone = await phoneOf(server, user);

  expect(progressOn(newPhone)).toEqual({ planId: 'first-5k', from, done: [FIRST] });
});

test('stopping on one phone stops it on the other', async () => {
  const { user, mover } = await follower();
  const other = await phoneOf(server, user);
  other.account.coach.plan.stop();
  await other.sync();
  await mover.sync();
  expect(progressOn(mover)).toBeNull();
});
