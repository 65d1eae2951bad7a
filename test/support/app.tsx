// The whole app on a simulated phone, against the real server. Importing this gives a test file
// its own server, and each test a new phone.
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '@/App';
import { PointGrid } from '@/components/PointGrid';
import { TrackSketch } from '@/components/TrackSketch';
import { createWayfellow } from '@/services/wayfellow';
import { createTestPhone } from './phone';

export let server;
export let phone;

beforeAll(async () => {
  server = await globalThis.startTestServer();
});
afterEach(() => phone?.kill());
afterAll(() => server.stop());

const views = {
  TrackMap: TrackSketch,
  PointPicker: PointGrid,
  DateInput: ({ label, onChange }) => <View aria-label={label} onChange={onChange} />,
};

/**
 * Installs and opens the app, signed in if `user` (from `server.signUp`) is given. `url` is a link
 * that launches it, and the rest sets the phone's switches.
 */
export async function launchApp({ user = null, url = null, ...state } = {}) {
  phone = await createTestPhone(server.url, { clock: server.clock, views });
  if (user) await signInUnseen(user);
  phone.set(state);
  return relaunch(url);
}

/** Opens the app as a new user, whose API client it resolves to. */
export async function launchSignedIn(options = {}) {
  const user = await server.signUp('Ada');
  await launchApp({ user, ...options });
  return user;
}

async function signInUnseen({ contact }) {
  const { auth } = phone.launch(createWayfellow);
  await auth.requestCode(contact);
  await auth.verifyCode(contact, server.lastCodeFor(contact));
  await auth.store.getState().account.sync.syncNow();
}

/** Kills the app and opens it again. Resolves to its services. */
export async function relaunch(url = null) {
  if (!screen.isDetached) screen.unmount();
  const wayfellow = phone.launch(createWayfellow, url);
  render(<App wayfellow={wayfellow} />);
  await screen.findAllByRole('button');
  return wayfellow;
}

export function setPhone(switches) {
  return act(async () => phone.set(switches));
}

/** Moves along the course, at 5:00 a kilometre unless told. */
export function travel({ distanceM, seconds = distanceM * 0.3 }) {
  return act(async () => phone.travel({ distanceM, seconds }));
}
