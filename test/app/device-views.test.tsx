// The phone's own maps and date input, with the native libraries under them mocked.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { GoogleTrackMap } from '@/device/google/GoogleTrackMap';
import { views } from '@/device/views.adapter';
import '@/locales/i18n';
import { WayfellowProvider } from '@/stores/wayfellow.store';

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="google-map" {...props} />,
    Marker: () => null,
    Polyline: jest.fn(() => null),
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@/device/config.adapter', () => ({ appConfig: { hasMapsKey: false } }));
jest.mock('@/stores/account.store', () => ({ useUser: () => ({ units: 'metric' }) }));

const along = (...longitudes) => longitudes.map((lng) => ({ lat: -16.8, lng }));
const sentLongitudes = () =>
  Polyline.mock.calls.map(([{ coordinates }]) => coordinates.map(({ longitude }) => longitude));

function show(view, { isOnline = true } = {}) {
  const network = { isOnline: () => isOnline, onChange: () => () => undefined };
  const wayfellow = { device: { clock: Date, network } };
  render(view, {
    wrapper: ({ children }) => (
      <WayfellowProvider wayfellow={wayfellow}>{children}</WayfellowProvider>
    ),
  });
}

beforeEach(() => jest.clearAllMocks());

test('a build with no maps key draws the route without a Google map', () => {
  show(<views.TrackMap lines={[along(1, 2)]} />);

  expect(screen.getByLabelText('Map of the route')).toBeOnTheScreen();
  expect(screen.queryByTestId('google-map')).toBeNull();
});

test('an offline phone draws the route without a Google map', () => {
  show(<GoogleTrackMap lines={[along(1, 2)]} />, { isOnline: false });

  expect(screen.getByLabelText('Map of the route')).toBeOnTheScreen();
  expect(screen.queryByTestId('google-map')).toBeNull();
});

test('each segment is a polyline of its own', () => {
  show(<GoogleTrackMap lines={[along(1, 2), along(3, 4)]} />);

  expect(sentLongitudes()).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test('a new fix resends only the tail', () => {
  const history = [along(1, 2)];
  show(<GoogleTrackMap isLive lines={history} tail={[along(2, 3)]} />);
  Polyline.mockClear();

  screen.rerender(<GoogleTrackMap isLive lines={history} tail={[along(2, 3, 4)]} />);

  expect(sentLongitudes()).toEqual([[2, 3, 4]]);
});

test('a route over the antimeridian doesn’t zoom out to the whole world', () => {
  show(<GoogleTrackMap lines={[along(179.99, -179.99)]} />);

  const { longitude, longitudeDelta } = screen.getByTestId('google-map').props.region;

  expect(Math.abs(longitude)).toBeCloseTo(180);
  expect(longitudeDelta).toBeCloseTo(0.026);
});

test('the date input hands over one value, with both the day and the time', () => {
  const day = new Date('2027-05-02T09:00');
  const dayAndTime = new Date('2027-05-02T18:30');
  const onChange = jest.fn();
  show(<views.DateInput label="Starts" mode="datetime" value={new Date(0)} onChange={onChange} />);

  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Starts'), 'valueChange', {}, dayAndTime);
  } else {
    DateTimePickerAndroid.open.mockImplementation(({ mode, onValueChange }) =>
      onValueChange({}, mode === 'date' ? day : dayAndTime),
    );
    fireEvent.press(screen.getByRole('button', { name: /^Starts/ }));
  }

  expect(onChange.mock.calls).toEqual([[dayAndTime]]);
});
