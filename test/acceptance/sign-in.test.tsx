import { screen, waitFor } from '@testing-library/react-native';
import { CODE_LIFETIME_MS } from '@wayfellow/core';
import { fill, press, recordRun } from '../support/actions';
import { launchApp, launchSignedIn, relaunch, server, setPhone } from '../support/app';

const EMPTY_HOME = 'No sessions yet – tap Start';

/** Takes a returning user as far as the code, and resolves to their address. */
async function askForCode() {
  const { contact } = await server.signUp('Ada');
  await launchApp();
  await press('Get started');
  await fill('Email address', contact);
  await press('Send code');
  await screen.findByLabelText('6-digit code');
  return contact;
}

test('a code entered offline is kept for another try', async () => {
  const contact = await askForCode();
  await setPhone({ isOnline: false });
  await fill('6-digit code', server.lastCodeFor(contact));
  await screen.findByText(/Can’t reach Wayfellow/);

  await setPhone({ isOnline: true });
  await press('Continue');

  expect(await screen.findByText(EMPTY_HOME)).toBeOnTheScreen();
});

test('an expired code can be replaced with a new one', async () => {
  const contact = await askForCode();
  server.clock.advance(CODE_LIFETIME_MS);
  await fill('6-digit code', server.lastCodeFor(contact));
  await screen.findByText(/That code has expired/);

  await press('Send a new code');
  await screen.findByText(/Ask for a new code in/);
  await fill('6-digit code', server.lastCodeFor(contact));

  expect(await screen.findByText(EMPTY_HOME)).toBeOnTheScreen();
});

test('a server that sends no texts offers only email', async () => {
  const sms = jest.replaceProperty(server.backend, 'sms', null);
  await launchApp();

  await press('Get started');

  await screen.findByLabelText('Email address');
  await waitFor(() => expect(screen.queryByText('Phone')).not.toBeOnTheScreen());
  sms.restore();
});

test('after a refused token, a new code leads back to Home', async () => {
  const { id, contact } = await launchSignedIn();
  await server.db.run('DELETE FROM tokens WHERE user_id = ?', [id]);
  await relaunch();

  await press('Sign in again');
  await press('Send code');
  await screen.findByLabelText('6-digit code');
  await fill('6-digit code', server.lastCodeFor(contact));

  expect(await screen.findByText(EMPTY_HOME)).toBeOnTheScreen();
  expect(screen.queryByText('Syncing is on hold')).not.toBeOnTheScreen();
});

test('signing out warns of a session that has not synced', async () => {
  await launchSignedIn({ isOnline: false });
  await recordRun({ distanceM: 300 });
  await press('Save');

  await press('Profile');
  await press('Sign out');

  expect(await screen.findByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
});
