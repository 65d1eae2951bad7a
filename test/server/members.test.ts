import { randomUUID } from 'node:crypto';
import { leaveEveryGroup } from '@wayfellow/server/services/member.service';
import { lockUser } from '@wayfellow/server/services/user.service';
import { describe, expect, test } from 'vitest';
import { everyPage, groupOfTwo, seatCrowd } from '../support/groups';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();

async function groupOfTwoAdmins() {
  const { ana, ben, path } = await groupOfTwo(server);
  await ana.patch(`${path}/members/${ben.id}`, { role: 'admin' });
  return { ana, ben, path };
}

async function joinLater(path) {
  const cy = await server.signUp('Cy');
  server.clock.advance(1000);
  await cy.post(`${path}/join`);
  return cy;
}

async function rolesSeenBy(user, path) {
  const members = await everyPage(user, `${path}/members`);
  return members.map(({ displayName, role }) => `${displayName}: ${role}`);
}

test('joining twice at once makes one member', async () => {
  const { path } = await groupOfTwo(server);
  const cy = await server.signUp();
  const joined = { body: { myRole: 'member', memberCount: 3 } };
  expect(await Promise.all([cy.post(`${path}/join`), cy.post(`${path}/join`)])).toMatchObject([
    joined,
    joined,
  ]);
});

test('an admin who joins again stays an admin', async () => {
  const { ana, path } = await groupOfTwo(server);
  expect((await ana.post(`${path}/join`)).body.myRole).toBe('admin');
});

test('admins head the list of members', async () => {
  const { ana, path } = await groupOfTwo(server);
  const cy = await joinLater(path);
  await ana.patch(`${path}/members/${cy.id}`, { role: 'admin' });
  expect(await rolesSeenBy(ana, path)).toEqual(['Ana: admin', 'Cy: admin', 'Ben: member']);
});

test("members see nothing of each other's profile but the name", async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  expect((await ben.get(`${path}/members`)).body.items[0]).toEqual({
    userId: ana.id,
    displayName: 'Ana',
    role: 'admin',
    joinedAt: expect.any(String),
  });
});

test('the pages of a large group hold every member', async () => {
  const { ana, group, path } = await groupOfTwo(server);
  await seatCrowd(server, group.id, 118);
  const members = await everyPage(ana, `${path}/members`);
  expect([members.length, new Set(members.map(({ userId }) => userId)).size]).toEqual([120, 120]);
});

test('someone who left can join again', async () => {
  const { ben, path } = await groupOfTwo(server);
  await ben.delete(`${path}/members/${ben.id}`);
  expect((await ben.get(path)).body.myRole).toBeNull();
  expect((await ben.post(`${path}/join`)).body.myRole).toBe('member');
});

test("a removed person's preview says why they can't join", async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  await ana.delete(`${path}/members/${ben.id}`);
  expect((await ben.get(path)).body).toMatchObject({ myRole: null, wasRemoved: true });
});

test('removing someone unknown finds no member', async () => {
  const { ana, path } = await groupOfTwo(server);
  expect((await ana.delete(`${path}/members/${randomUUID()}`)).status).toBe(404);
});

test('a member who leaves while being removed goes once', { repeats: 4 }, async () => {
  const { ana, ben, path } = await groupOfTwo(server);
  const answers = await Promise.all([ana, ben].map((by) => by.delete(`${path}/members/${ben.id}`)));
  expect(answers.map(({ status }) => status)).toBeOneOf([
    [200, 403],
    [404, 200],
  ]);
});

describe('the last admin', () => {
  test("can't leave", async () => {
    const { ana, path } = await groupOfTwo(server);
    expect((await ana.delete(`${path}/members/${ana.id}`)).body.error.code).toBe('last_admin');
  });

  test("can't step down", async () => {
    const { ana, path } = await groupOfTwo(server);
    const { body } = await ana.patch(`${path}/members/${ana.id}`, { role: 'member' });
    expect(body.error.code).toBe('last_admin');
  });

  test('can leave after promoting someone', async () => {
    const { ana, ben, path } = await groupOfTwoAdmins();
    await ana.delete(`${path}/members/${ana.id}`);
    expect(await rolesSeenBy(ben, path)).toEqual(['Ben: admin']);
  });

  test('stays when two admins leave at once', { repeats: 4 }, async () => {
    const { ana, ben, path } = await groupOfTwoAdmins();
    const cy = await joinLater(path);
    await Promise.all([ana, ben].map((admin) => admin.delete(`${path}/members/${admin.id}`)));
    expect(await rolesSeenBy(cy, path)).toEqual([expect.stringContaining('admin'), 'Cy: member']);
  });

  test('stays when two admins remove each other at once', { repeats: 4 }, async () => {
    const { ana, ben, path } = await groupOfTwoAdmins();
    const cy = await joinLater(path);
    await Promise.all([
      ana.delete(`${path}/members/${ben.id}`),
      ben.delete(`${path}/members/${ana.id}`),
    ]);
    expect(await rolesSeenBy(cy, path)).toEqual([expect.stringContaining('admin'), 'Cy: member']);
  });
});

describe('when someone leaves every group', () => {
  function leaveAll(user) {
    return server.db.transaction(async (tx) => {
      await lockUser(tx, user.id);
      await leaveEveryGroup(tx, server.backend, user.id);
    });
  }

  test("a last admin's role passes to the longest-standing member", async () => {
    const { ana, path } = await groupOfTwo(server);
    const cy = await joinLater(path);
    await leaveAll(ana);
    expect(await rolesSeenBy(cy, path)).toEqual(['Ben: admin', 'Cy: member']);
  });

  test('nobody is promoted while another admin remains', async () => {
    const { ana, path } = await groupOfTwo(server);
    const cy = await joinLater(path);
    await ana.patch(`${path}/members/${cy.id}`, { role: 'admin' });
    await leaveAll(ana);
    expect(await rolesSeenBy(cy, path)).toEqual(['Cy: admin', 'Ben: member']);
  });

  test('a group that is left empty goes', async () => {
    const { ana, ben, path } = await groupOfTwo(server);
    await Promise.all([leaveAll(ana), leaveAll(ben)]);
    expect((await ana.get(path)).status).toBe(404);
  });
});
