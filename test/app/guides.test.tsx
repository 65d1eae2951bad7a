import { screen, waitFor } from '@testing-library/react-native';
import { finishSession, press } from '../support/actions';
import { launchSignedIn, phone, relaunch, server, setPhone, travel } from '../support/app';
import { INTERVALS, writeWorkout } from '../support/guides';

beforeAll(async () => {
  await writeWorkout(server, 'intervals', INTERVALS);
  // A shorter shelf is much quicker to draw and search.
  await server.db.run("UPDATE guides SET published = FALSE WHERE level <> 'beginner'");
});

async function startIntervals() {
  await press('Guides');
  await press(/Short intervals/);
  await press('Start workout');
  await press('Start run');
  await screen.findByRole('button', { name: 'Skip step' });
}

/** The app has been online once, and Guides was never opened. */
async function relaunchOffline() {
  await launchSignedIn();
  const { auth } = await relaunch();
  await waitFor(() => expect(auth.store.getState().account.coach.guides.all()).not.toBeNull());
  await setPhone({ isOnline: false });
  await relaunch();
}

test('an interval workout on a locked phone gives each cue once, in order', async () => {
  await launchSignedIn({ course: 'straight' });
  await startIntervals();

  await setPhone({ isLocked: true });
  await travel({ distanceM: 1400 });

  expect(phone.state.spoken).toEqual([
    'Warm up. 1 minute.',
    'Run fast. 45 seconds.',
    'Jog. 1 minute 30 seconds.',
    'Run fast. 45 seconds.',
    'Jog. 1 minute 30 seconds.',
    '1 kilometre in 5 minutes.',
    'Cool down. 1 minute.',
    'Workout complete. Well done. Recording goes on until you finish.',
  ]);
  expect(phone.state.vibrations).toBe(phone.state.spoken.length);
});

test('a workout opens and starts offline', async () => {
  await relaunchOffline();

  await startIntervals();

  expect(screen.getByText('Next: Run fast')).toBeOnTheScreen();
});

test('a meal plan opens offline', async () => {
  await relaunchOffline();

  await press('Guides');
  await press('Meals');
  await press(/Vegetarian training week/);
  await press('2');

  expect(screen.getByText('Leftover dal with flatbread and cucumber')).toBeOnTheScreen();
});

test('after a skip and a relaunch, Record shows the step that was skipped to', async () => {
  await launchSignedIn();
  await startIntervals();
  await press('Pause');

  await press('Skip step');
  await relaunch();

  expect(await screen.findByText('Run fast')).toBeOnTheScreen();
});

test("saving a plan's workout puts the one after it on Home", async () => {
  await launchSignedIn();
  await press('Guides');
  await press('Plans');
  await press(/First 5 km/);
  await press('Follow this plan');
  await press('Start next workout');
  await press('Start run');
  await travel({ distanceM: 250 });
  await finishSession();

  await press('Save');

  expect(await screen.findByText(/Week 1, workout 2/)).toBeOnTheScreen();
});
