import { QueryObserver } from '@tanstack/react-query';
import { describe, expect, onTestFinished, test } from 'vitest';
import { findWhereabouts } from '@/screens/app/groups/whereabouts';
import { groupKeys } from '@/services/groups/query-keys';
import { groupOfTwo, makeInvite } from '../support/groups';
import { suiteServer } from '../support/suite-server';
import { launchServices, phoneOf } from './support/mover';

const server = await suiteServer();

const PATIENTLY = { timeout: 10_000 };

/** Ben's phone, connected and showing Ana's group as a screen would. */
async function groupOpenOnBensPhone(fields = {}) {
  const { ana, ben, group, path } = await groupOfTwo(server, fields);
  const { account, phone } = await phoneOf(server, ben);
  await expect.poll(account.socket.state.getState, PATIENTLY).toBe('ready');

  const observer = new QueryObserver(account.queryClient, {
    queryKey: groupKeys.detail(group.id),
    queryFn: () => account.groups.find(group.id),
  });
  let shown;
  onTestFinished(observer.subscribe(({ data }) => (shown = data)));
  const expectShown = () => expect.poll(() => shown, PATIENTLY);
  await expectShown().toMatchObject({ myRole: 'member' });

  return { ana, account, phone, group, path, benPath: `${path}/members/${ben.id}`, expectShown };
}

describe('an open group', () => {
  test('shows a promotion', async () => {
    const { ana, benPath, expectShown } = await groupOpenOnBensPhone();

    await ana.patch(benPath, { role: 'admin' });

    await expectShown().toMatchObject({ myRole: 'admin' });
  });

  test('shows a rename that happened while the phone was locked', async () => {
    const { ana, phone, path, expectShown } = await groupOpenOnBensPhone();
    phone.set({ isLocked: true });
    await ana.patch(path, { name: 'Dusk Patrol' });

    phone.set({ isLocked: false });

    await expectShown().toMatchObject({ name: 'Dusk Patrol' });
  });

  test('that is private is gone for a removed member', async () => {
    const { ana, benPath, expectShown } = await groupOpenOnBensPhone({ visibility: 'private' });

    await ana.delete(benPath);

    await expectShown().toBeNull();
  });

  test('comes back through an invite made after the removal', async () => {
    const { ana, account, group, benPath, expectShown } = await groupOpenOnBensPhone();
    await ana.delete(benPath);
    await expectShown().toMatchObject({ wasRemoved: true });
    const { code } = await makeInvite(ana, group);

    await account.groups.acceptInvite(code);

    await expectShown().toMatchObject({ myRole: 'member', wasRemoved: false });
  });

  test("isn't taken for deleted when the server can't be reached", async () => {
    const { account, phone, group } = await groupOpenOnBensPhone();

    phone.set({ isOnline: false });

    await expect(account.groups.find(group.id)).rejects.toMatchObject({ kind: 'unreachable' });
  });
});

describe('finding where the phone is', () => {
  async function whereaboutsWith(locationAccess) {
    const { wayfellow } = await launchServices(server.url, { state: { locationAccess } });
    return findWhereabouts(wayfellow.device.location);
  }

  test('needs only approximate location', async () => {
    expect((await whereaboutsWith('approximate')).point).not.toBeNull();
  });

  test.each(['unasked', 'denied', 'switchedOff'])('says when location is %s', async (reason) => {
    expect(await whereaboutsWith(reason)).toEqual({ point: null, reason });
  });
});
