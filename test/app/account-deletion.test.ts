import { millisecondsInHour } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { EMPTY_DISK } from '../../dev/stand-ins/storage';
import { suiteServer } from '../support/suite-server';
import { phoneOf, signIn } from './support/mover';

const server = await suiteServer();

/** A phone with a session on it. It is locked, so no socket tells it of the deletion. */
async function phoneInUse(options = {}) {
  const user = await server.signUp('Ada');
  const mover = await phoneOf(server, user, options);
  await mover.saveSession();
  await mover.sync();
  mover.phone.set({ isLocked: true });
  return { user, mover, phone: mover.phone, deleteAccount: mover.wayfellow.auth.deleteAccount };
}

/** A `fetch` on which a DELETE fails, before it reaches the server or after. */
function losing(part) {
  return async (url, init) => {
    if (init.method !== 'DELETE') return fetch(url, init);
    if (part === 'reply') await fetch(url, init);
    throw new TypeError('Network request failed');
  };
}

const revokeTokensOf = (user) => server.db.run('DELETE FROM tokens WHERE user_id = ?', [user.id]);

test('deleting the account removes it from the server', async () => {
  const { user, deleteAccount } = await phoneInUse();

  await deleteAccount();

  expect(await server.db.all('SELECT 1 FROM users WHERE id = ?', [user.id])).toEqual([]);
});

test('it leaves no database, token or preference on the phone', async () => {
  const { mover, phone, deleteAccount } = await phoneInUse();
  phone.set({ isLocked: false });
  await expect.poll(mover.account.socket.state.getState).toBe('ready');

  await deleteAccount();

  expect(phone.readDisk()).toEqual(EMPTY_DISK);
});

test('it stops a recording', async () => {
  const { mover, phone, deleteAccount } = await phoneInUse();
  phone.set({ isLocked: false });
  await mover.start();

  await deleteAccount();

  expect(phone.state.isTracking).toBe(false);
});

test('offline it fails, and the phone keeps everything', async () => {
  const { mover, phone, deleteAccount } = await phoneInUse();
  phone.set({ isOnline: false });

  await expect(deleteAccount()).rejects.toMatchObject({ kind: 'unreachable' });

  expect(mover.sessions.page(null, 10)).toHaveLength(1);
});

test('a token that was already dead is not taken for a deletion', async () => {
  const { user, mover, deleteAccount } = await phoneInUse();
  await revokeTokensOf(user);

  await expect(deleteAccount()).rejects.toMatchObject({ kind: 'unauthorised' });

  expect(mover.sessions.page(null, 10)).toHaveLength(1);
});

test('after a lost reply, a second try succeeds', async () => {
  const { phone, deleteAccount } = await phoneInUse({ fetch: losing('reply') });
  await expect(deleteAccount()).rejects.toThrow();

  await deleteAccount();

  expect(phone.readDisk()).toEqual(EMPTY_DISK);
});

test('after a lost reply, the next launch finishes the job', async () => {
  const { mover, phone, deleteAccount } = await phoneInUse({ fetch: losing('reply') });
  await expect(deleteAccount()).rejects.toThrow();

  mover.relaunch();
  phone.set({ isLocked: false });

  await expect.poll(() => phone.readDisk().databases.length).toBe(0);
});

test('a request that never arrived wipes nothing when the token ends much later', async () => {
  const { user, mover, phone, deleteAccount } = await phoneInUse({ fetch: losing('request') });
  await expect(deleteAccount()).rejects.toThrow();
  phone.clock.advance(millisecondsInHour);
  await mover.sync();

  await revokeTokensOf(user);
  await mover.sync();

  expect(mover.sessions.page(null, 10)).toHaveLength(1);
});

test('another phone drops its copy when the contact signs up there afresh', async () => {
  const { user, mover, phone } = await phoneInUse();
  await user.delete('/me');

  await signIn(mover, server, user.contact);

  const { databases, secrets } = phone.readDisk();
  expect([...databases, ...secrets].filter(([name]) => name.includes(user.id))).toEqual([]);
});
