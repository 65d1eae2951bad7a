import { parseResponse } from 'hono/client';
import { describe, expect, test } from 'vitest';
import { apiClient } from '../support/api';
import { suiteServer } from '../support/suite-server';
import { muteFaultLog } from './support/fault-log';
import { launchServices, phoneOf, signIn } from './support/mover';

const server = await suiteServer();

async function signedIn() {
  const user = await server.signUp('Ada');
  const mover = await phoneOf(server, user);
  return { user, mover, phone: mover.phone };
}

const profileOn = (mover) => mover.account.profile.store.getState();

const queryMe = ({ account }) =>
  account.queryClient.fetchQuery({
    queryKey: ['me'],
    queryFn: () => parseResponse(account.api.me.$get()),
    staleTime: Infinity,
  });

async function cacheAQuery(mover) {
  await queryMe(mover);
  await expect.poll(() => mover.account.database.all('SELECT 1 FROM query_cache')).toHaveLength(1);
}

describe('signing in', () => {
  test("a wrong code is refused in the server's words", async () => {
    const { contact } = await server.signUp();
    const { wayfellow } = await launchServices(server.url);
    await wayfellow.auth.requestCode(contact);
    const wrongCode = server.lastCodeFor(contact) === '000000' ? '111111' : '000000';

    await expect(wayfellow.auth.verifyCode(contact, wrongCode)).rejects.toMatchObject({
      kind: 'refused',
      message: expect.stringContaining('code'),
    });
  });

  test('it lasts through a relaunch with no network', async () => {
    const { mover, phone } = await signedIn();
    phone.set({ isOnline: false });

    mover.relaunch();

    expect(profileOn(mover).displayName).toBe('Ada');
  });

  test('the token is stored in the keychain and nowhere else', async () => {
    const { mover, phone } = await signedIn();
    const token = await mover.account.credentials.token();

    const { secrets, preferences, databases } = phone.readDisk();

    expect(secrets.join()).toContain(token);
    expect(preferences.join()).not.toContain(token);
    expect(databases.some(([, file]) => Buffer.from(file).includes(token))).toBe(false);
  });

  test("a keychain that can't be read yet signs nobody out", async () => {
    const { mover, phone } = await signedIn();
    muteFaultLog();
    phone.set({ isKeychainOpen: false });
    mover.relaunch();
    const id = await mover.saveSession();
    await mover.sync();

    phone.set({ isKeychainOpen: true });
    await mover.sync();

    expect(mover.sessions.find(id).syncState).toBe('synced');
  });
});

describe('signing out', () => {
  const statusWith = async (token) => (await apiClient(server.url, token).get('/me')).status;

  async function signedOutWithUnsyncedRun() {
    const { user, mover, phone } = await signedIn();
    phone.set({ isOnline: false });
    const id = await mover.saveSession();
    await mover.wayfellow.auth.signOut();
    phone.set({ isOnline: true });
    return { user, mover, id };
  }

  test('revokes the token', async () => {
    const { mover } = await signedIn();
    const token = await mover.account.credentials.token();

    await mover.wayfellow.auth.signOut();

    expect(await statusWith(token)).toBe(401);
  });

  test('offline, revokes the token when the network is back', async () => {
    const { mover, phone } = await signedIn();
    const token = await mover.account.credentials.token();
    phone.set({ isOnline: false });
    await mover.wayfellow.auth.signOut();

    mover.relaunch();
    phone.set({ isOnline: true });

    expect(mover.account).toBeNull();
    await expect.poll(() => statusWith(token)).toBe(401);
  });

  test("leaves unsynced work waiting for that account's next sign-in", async () => {
    const { user, mover, id } = await signedOutWithUnsyncedRun();

    await signIn(mover, server, user.contact);
    await mover.sync();

    expect((await user.get('/sessions')).body.items).toMatchObject([{ id }]);
  });

  test('in the middle of a recording keeps it, paused', async () => {
    const { user, mover, phone } = await signedIn();
    await mover.start();
    phone.travel({ distanceM: 300, seconds: 100 });

    await mover.wayfellow.auth.signOut();
    expect(phone.state.isTracking).toBe(false);
    await signIn(mover, server, user.contact);

    expect(mover.recording).toMatchObject({ state: 'paused', distanceM: 300 });
  });
});

describe('the profile', () => {
  async function changedOffline() {
    const { user, mover, phone } = await signedIn();
    phone.set({ isOnline: false });
    mover.account.profile.update({ units: 'imperial' });
    mover.account.profile.update({ weightKg: 93.5 });
    mover.relaunch();
    return { user, mover, phone };
  }

  test('shows changes made offline', async () => {
    const { mover } = await changedOffline();

    expect(profileOn(mover)).toMatchObject({ units: 'imperial', weightKg: 93.5 });
  });

  test('merges them with changes made elsewhere', async () => {
    const { user, mover, phone } = await changedOffline();
    await user.patch('/me', { displayName: 'Ada L' });

    phone.set({ isOnline: true });
    await mover.sync();

    const merged = { displayName: 'Ada L', units: 'imperial', weightKg: 93.5 };
    expect((await user.get('/me')).body).toMatchObject(merged);
    expect(profileOn(mover)).toMatchObject(merged);
  });

  async function refusedChange() {
    const { mover } = await signedIn();
    mover.account.profile.update({ displayName: 'A' });
    await mover.sync();
    return mover;
  }

  test("gives the server's reason for a refused change", async () => {
    const { account } = await refusedChange();

    expect(account.profile.refusal()).toContain('at least 2 characters');
  });

  test('goes back to what it was when a refused change is undone', async () => {
    const mover = await refusedChange();

    mover.account.profile.undoChanges();

    expect(profileOn(mover).displayName).toBe('Ada');
    expect(mover.account.profile.refusal()).toBeNull();
  });

  test("follows the phone's time zone", async () => {
    const { user, phone } = await signedIn();
    phone.set({ isLocked: true, timeZone: 'Australia/Brisbane' });

    phone.set({ isLocked: false });

    await expect.poll(async () => (await user.get('/me')).body.timeZone).toBe('Australia/Brisbane');
  });
});

describe('the query cache', () => {
  test('answers offline after a relaunch', async () => {
    const { mover, phone } = await signedIn();
    await cacheAQuery(mover);

    phone.set({ isOnline: false });
    mover.relaunch();

    expect(await queryMe(mover)).toMatchObject({ displayName: 'Ada' });
  });

  test("isn't shared with the next account", async () => {
    const { mover } = await signedIn();
    await cacheAQuery(mover);
    await mover.wayfellow.auth.signOut();

    await signIn(mover, server, (await server.signUp('Bo')).contact);

    expect(await queryMe(mover)).toMatchObject({ displayName: 'Bo' });
  });
});
