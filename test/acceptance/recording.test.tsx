import { screen, waitFor } from '@testing-library/react-native';
import { decodeLine, metresBetween } from '@wayfellow/core';
import { defineTask } from 'expo-task-manager';
import { defineLocationTask } from '@/device/location.adapter';
import { createWayfellow } from '@/services/wayfellow';
import { fill, finishSession, press, recordRun, signUpByEmail, startRun } from '../support/actions';
import { launchApp, launchSignedIn, phone, relaunch, setPhone, travel } from '../support/app';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

/** The user's one session as the server has it, once it has arrived. */
async function syncedSessionOf(user) {
  const { id } = await waitFor(async () => {
    const { items } = (await user.get('/sessions')).body;
    expect(items).toHaveLength(1);
    return items[0];
  });
  return (await user.get(`/sessions/${id}`)).body;
}

/** As the system starts the app for the task alone: fixes reach it through the real handler. */
function createHeadlessApp(device) {
  const wayfellow = createWayfellow(device);
  defineLocationTask(wayfellow.onFixes);
  const [, runTask] = defineTask.mock.lastCall;
  const asLocation = ({ t, lat, lng, altM, accuracyM }) => ({
    timestamp: t,
    coords: {
      latitude: lat,
      longitude: lng,
      altitude: altM,
      accuracy: accuracyM,
      altitudeAccuracy: 3,
    },
  });
  return {
    close: wayfellow.close,
    onFixes: (fixes) => runTask({ data: { locations: fixes.map(asLocation) }, error: null }),
  };
}

describe('signing up', () => {
  test('an email and its code lead to Home, with no sessions and the prompt to start', async () => {
    await launchApp();

    await signUpByEmail('ada@example.com', 'Ada');

    expect(await screen.findByText('No sessions yet – tap Start')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sessions: 0')).toBeOnTheScreen();
  });

  test('a malformed phone number shows an error, and Send code stays disabled', async () => {
    await launchApp();
    await press('Get started');
    await press('Phone');

    await fill('Phone number', '0770 12');

    expect(await screen.findByText(/Enter a valid phone number/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });
});

describe('recording', () => {
  test('a kilometre at a steady 5:00 reads 1.00 km, 5:00 and 57 kcal for 70 kg', async () => {
    await launchSignedIn();

    await recordRun({ distanceM: 1000, seconds: 300 });

    expect(screen.getByLabelText('Distance, 1.00 kilometres')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average pace, 5:00 per kilometre')).toBeOnTheScreen();
    expect(screen.getByLabelText('Calories (estimate), 57 kilocalories')).toBeOnTheScreen();
  });

  test('two minutes locked, with no screen mounted, leave no gap in the track', async () => {
    const user = await launchSignedIn();
    await startRun();
    await travel({ distanceM: 300, seconds: 90 });

    screen.unmount();
    phone.set({ isLocked: true });
    phone.launch(createHeadlessApp);
    phone.travel({ distanceM: 400, seconds: 120 });
    phone.set({ isLocked: false });
    await relaunch();
    await travel({ distanceM: 300, seconds: 90 });
    await finishSession();
    await press('Save');

    const { segments, distanceM } = await syncedSessionOf(user);
    const points = decodeLine(segments[0].polyline);
    const stepsM = points.slice(1).map((point, index) => metresBetween(points[index], point));
    expect(segments).toHaveLength(1);
    expect(Math.max(...stepsM)).toBeLessThan(4);
    expect(Math.abs(distanceM - 1000)).toBeLessThan(20);
  });

  test('a recording under 60 seconds can only be discarded', async () => {
    await launchSignedIn();

    await recordRun({ distanceM: 100, seconds: 30 });

    expect(screen.getByRole('button', { name: 'Discard' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  test('with location denied, Start explains, links to Settings and records nothing', async () => {
    await launchSignedIn({ locationAccess: 'denied' });

    await press('Start');
    await press('Open Settings');

    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start run' })).not.toBeOnTheScreen();
    expect(phone.state).toMatchObject({ settingsOpenings: 1, isTracking: false });
  });

  test('a relaunch on the summary can still save the run', async () => {
    const user = await launchSignedIn({ course: 'straight' });
    await recordRun({ distanceM: 2000 });

    await relaunch();
    await press('Save');

    expect(await syncedSessionOf(user)).toMatchObject({ distanceM: 2000 });
  });
});

test('a session saved offline awaits sync in History, then syncs once', async () => {
  const user = await launchSignedIn({ isOnline: false });
  await recordRun({ distanceM: 1000 });
  await fill('Title', 'No signal');
  await press('Save');
  await press('History');
  expect(await screen.findByText('Awaiting sync')).toBeOnTheScreen();

  await setPhone({ isOnline: true });

  await waitFor(() => expect(screen.queryByText('Awaiting sync')).not.toBeOnTheScreen());
  expect(screen.getAllByText('No signal')).toHaveLength(1);
  expect(await syncedSessionOf(user)).toMatchObject({ title: 'No signal' });
});
