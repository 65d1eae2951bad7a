// What a user does, in the words on the screen. Each waits for its control to appear.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { server, travel } from './app';

const PRESSABLE = /^(button|tab|radio|link|switch|checkbox)$/;

/** Of several with the same name, the last lies on top, as a dialog does. */
export async function press(name) {
  const controls = await screen.findAllByRole(PRESSABLE, { name, disabled: false });
  // Not the handler's promise, which may be waiting for the answer to a dialog.
  await act(async () => void fireEvent.press(controls.at(-1)));
}

export async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** From Welcome to the end of onboarding. */
export async function signUpByEmail(address, displayName) {
  await press('Get started');
  await fill('Email address', address);
  await press('Send code');
  await screen.findByLabelText('6-digit code');
  await fill('6-digit code', server.lastCodeFor(address));
  await fill('Display name', displayName);
  await press('Finish');
}

export async function startRun() {
  await press('Start');
  await press('Start run');
  await screen.findByRole('button', { name: 'Pause' });
}

/** Holds Finish, which leads to the summary. */
export async function finishSession() {
  await act(async () => fireGestureHandler(getByGestureTestId('finish')));
  await screen.findByRole('button', { name: 'Discard' });
}

/** From a tab to the summary. */
export async function recordRun(stretch) {
  await startRun();
  await travel(stretch);
  await finishSession();
}
