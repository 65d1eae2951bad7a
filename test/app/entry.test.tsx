// The phone's own entry file and adapters, with the native libraries under them mocked.
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { stopLocationUpdatesAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import '../../app/index';

jest.mock('../../app/global.css', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: { apiUrl: 'https://wayfellow.test', hasMapsKey: { ios: false, android: false } },
  },
}));
jest.mock('expo-location', () => ({
  hasStartedLocationUpdatesAsync: async () => true,
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: false }),
}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
// MMKV swaps in its own mock under Jest, but imports this first.
jest.mock('react-native-nitro-modules', () => ({}));

beforeAll(() => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('The phone is offline.'));
});

test('a first launch, offline, shows Welcome', async () => {
  const [[Root]] = registerRootComponent.mock.calls;

  render(<Root />);

  expect(await screen.findByRole('button', { name: /get started/i })).toBeOnTheScreen();
});

test('the location task stops itself when nobody is signed in', async () => {
  const [[name, runTask]] = defineTask.mock.calls;

  await runTask({ data: { locations: [] } });

  expect(stopLocationUpdatesAsync).toHaveBeenCalledWith(name);
});
