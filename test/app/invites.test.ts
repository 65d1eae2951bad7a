import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { createWayfellow } from '@/services/wayfellow';
import { groupOfTwo, makeInvite } from '../support/groups';
import { suiteServer } from '../support/suite-server';
import { launchServices, phoneOf } from './support/mover';

const server = await suiteServer();

const pendingCodeOf = ({ pendingInvite }) => pendingInvite.store.getState().code;

describe('an opened link', () => {
  test.each([
    'https://wayfellow.test/join/7K2M9QXD',
    'https://wayfellow.test/join/7k2m9qxd/?utm_source=chat',
    'wayfellow://join/7K2M9QXD',
  ])('%s leaves its code waiting', async (url) => {
    const { phone, wayfellow } = await launchServices(server.url);

    phone.openLink(url);

    expect(pendingCodeOf(wayfellow)).toBe('7K2M9QXD');
  });

  test('is also found when it started the app', async () => {
    const { phone } = await launchServices(server.url);
    const wayfellow = phone.launch(createWayfellow, 'wayfellow://join/7K2M9QXD');

    await wayfellow.pendingInvite.readLaunchLink();

    expect(pendingCodeOf(wayfellow)).toBe('7K2M9QXD');
  });

  test('that is no invite leaves a waiting code alone', async () => {
    const { phone, wayfellow } = await launchServices(server.url);
    phone.openLink('wayfellow://join/7K2M9QXD');

    phone.openLink('wayfellow://settings');

    expect(pendingCodeOf(wayfellow)).toBe('7K2M9QXD');
  });

  test('still waits after a kill', async () => {
    const mover = await launchServices(server.url);
    mover.phone.openLink('wayfellow://join/7K2M9QXD');

    mover.relaunch();

    expect(pendingCodeOf(mover.wayfellow)).toBe('7K2M9QXD');
  });

  test("doesn't come back once the join screen has taken it", async () => {
    const mover = await launchServices(server.url);
    mover.phone.openLink('wayfellow://join/7K2M9QXD');
    mover.wayfellow.pendingInvite.clear();

    mover.relaunch();

    expect(pendingCodeOf(mover.wayfellow)).toBeNull();
  });
});

describe('preparing to share', () => {
  async function adminWithInvite() {
    const { ana, group } = await groupOfTwo(server);
    const invite = await makeInvite(ana, group);
    const { account } = await phoneOf(server, ana, { clock: server.clock });
    const liveCodes = async () =>
      (await account.invites.page(group.id)).items.map(({ code }) => code);
    return { invites: account.invites, group, invite, liveCodes };
  }

  test('makes a first invite to the app', async () => {
    const { invites } = (await phoneOf(server, await server.signUp('Ada'))).account;

    await invites.prepareToShare();

    expect((await invites.page()).items).toMatchObject([{ groupId: null, inviterName: 'Ada' }]);
  });

  test('reuses a link with more than a week left', async () => {
    const { invites, group, invite, liveCodes } = await adminWithInvite();
    server.clock.advance(6 * millisecondsInDay);

    await invites.prepareToShare(group.id);

    expect(await liveCodes()).toEqual([invite.code]);
  });

  test('puts a new link ahead of one with less than a week left', async () => {
    const { invites, group, invite, liveCodes } = await adminWithInvite();
    server.clock.advance(8 * millisecondsInDay);

    await invites.prepareToShare(group.id);

    expect(await liveCodes()).toEqual([expect.any(String), invite.code]);
  });

  test('never offers a revoked link', async () => {
    const { invites, group, invite, liveCodes } = await adminWithInvite();
    await invites.revoke(invite);

    await invites.prepareToShare(group.id);

    expect(await liveCodes()).toEqual([expect.not.stringContaining(invite.code)]);
  });
});
