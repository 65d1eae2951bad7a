import { act, fireEvent, screen } from '@testing-library/react-native';
import { addLocalDays, localDateOf } from '@wayfellow/core';
import { addDays } from 'date-fns/addDays';
import { fill, press, recordRun } from '../support/actions';
import { launchApp, launchSignedIn, phone, server, setPhone } from '../support/app';
import { groupOfTwo } from '../support/groups';
import { logSession } from '../support/uploads';

const today = () => localDateOf(server.clock.now());

test('reaching the step goal on a 6-day streak shows 7, and earns the 7-day badge', async () => {
  const user = await server.signUp('Ada');
  for (const daysAgo of [6, 5, 4, 3, 2, 1]) {
    await user.put(`/steps/${addLocalDays(today(), -daysAgo)}`, { steps: 9000, stepGoal: 8000 });
  }
  await launchApp({ user });
  await screen.findByText('6-day streak');
  await press('Badges');
  await screen.findByText('1 day to go');
  await press('Back');

  await setPhone({ stepsByDate: { [today()]: 8000 } });

  expect(await screen.findByText('7-day streak')).toBeOnTheScreen();
  await press('Full week');
  expect(await screen.findByLabelText(/^Full week, earned/)).toBeOnTheScreen();
});

test('Enable motion access brings up the steps so far', async () => {
  await launchSignedIn({ stepAccess: 'unasked', stepsByDate: { [today()]: 640 } });

  await press('Enable motion access');

  expect(await screen.findByLabelText(/^640 of .* steps today$/)).toBeOnTheScreen();
});

test('a partial count says why', async () => {
  await launchSignedIn({ stepAccess: 'healthMissing' });

  expect(await screen.findByText(/This phone keeps no daily total/)).toBeOnTheScreen();
});

test('the summary says when a record falls, and History then holds the new one', async () => {
  const user = await server.signUp('Ada');
  await logSession(user, { distanceM: 1500, seconds: 450 });
  await launchApp({ user });

  await recordRun({ distanceM: 1200, seconds: 288 });

  expect(await screen.findByText('was 5:00')).toBeOnTheScreen();
  await press('Save');
  await press('History');
  await press(/Personal records/);
  expect(await screen.findByRole('button', { name: '4:00' })).toBeOnTheScreen();
});

describe('a 10 km group challenge due in 7 days', () => {
  async function setByAdmin() {
    const { ana, ben } = await groupOfTwo(server);
    await launchApp({ user: ana });
    await press(/^Groups/);
    await press(/Dawn Patrol/);
    await press('Challenges');
    await press('New challenge');
    await fill('Distance (km)', '10');
    const deadline = addDays(server.clock.now(), 7);
    await act(async () => fireEvent(screen.getByLabelText('Deadline'), 'change', deadline));
    await press('Set group challenge');
    await screen.findByText('0 of 2 finished');
    return { member: ben };
  }

  test('shows as complete to a member who logs 10.2 km', async () => {
    const { member } = await setByAdmin();
    screen.unmount();
    phone.kill();
    await launchApp({ user: member });

    await recordRun({ distanceM: 10_200 });
    await press('Save');

    expect(await screen.findByText('Complete')).toBeOnTheScreen();
  });

  test("shows the admin a member's finish as it happens", async () => {
    const { member } = await setByAdmin();

    await logSession(member, { distanceM: 10_200, startedAt: server.clock.now() });

    expect(await screen.findByText('1 of 2 finished')).toBeOnTheScreen();
  });
});
