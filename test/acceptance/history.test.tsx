import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fill, press, startRun } from '../support/actions';
import { launchApp, launchSignedIn, phone, server, setPhone, travel } from '../support/app';
import { logSession } from '../support/uploads';

/** Opens History on a new phone, for a user with these sessions on the server. */
async function openHistory(sessions, { units = 'metric', ...switches } = {}) {
  const user = await server.signUp('Ada');
  await user.patch('/me', { units });
  for (const session of sessions) await logSession(user, session);
  await launchApp({ user, ...switches });
  await press('History');
  return user;
}

const sessionsOf = async (user) => (await user.get('/sessions')).body.items;

describe('history', () => {
  test('the total follows the type filter', async () => {
    await openHistory([{ distanceM: 1000 }, { type: 'ride', distanceM: 2000 }]);

    await press('Rides');

    expect(await screen.findByLabelText('Distance: 2 kilometres')).toBeOnTheScreen();
  });

  test('an imperial user’s splits are miles', async () => {
    await openHistory([{ title: 'Canal', distanceM: 2000 }], { units: 'imperial' });

    await press(/^Canal/);

    expect(await screen.findByLabelText('Mile 1, 8:03 per mile')).toBeOnTheScreen();
  });

  test('a restored session opened offline gets its splits on reconnecting', async () => {
    await openHistory([{ title: 'Canal', distanceM: 1500 }], { isOnline: false });
    await press(/^Canal/);
    await screen.findByText('The full route isn’t on this phone yet');

    await setPhone({ isOnline: true });

    expect(await screen.findByLabelText('Kilometre 1, 5:00 per kilometre')).toBeOnTheScreen();
  });

  test('a new title reaches the server', async () => {
    const user = await openHistory([{ title: 'Canal' }]);
    await press(/^Canal/);

    await press('Rename');
    await fill('Title', ' Towpath ');
    await press('Save');

    await waitFor(async () => expect(await sessionsOf(user)).toMatchObject([{ title: 'Towpath' }]));
  });

  test('a confirmed deletion reaches the server', async () => {
    const user = await openHistory([{ title: 'Canal' }]);
    await press(/^Canal/);

    await press('Delete');
    await press('Delete session');

    await waitFor(async () => expect(await sessionsOf(user)).toEqual([]));
  });
});

describe('around a recording', () => {
  test('precise location allowed in Settings is noticed on return', async () => {
    await launchSignedIn({ locationAccess: 'approximate' });
    await press('Start');
    await screen.findByText('Precise location is off');

    await setPhone({ isLocked: true, locationAccess: 'always' });
    await setPhone({ isLocked: false });

    expect(await screen.findByRole('button', { name: 'Start run' })).toBeOnTheScreen();
  });

  test('declining background location still records, with the warning', async () => {
    await launchSignedIn({ locationAccess: 'unasked' });
    await press('Start');
    await press('Start run');

    await press('Not now');

    await screen.findByRole('button', { name: 'Pause' });
    expect(await screen.findByText('Recording pauses when the screen is off')).toBeOnTheScreen();
    expect(phone.state.isTracking).toBe(true);
  });

  test('a screen reader finishes without a long press', async () => {
    await launchSignedIn();
    await startRun();

    const finish = screen.getByRole('button', { name: 'Finish' });
    await act(async () =>
      fireEvent(finish, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }),
    );

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  test('a full disk is said while the run goes on', async () => {
    const { auth } = await launchApp({ user: await server.signUp('Ada') });
    await startRun();
    jest.spyOn(console, 'warn').mockReturnValueOnce();

    auth.store.getState().account.database.run('PRAGMA max_page_count = 1');
    await travel({ distanceM: 1000 });

    expect(await screen.findByText('Your phone is out of space')).toBeOnTheScreen();
  });
});
