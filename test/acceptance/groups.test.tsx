import { act, screen, waitFor } from '@testing-library/react-native';
import { inviteCodeText } from '@wayfellow/core';
import { millisecondsInDay } from 'date-fns/constants';
import { fill, press, signUpByEmail } from '../support/actions';
import { launchApp, launchSignedIn, phone, relaunch, server } from '../support/app';
import { groupOfTwo, makeInvite } from '../support/groups';
import { logSession } from '../support/uploads';

/** Resolves once the socket is up, so that a later change can arrive only as a frame. */
async function openGroupAs(user, tab) {
  const { auth } = await launchApp({ user });
  const { socket } = auth.store.getState().account;
  await waitFor(() => expect(socket.state.getState()).toBe('ready'));
  await press('Groups');
  await press(/Dawn Patrol/);
  await press(tab);
}

async function inviteToPrivateGroup() {
  const { ana, group } = await groupOfTwo(server, { visibility: 'private' });
  return makeInvite(ana, group);
}

describe('a group', () => {
  test("check 7: another member's 3 km reaches my open leaderboard", async () => {
    const { ana, ben } = await groupOfTwo(server);
    await openGroupAs(ana, 'Leaderboard');
    await screen.findByText('Ben');

    await logSession(ben, { distanceM: 3000, startedAt: server.clock.now() });

    await waitFor(() => expect(screen.root).toHaveTextContent(/Ben\s*3\.00\skm/));
  });

  test('that was renamed while the app was closed is listed by its new name', async () => {
    const { ana, ben, path } = await groupOfTwo(server);
    await openGroupAs(ben, 'Members');
    phone.kill();
    await ana.patch(path, { name: 'Dusk Patrol' });

    await relaunch();
    await press('Groups');

    expect(await screen.findByText('Dusk Patrol')).toBeOnTheScreen();
  });

  test('can be created with location denied', async () => {
    const me = await launchSignedIn({ locationAccess: 'denied' });
    await press('Groups');
    await press('New group');
    await fill('Name', 'Night Owls');
    await press('Type coordinates');
    await fill('Latitude and longitude', '55.9533, -3.1883');
    await press('Save');

    await press('Create group');

    await screen.findByRole('button', { name: 'Invite people' });
    expect((await me.get('/groups')).body.items).toMatchObject([
      { name: 'Night Owls', homeLat: 55.95, homeLng: -3.19, myRole: 'admin' },
    ]);
  });

  test('closes on a member who is removed while it is open', async () => {
    const { ana, ben, path } = await groupOfTwo(server);
    await openGroupAs(ben, 'Members');

    await ana.delete(`${path}/members/${ben.id}`);

    await screen.findByText('You were removed from this group');
    expect(screen.queryByRole('tab', { name: 'Members' })).toBeNull();
  });

  test('lets its last admin leave once they have promoted someone', async () => {
    const { ana, ben, path } = await groupOfTwo(server);
    await openGroupAs(ana, 'Leaderboard');
    await screen.findByText('Ben');
    await press('Group options');
    await press('Leave group');
    await press('Choose an admin');
    await press(/Ben/);
    await press('Make admin');
    await press('Make admin');
    await waitFor(() => expect(screen.getAllByText('Admin').length).toBe(2));

    await press('Group options');
    await press('Leave group');
    await press('Leave group');

    await screen.findByText('No groups yet');
    expect((await ben.get(path)).body).toMatchObject({ myRole: 'admin', memberCount: 1 });
  });
});

describe('an invite', () => {
  test('is ready to share as soon as an admin asks', async () => {
    const { ana, group } = await groupOfTwo(server);
    await openGroupAs(ana, 'Members');

    await press('Invite people');
    await press('Share link');

    const { items } = (await ana.get(`/invites?groupId=${group.id}`)).body;
    expect(phone.state.shared).toEqual([`Join Dawn Patrol on Wayfellow: ${items[0].url}`]);
  });

  test("check 9: a link opened while signed out leads through sign-up to the group's join screen", async () => {
    const { url } = await inviteToPrivateGroup();
    await launchApp({ url });

    await signUpByEmail('cleo@wayfellow.test', 'Cleo');

    await screen.findByRole('button', { name: 'Join group' });
    expect(screen.getByRole('heading', { name: 'Dawn Patrol' })).toBeOnTheScreen();
  });

  test('outlasts a kill during sign-up', async () => {
    const { url } = await inviteToPrivateGroup();
    await launchApp({ url });
    await screen.findByText('Ana invited you to Dawn Patrol');
    await press('Get started');

    await relaunch();
    await signUpByEmail('dara@wayfellow.test', 'Dara');

    expect(await screen.findByRole('button', { name: 'Join group' })).toBeOnTheScreen();
  });

  test('can be typed in lower case to join a private group', async () => {
    const { code } = await inviteToPrivateGroup();
    await launchSignedIn();
    await press('Groups');
    await press('Enter a code');
    await fill('Invite code', inviteCodeText(code).toLowerCase());
    await press('Continue');

    await press('Join group');

    expect(await screen.findByRole('tab', { name: 'Members' })).toBeOnTheScreen();
  });

  test('check 9: an expired link shows "Invite expired"', async () => {
    const { url } = await inviteToPrivateGroup();
    server.clock.advance(14 * millisecondsInDay);
    await launchSignedIn();

    await act(async () => phone.openLink(url));

    expect(await screen.findByText('Invite expired')).toBeOnTheScreen();
  });
});
