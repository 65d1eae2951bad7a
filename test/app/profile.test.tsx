import { screen } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';
import { fill, finishSession, press, startRun } from '../support/actions';
import { launchSignedIn, relaunch, server, setPhone, travel } from '../support/app';

async function openProfile(state = {}) {
  const user = await launchSignedIn(state);
  await press('Profile');
  return user;
}

test('a weight typed in pounds while offline reaches the server in kilograms', async () => {
  const user = await openProfile({ isOnline: false });
  await press(/^Units/);
  await press(/^Imperial/);
  await press(/^Weight/);
  await fill('Weight in lb (optional)', '154,5');
  await press('Save');
  await screen.findByText('154.5 lb');

  await setPhone({ isOnline: true });

  await screen.findByText('Everything is synced');
  expect((await user.get('/me')).body.weightKg).toBe(70.08);
});

test('the chosen theme is back after a relaunch', async () => {
  await openProfile();
  await press(/^Theme/);
  await press('Light');
  // A new process starts out following the phone.
  screen.unmount();
  Uniwind.setTheme('system');

  await relaunch();

  expect(Uniwind).toMatchObject({ currentTheme: 'light', hasAdaptiveThemes: false });
});

test('cues stay switched off after a relaunch', async () => {
  await openProfile();
  await press(/^Cues/);

  await relaunch();

  await press('Profile');
  expect(await screen.findByRole('switch', { name: /^Cues/ })).not.toBeChecked();
});

test('a message to support waits offline, and is open once it is sent', async () => {
  await openProfile({ isOnline: false });
  await press('Help and support');
  await press('Contact support');
  await fill('Your message', 'The map is blank');
  await press('Send');
  await screen.findByText(/awaiting sync/i);

  await setPhone({ isOnline: true });

  await screen.findByText('Open');
  expect(screen.getAllByText('The map is blank')).toHaveLength(1);
});

test('deleting the account leads back to Welcome', async () => {
  const user = await openProfile();
  await press('Delete account');
  await press('Delete my account');

  await press('Delete for good');

  await screen.findByRole('button', { name: 'Get started' });
  expect(await server.db.all('SELECT 1 FROM users WHERE id = ?', [user.id])).toHaveLength(0);
});

describe('after a screen fails to draw', () => {
  /** 600 m into a run, the map throws. The run then goes on for 400 m. */
  async function crashMidRun() {
    await launchSignedIn();
    const { device } = await relaunch();
    await startRun();
    await travel({ distanceM: 600 });

    const reactLog = jest.spyOn(console, 'error').mockReturnValue();
    const map = jest.replaceProperty(device, 'views', { ...device.views, TrackMap: BrokenMap });
    await travel({ distanceM: 10 });
    await screen.findByText('Something went wrong');
    await travel({ distanceM: 390 });
    map.restore();
    reactLog.mockRestore();
  }

  function BrokenMap() {
    throw new Error('The map broke');
  }

  test.each([
    ['Retry', () => press('Retry')],
    ['a relaunch', () => relaunch()],
  ])('%s returns to the recording, with nothing missed', async (_, recover) => {
    await crashMidRun();

    await recover();
    await screen.findByRole('button', { name: 'Pause' });
    await finishSession();

    expect(screen.getByText(/^1\.00/)).toBeOnTheScreen();
  });
});
