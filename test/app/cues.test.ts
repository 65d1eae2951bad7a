import { describe, expect, test } from 'vitest';
import { COURSES } from '../../dev/stand-ins/courses';
import { INTERVALS, writeWorkout } from '../support/guides';
import { suiteServer } from '../support/suite-server';
import { muteFaultLog } from './support/fault-log';
import { phoneOf } from './support/mover';

const server = await suiteServer();
await writeWorkout(server, 'intervals', INTERVALS);

/** A recording that was just started and put in a pocket. `heard` empties what was spoken since. */
async function inPocket({ units = 'metric', ...choices } = {}) {
  const mover = await phoneOf(server, await server.signUp('Ada', { units }));
  const { phone } = mover;
  await mover.account.coach.guides.refresh();
  await mover.start(choices);
  phone.set({ isLocked: true, spoken: [], vibrations: 0 });

  function heard() {
    const { spoken } = phone.state;
    phone.set({ spoken: [] });
    return spoken;
  }
  function skip(index) {
    phone.set({ isLocked: false });
    mover.account.coach.workout.skip(index);
  }
  const jog = (seconds) => phone.travel({ distanceM: seconds * 2, seconds });
  return { mover, phone, heard, jog, skip };
}

const inWorkout = () => inPocket({ workoutId: 'intervals' });

/** Lets the time pass, and only then hands over its fixes, which are at 4 m/s. */
function deliverLate(phone, seconds) {
  const fixes = Array.from({ length: seconds + 1 }, (_, second) => ({
    ...COURSES.straight(second * 4),
    t: phone.clock.now() + second * 1000,
    accuracyM: 5,
  }));
  phone.clock.advance(seconds * 1000);
  phone.deliver(fixes);
}

describe('workout steps', () => {
  test('a pause holds the step', async () => {
    const { mover, heard, jog } = await inWorkout();
    jog(30);
    mover.recorder.pause();
    jog(300);
    mover.recorder.resume();
    jog(30);
    expect(heard()).toEqual(['Run fast. 45 seconds.']);
  });

  test('a late batch cues only the step under way, with the time that is left', async () => {
    const { phone, heard } = await inWorkout();
    deliverLate(phone, 220);
    expect(heard()).toEqual(['Run fast. 20 seconds to go.']);
  });

  test('a relaunch repeats no step, and goes on to the next', async () => {
    const { mover, heard, jog } = await inWorkout();
    jog(70);
    mover.relaunch();
    jog(40);
    expect(heard()).toEqual(['Run fast. 45 seconds.', 'Jog. 1 minute 30 seconds.']);
  });

  test('a skip outlasts a relaunch', async () => {
    const { mover, heard, jog, skip } = await inWorkout();
    jog(10);
    skip(0);
    mover.relaunch();
    jog(45);
    expect(heard()).toEqual(['Run fast. 45 seconds.', 'Jog. 1 minute 30 seconds.']);
  });

  test('skipping a step that has just ended leaves the new one alone', async () => {
    const { heard, jog, skip } = await inWorkout();
    jog(60);
    skip(0);
    expect(heard()).toEqual(['Run fast. 45 seconds.']);
  });

  test('of the steps skipped to in a pause, the last is cued on resuming', async () => {
    const { mover, heard, skip } = await inWorkout();
    mover.recorder.pause();
    skip(0);
    skip(1);
    mover.recorder.resume();
    expect(heard()).toEqual(['Jog. 1 minute 30 seconds.']);
  });

  test('an edit by staff does not change a workout under way', async () => {
    await writeWorkout(server, 'edited', INTERVALS);
    const { mover, heard, jog } = await inPocket({ workoutId: 'edited' });
    await writeWorkout(server, 'edited', '10 sec: Hop\n10 min: Skip');
    await mover.account.coach.guides.refresh();
    mover.relaunch();
    jog(60);
    expect(heard()).toEqual(['Run fast. 45 seconds.']);
  });

  test('the same workout starts from its first step the next time', async () => {
    const { mover, heard, skip } = await inWorkout();
    skip(0);
    mover.recorder.discard();
    await mover.start({ workoutId: 'intervals' });
    expect(heard().at(-1)).toBe('Warm up. 1 minute.');
  });

  test('each is still cued once on a full disk', async () => {
    muteFaultLog();
    const { phone, heard, jog } = await inWorkout();
    phone.set({ isStorageFull: true });
    jog(120);
    expect(heard()).toEqual(['Run fast. 45 seconds.', 'Jog. 1 minute 30 seconds.']);
  });
});

describe('splits', () => {
  test('each kilometre gives the time so far, and its own', async () => {
    const { phone, heard } = await inPocket();
    phone.travel({ distanceM: 1000, seconds: 300 });
    phone.travel({ distanceM: 1100, seconds: 275 });
    expect(heard()).toEqual([
      '1 kilometre in 5 minutes.',
      '2 kilometres in 9 minutes 10 seconds. Last kilometre, 4 minutes 10 seconds.',
    ]);
  });

  test('imperial units give miles', async () => {
    const { phone, heard } = await inPocket({ units: 'imperial' });
    phone.travel({ distanceM: 2000, seconds: 600 });
    expect(heard()).toEqual(['1 mile in 8 minutes 3 seconds.']);
  });

  test('a ride gives speed', async () => {
    const { phone, heard } = await inPocket({ type: 'ride' });
    phone.travel({ distanceM: 1200, seconds: 180 });
    expect(heard()).toEqual(['1 kilometre in 2 minutes 30 seconds. 24 kilometres an hour.']);
  });

  test('a late batch cues none that were passed minutes ago', async () => {
    const { phone, heard } = await inPocket();
    deliverLate(phone, 700);
    expect(heard()).toEqual([]);
  });

  test('a late batch cues only the one that was passed just now', async () => {
    const { phone, heard } = await inPocket();
    deliverLate(phone, 760);
    expect(heard()).toEqual([expect.stringMatching(/^3 kilometres/)]);
  });

  test('a relaunch just after one does not repeat it', async () => {
    const { mover, heard, jog } = await inPocket();
    jog(505);
    mover.relaunch();
    jog(10);
    expect(heard()).toHaveLength(1);
  });

  test('a relaunch just before one does not lose it', async () => {
    const { mover, heard, jog } = await inPocket();
    jog(498);
    mover.relaunch();
    jog(4);
    expect(heard()).toHaveLength(1);
  });
});

test('switched off, cues stay silent and still, also after a relaunch', async () => {
  const { mover, phone, jog } = await inWorkout();
  mover.account.cues.setOn(false);
  mover.relaunch();
  jog(600);
  expect(phone.state).toMatchObject({ spoken: [], vibrations: 0 });
});
