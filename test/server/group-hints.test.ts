import { expect, test } from 'vitest';
import { apiClient } from '../support/api';
import { groupOfTwo, groupWithEveryStanding } from '../support/groups';
import { connectSocket } from '../support/socket';
import { suiteServer } from '../support/suite-server';
import { logSession } from '../support/uploads';

// Tests set up on one instance and act on another. No Redis joins the two, so a socket on the
// second hears the act alone, and no merged hint left over from the setting up.
const setup = await suiteServer();
const server = await suiteServer({ env: { DATABASE_URL: setup.backend.settings.DATABASE_URL } });

const aloud = (user) => apiClient(server.url, user.token);

async function heardBy(user, type, act) {
  const socket = await connectSocket(server, user);
  await act();
  await socket.settle();
  return socket.heard(type);
}

test("a member's upload tells the others that the board changed", async () => {
  const { ana, ben, group } = await groupOfTwo(setup);
  const heard = await heardBy(ana, 'leaderboard.updated', () => logSession(aloud(ben)));
  expect(heard).toEqual([{ groupId: group.id }]);
});

test("a member's deletion tells the others that the board changed", async () => {
  const { ana, ben, group } = await groupOfTwo(setup);
  const { id } = await logSession(ben);
  const heard = await heardBy(ana, 'leaderboard.updated', () =>
    aloud(ben).delete(`/sessions/${id}`),
  );
  expect(heard).toEqual([{ groupId: group.id }]);
});

test('an unranked session stirs no board', async () => {
  const { ana, ben } = await groupOfTwo(setup);
  const heard = await heardBy(ana, 'leaderboard.updated', () =>
    logSession(aloud(ben), { distanceM: 5000, seconds: 450 }),
  );
  expect(heard).toEqual([]);
});

test('a member hears of an edit', async () => {
  const { ana, ben, group, path } = await groupOfTwo(setup);
  const heard = await heardBy(ben, 'group.updated', () => aloud(ana).patch(path, { name: 'Dusk' }));
  expect(heard).toEqual([{ groupId: group.id }]);
});

test('an open socket hears a group from the moment of joining', async () => {
  const { group, path } = await groupOfTwo(setup);
  const cy = await setup.signUp();
  const heard = await heardBy(cy, 'leaderboard.updated', () => aloud(cy).post(`${path}/join`));
  expect(heard).toEqual([{ groupId: group.id }]);
});

test('a removed member is told that the group changed', async () => {
  const { ana, ben, group, path } = await groupOfTwo(setup);
  const heard = await heardBy(ben, 'group.updated', () =>
    aloud(ana).delete(`${path}/members/${ben.id}`),
  );
  expect(heard).toEqual([{ groupId: group.id }]);
});

test("a removed member's open socket hears no more of the group", async () => {
  const { ana, ben, path } = await groupOfTwo(setup);
  const heard = await heardBy(ben, 'leaderboard.updated', async () => {
    await aloud(ana).delete(`${path}/members/${ben.id}`);
    await logSession(aloud(ana));
  });
  expect(heard).toEqual([]);
});

test('an unverified user who joins hears nothing of the board', async () => {
  const { path } = await groupOfTwo(setup);
  const { unverified } = await groupWithEveryStanding(setup);
  const heard = await heardBy(unverified, 'leaderboard.updated', () =>
    aloud(unverified).post(`${path}/join`),
  );
  expect(heard).toEqual([]);
});
