import { settleChallenges } from '@wayfellow/server/services/challenge-settle.service';
import { describe, expect, onTestFinished, test } from 'vitest';
import { SimulatedClock } from '../../dev/stand-ins/clock';
import { challengeBuilders, DAY_MS, HOUR_MS, seenBy } from '../support/challenges';
import { foundGroup, groupWithEveryStanding, seatCrowd } from '../support/groups';
import { startTestServer } from '../support/server';
import { connectSocket } from '../support/socket';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer({ clock: new SimulatedClock({ speed: 0 }) });
const { draft, setChallenge, move } = challengeBuilders(server);

const boardOf = async (user, { id }, cursor = 0) =>
  (await user.get(`/challenges/${id}/progress?cursor=${cursor}`)).body;
const join = (user, group) => user.post(`/groups/${group.id}/join`);
const leave = (user, group) => user.delete(`/groups/${group.id}/members/${user.id}`);

/** Ana is the admin, and Ben a member. */
async function groupWithChallenge(fields = {}) {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const group = await foundGroup(server, ana, [ben]);
  return { ana, ben, group, challenge: await setChallenge(ana, { groupId: group.id, ...fields }) };
}

async function secondInstance() {
  const { DATABASE_URL } = server.backend.settings;
  const instance = await startTestServer({ env: { DATABASE_URL }, clock: server.clock });
  onTestFinished(() => instance.stop());
  return instance;
}

describe('taking part', () => {
  test("a member's 10.2 km completes a 10 km challenge for them alone", async () => {
    const { ana, ben, challenge } = await groupWithChallenge();
    const { endedAt } = await move(ben, 10_200);

    expect((await seenBy(ben, challenge)).progress.completedAt).toBe(endedAt);
    expect((await seenBy(ana, challenge)).progress.completedAt).toBeNull();
  });

  test("it is in a member's own list and in the group's", async () => {
    const { ben, group, challenge } = await groupWithChallenge();
    const listed = [{ id: challenge.id, groupName: group.name, canCancel: false }];

    expect((await ben.get('/challenges')).body.items).toMatchObject(listed);
    expect((await ben.get(`/groups/${group.id}/challenges`)).body.items).toMatchObject(listed);
  });

  test('all of 250 members take part, uninvited', async () => {
    const ana = await server.signUp();
    const group = await foundGroup(server, ana);
    await seatCrowd(server, group.id, 249);
    const challenge = await setChallenge(ana, { groupId: group.id });

    const pages = [await boardOf(ana, challenge)];
    while (pages.at(-1).next) pages.push(await boardOf(ana, challenge, pages.at(-1).next));

    const userIds = pages.flatMap(({ items }) => items.map(({ userId }) => userId));
    expect([userIds.length, new Set(userIds).size]).toEqual([250, 250]);
  });

  test('the first to finish leads, however far the next went', async () => {
    const { ana, ben, challenge } = await groupWithChallenge({ targetValue: 1000 });
    await move(ana, 2000, { afterMs: 2 * HOUR_MS });
    await move(ben, 1000);

    expect(await boardOf(ana, challenge)).toMatchObject({
      items: [{ displayName: 'Ben' }, { displayName: 'Ana' }],
      me: { rank: 2, value: 2000 },
      completedCount: 2,
    });
  });

  test('someone who joins midway brings what they did since the start', async () => {
    const { group, challenge } = await groupWithChallenge();
    const cleo = await server.signUp();
    await move(cleo, 3000);
    await join(cleo, group);
    expect((await boardOf(cleo, challenge)).me).toMatchObject({ rank: 1, value: 3000 });
  });

  test('someone who joins after the deadline changes no result', async () => {
    const { group, challenge } = await groupWithChallenge({ targetValue: 1000 });
    server.clock.advance(8 * DAY_MS);
    const cleo = await server.signUp();
    await join(cleo, group);
    await move(cleo, 1000, { afterMs: -2 * DAY_MS });
    expect(await seenBy(cleo, challenge)).toMatchObject({ state: 'failed', takesPart: false });
  });

  test('someone who leaves before the deadline takes their result with them', async () => {
    const { ana, ben, group, challenge } = await groupWithChallenge({ targetValue: 1000 });
    await move(ben, 1000);
    await leave(ben, group);
    server.clock.advance(7 * DAY_MS);

    expect((await seenBy(ana, challenge)).state).toBe('failed');
    await settleChallenges(server.backend);
    expect((await seenBy(ana, challenge)).state).toBe('failed');
  });

  test('one finisher completes it for the group, even if they leave afterwards', async () => {
    const { ana, ben, group, challenge } = await groupWithChallenge({ targetValue: 1000 });
    await move(ben, 1000);
    server.clock.advance(7 * DAY_MS);
    await settleChallenges(server.backend);
    await leave(ben, group);
    expect((await seenBy(ana, challenge)).state).toBe('completed');
  });

  test('uploads and joins that race with a new challenge all count', async () => {
    const [ana, ...others] = await Promise.all(Array.from({ length: 13 }, () => server.signUp()));
    const group = await foundGroup(server, ana, others.slice(0, 6));

    const [challenge] = await Promise.all([
      setChallenge(ana, { groupId: group.id, targetValue: 1000 }),
      ...others.map((user) => move(user, 1000)),
      ...others.slice(6).map((user) => join(user, group)),
    ]);

    expect((await boardOf(ana, challenge)).completedCount).toBe(12);
  });
});

describe('rights', () => {
  test("a member who isn't an admin is told why they can't set one", async () => {
    const { ben, group } = await groupWithChallenge();
    expect(await ben.post('/challenges', draft({ groupId: group.id }))).toMatchObject({
      status: 403,
      body: { error: { message: 'Only a group admin can set a group challenge.' } },
    });
  });

  test('only an admin can cancel one', async () => {
    const { ana, ben, challenge } = await groupWithChallenge();
    const path = `/challenges/${challenge.id}/cancel`;
    expect((await ben.post(path)).body.error.code).toBe('not_admin');
    expect((await ana.post(path)).body.state).toBe('cancelled');
  });

  test('a stranger sees nothing of one', async () => {
    const { group, challenge } = await groupWithChallenge();
    const stranger = await server.signUp();
    expect((await seenBy(stranger, challenge)).error.code).toBe('not_found');
    expect((await boardOf(stranger, challenge)).error.code).toBe('not_found');
    expect((await stranger.get(`/groups/${group.id}/challenges`)).status).toBe(403);
  });

  test("an unverified member doesn't see the others' progress", async () => {
    const { group, admin, unverified } = await groupWithEveryStanding(server);
    const challenge = await setChallenge(admin, { groupId: group.id });
    expect((await boardOf(unverified, challenge)).error.code).toBe('not_verified');
  });
});

describe('telling the members', () => {
  test('a new one is pushed to all but its author', async () => {
    const { ben, group, challenge } = await groupWithChallenge();
    const pushes = server.pushes.filter(({ data }) => data.challengeId === challenge.id);
    expect(pushes).toMatchObject([{ userIds: [ben.id], title: group.name }]);
  });

  test("a member's session is announced to the group", async () => {
    const { ana, ben, group, challenge } = await groupWithChallenge();
    const socket = await connectSocket(server, ana);
    await move(ben, 1000);

    const hint = await socket.waitFor('challenge.progress');
    expect(hint).toEqual({ challengeId: challenge.id, groupId: group.id });
  });

  test('a deadline that passed weeks ago is announced unasked', async () => {
    const { ben, challenge } = await groupWithChallenge();
    const socket = await connectSocket(server, ben);
    server.clock.advance(30 * DAY_MS);
    expect((await socket.waitFor('challenge.progress')).challengeId).toBe(challenge.id);
  });

  test('two servers announce a deadline once', async () => {
    const ana = await server.signUp();
    const group = await foundGroup(server, ana);
    const instances = [server, await secondInstance()];
    // Set through a third, since an instance holds back a hint that it has only just sent.
    const setter = (await secondInstance()).guest;
    const headers = { Authorization: `Bearer ${ana.token}` };
    await setter.post('/challenges', draft({ groupId: group.id }), headers);
    const sockets = await Promise.all(instances.map((instance) => connectSocket(instance, ana)));
    server.clock.advance(7 * DAY_MS);

    await Promise.all(instances.map(({ backend }) => settleChallenges(backend)));

    await Promise.all(sockets.map((socket) => socket.settle()));
    expect(sockets.flatMap((socket) => socket.heard('challenge.progress'))).toHaveLength(1);
  });
});
