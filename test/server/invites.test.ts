import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import { groupOfTwo, makeInvite } from '../support/groups';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer({ clock: new SimulatedClock({ speed: 0 }) });

/** Cy holds an invite to the private group of Ana and Ben. */
async function invitedToGroup() {
  const pair = await groupOfTwo(server, { visibility: 'private' });
  const { code } = await makeInvite(pair.ana, pair.group);
  return { ...pair, code, cy: await server.signUp('Cy') };
}

const join = (user, code) => user.post(`/invites/${code}/join`);

test('an invite has a code of eight characters, and a link that ends in it', async () => {
  const { code, url } = await makeInvite(await server.signUp());
  expect(code).toMatch(/^[0-9A-Z]{8}$/);
  expect(url).toBe(`https://wayfellow.test/join/${code}`);
});

test('an invite shows its private group before sign-up', async () => {
  const { code } = await invitedToGroup();
  expect((await server.guest.get(`/invites/${code}`)).body).toMatchObject({
    inviterName: 'Ana',
    group: { name: 'Dawn Patrol', memberCount: 2, myRole: null },
  });
});

test('a preview tells a member that they are in already', async () => {
  const { ben, code } = await invitedToGroup();
  expect((await ben.get(`/invites/${code}`)).body.group.myRole).toBe('member');
});

test('an invite lets someone into a private group', async () => {
  const { cy, code, path } = await invitedToGroup();
  await join(cy, code);
  expect((await cy.get(path)).body.myRole).toBe('member');
});

test('a code works in small letters and with a space', async () => {
  const { cy, code } = await invitedToGroup();
  const typed = `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase();
  expect((await join(cy, typed)).body.group.myRole).toBe('member');
});

test('uses count newcomers, however often and at once they join', async () => {
  const { ana, ben, cy, code } = await invitedToGroup();
  const di = await server.signUp();
  await Promise.all([ben, cy, cy, di].map((user) => join(user, code)));
  expect((await ana.get(`/invites/${code}`)).body.uses).toBe(2);
});

test('an invite works until the end of its fourteenth day', async () => {
  const { cy, code } = await invitedToGroup();
  server.clock.advance(14 * millisecondsInDay - 1);
  expect((await join(cy, code)).status).toBe(200);
});

test('after fourteen days the preview and the join say "Invite expired"', async () => {
  const { cy, code } = await invitedToGroup();
  server.clock.advance(14 * millisecondsInDay);
  const expired = { error: { code: 'invite_expired', message: 'Invite expired' } };
  expect((await server.guest.get(`/invites/${code}`)).body).toEqual(expired);
  expect((await join(cy, code)).body).toEqual(expired);
});

test('a revoked invite has expired', async () => {
  const { ana, cy, code } = await invitedToGroup();
  await ana.delete(`/invites/${code}`);
  expect((await join(cy, code)).body.error.code).toBe('invite_expired');
});

test("a group's list holds the invites that still work, newest first", async () => {
  const { ana, group, code } = await invitedToGroup();
  const older = await makeInvite(ana, group);
  const newer = await makeInvite(ana, group);
  await ana.delete(`/invites/${code}`);
  expect((await ana.get(`/invites?groupId=${group.id}`)).body.items).toEqual([newer, older]);
});

describe('someone who was removed', () => {
  async function withBenRemoved() {
    const invited = await invitedToGroup();
    await invited.ana.delete(`${invited.path}/members/${invited.ben.id}`);
    return invited;
  }

  test("can't return through an invite from before", async () => {
    const { ben, code } = await withBenRemoved();
    expect((await join(ben, code)).body.error.code).toBe('removed_from_group');
  });

  test('returns through an invite made afterwards', async () => {
    const { ana, ben, group, path } = await withBenRemoved();
    await join(ben, (await makeInvite(ana, group)).code);
    expect((await ben.get(path)).body).toMatchObject({ myRole: 'member', wasRemoved: false });
  });

  test("again can't reuse the invite that brought them back", async () => {
    const { ana, ben, group, path } = await withBenRemoved();
    const { code } = await makeInvite(ana, group);
    await join(ben, code);
    await ana.delete(`${path}/members/${ben.id}`);
    expect((await join(ben, code)).body.error.code).toBe('removed_from_group');
  });

  test('leaves no working invites of their own behind', async () => {
    const { ana, ben, cy, code, path } = await invitedToGroup();
    await ana.patch(`${path}/members/${ben.id}`, { role: 'admin' });
    await ben.delete(`${path}/members/${ana.id}`);
    expect((await join(cy, code)).body.error.code).toBe('invite_expired');
  });
});

describe('an invite to the app', () => {
  async function invitedToApp() {
    const [ana, cy] = await Promise.all([server.signUp('Ana'), server.signUp('Cy')]);
    return { ana, cy, code: (await makeInvite(ana)).code };
  }

  test('names the inviter and no group', async () => {
    const { cy, code } = await invitedToApp();
    expect((await join(cy, code)).body).toMatchObject({ inviterName: 'Ana', group: null });
  });

  test('counts a friend once, and never the inviter', async () => {
    const { ana, cy, code } = await invitedToApp();
    await Promise.all([ana, cy, cy].map((user) => join(user, code)));
    expect((await ana.get('/invites')).body.items).toMatchObject([{ code, uses: 1 }]);
  });

  test("is only its inviter's to revoke", async () => {
    const { ana, cy, code } = await invitedToApp();
    expect((await cy.delete(`/invites/${code}`)).status).toBe(404);
    expect((await ana.delete(`/invites/${code}`)).status).toBe(200);
  });
});

describe('guessing codes', () => {
  function guess(user, times) {
    return Promise.all(Array.from({ length: times }, (_, n) => join(user, `GUESS${100 + n}`)));
  }

  test('is refused after twenty wrong ones, also when they come at once', async () => {
    const answers = await guess(await server.signUp(), 30);
    expect(answers.map(({ status }) => status).sort()).toEqual([
      ...Array(20).fill(404),
      ...Array(10).fill(429),
    ]);
  });

  test('gets a right code refused too', async () => {
    const { cy, code } = await invitedToGroup();
    await guess(cy, 20);
    expect((await cy.get(`/invites/${code}`)).body.error.message).toBe(
      'Too many wrong invite codes were tried. Try again in 10 minutes.',
    );
  });

  test("doesn't hold up others on the same network", async () => {
    const { cy, code } = await invitedToGroup();
    await guess(await server.signUp(), 30);
    expect((await join(cy, code)).status).toBe(200);
  });
});
