import { fireEvent, screen } from '@testing-library/react-native';
import { GUIDE_COLOR } from '@/components/map/RouteLine';
import { fill, press, recordRun } from '../support/actions';
import { launchSignedIn, setPhone, travel } from '../support/app';

async function saveAsRoute(name) {
  await press('Save as route');
  await fill('Route name', name);
  await press('Save');
  await screen.findByText('Saved as a route');
}

test('a saved session, saved as a route and started, shows the grey guide line on Record', async () => {
  await launchSignedIn();
  await recordRun({ distanceM: 400 });
  await fill('Title', 'Park hill');
  await press('Save');
  await press(/^Park hill/);
  await saveAsRoute('Up the park');

  await press(/^Up the park/);
  await press('Start on this route');
  await press('Start run');

  const map = await screen.findByRole('img', { name: /over the saved route in grey/ });
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 300, height: 300 } } });
  expect(map.findByProps({ stroke: GUIDE_COLOR }).props.d).toMatch(/^M.+L/);
});

test('offline, a route from the summary can be picked, and is raced against that session', async () => {
  await launchSignedIn({ isOnline: false, course: 'straight' });
  await recordRun({ distanceM: 1200 });
  await saveAsRoute('Canal');
  await press('Save');
  await setPhone({ travelledM: 0 });

  await press('Start');
  await press(/^Follow a route/);
  await press(/^Canal/);
  await press('Start run');
  await screen.findByText('1.20 km left');
  await travel({ distanceM: 1000, seconds: 310 });

  expect(screen.getByText('0.20 km left')).toBeOnTheScreen();
  expect(screen.getByText('10 s behind')).toBeOnTheScreen();
});

test('deleting a route lets its session be saved as one again', async () => {
  await launchSignedIn();
  await recordRun({ distanceM: 250 });
  await saveAsRoute('Canal');

  await press(/^Canal/);
  await press('Delete');
  await press('Delete route');

  expect(await screen.findByRole('button', { name: 'Save as route' })).toBeOnTheScreen();
});
