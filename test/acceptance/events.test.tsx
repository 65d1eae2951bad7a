import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DateInput } from '@/device/date-input.adapter';
import { fill, finishSession, press } from '../support/actions';
import { launchApp, relaunch, server, setPhone, travel } from '../support/app';
import { liveEvent, signUpOrganiser } from '../support/events';
import { logSession } from '../support/uploads';

// Android's two dialogs. As in the library's Java, each changes its own part of the value.
const mockDateDialog = { open: jest.fn() };
const mockTimeDialog = { open: jest.fn() };
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockDateDialog.open(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockTimeDialog.open(options),
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

function answerOnce(dialog, action, parts) {
  dialog.open.mockImplementationOnce(async ({ value }) => ({
    action,
    timestamp: set(value, parts).getTime(),
  }));
}

async function pick(label, moment) {
  if (Platform.OS === 'ios') {
    const nativeEvent = { timestamp: moment.getTime() };
    await act(async () => fireEvent(screen.getByLabelText(label), 'change', { nativeEvent }));
    return;
  }
  const day = { year: moment.getFullYear(), month: moment.getMonth(), date: moment.getDate() };
  const time = { hours: moment.getHours(), minutes: moment.getMinutes() };
  answerOnce(mockDateDialog, 'dateSetAction', day);
  answerOnce(mockTimeDialog, 'timeSetAction', time);
  await press(new RegExp(`^${label}`));
}

function daysAhead(days) {
  const time = { hours: 9, minutes: 30, seconds: 0, milliseconds: 0 };
  return set(addDays(server.clock.now(), days), time);
}

/** As far as a named form, which has the phone's own date input. */
async function beginNewEvent() {
  const olga = await signUpOrganiser(server);
  const { device } = await launchApp({ user: olga });
  device.views.DateInput = DateInput;
  await press('Compete');
  await press('Events');
  await press('Create');
  await fill('Event name', 'Harbour 5K');
  return olga;
}

async function createdDraftOf(olga) {
  await press('Create draft');
  await screen.findByText('Draft');
  return (await olga.get('/events?list=organised')).body.items[0];
}

async function pressAndConfirm(name, outcome) {
  await press(name);
  await press(name);
  await screen.findByText(outcome);
}

/** Ana sets out on a live 2 km run. */
async function startEventRun() {
  const name = `Dash ${server.clock.now()}`;
  const { ana } = await liveEvent(server, { name });
  await launchApp({ user: ana });
  await press('Compete');
  await press('Events');
  await press(new RegExp(name));
  await press('Start event run');
  await press('Start run');
  await screen.findByText('2.00 km to go');
}

describe('organising', () => {
  test("another user's finish appears on the open board of an event made in the app", async () => {
    const { id } = await createdDraftOf(await beginNewEvent());
    await pressAndConfirm('Open registration', 'Register');
    const ben = await server.signUp('Ben');
    await ben.put(`/events/${id}/registration`);
    await press('Manage event');
    await pressAndConfirm('Start now', 'End now');
    await press('Back');
    await screen.findByText('0 finishers');

    await logSession(ben, { distanceM: 5100, startedAt: server.clock.now() });

    expect(await screen.findByText('Ben')).toBeOnTheScreen();
    expect(screen.getByText('25:00')).toBeOnTheScreen();
  });

  test('the window starts at the date and the time that were picked', async () => {
    const olga = await beginNewEvent();

    await pick('Live window starts', daysAhead(20));

    expect((await createdDraftOf(olga)).liveStart).toBe(daysAhead(20).toISOString());
  });
});

describe('racing', () => {
  test('Finish warns while the distance is short, offline and after a relaunch', async () => {
    await startEventRun();
    await travel({ distanceM: 500 });
    await setPhone({ isOnline: false });
    await relaunch();

    await act(async () => fireGestureHandler(getByGestureTestId('finish')));

    expect(await screen.findByText('1.50 km still to go')).toBeOnTheScreen();
  });

  test('past the line, Finish leads straight to the time at the line', async () => {
    await startEventRun();
    await travel({ distanceM: 2400 });

    await finishSession();

    expect(await screen.findByText(/^10:\d\d in Dash/)).toBeOnTheScreen();
  });
});
