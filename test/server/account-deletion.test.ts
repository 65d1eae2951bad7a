import { randomUUID } from 'node:crypto';
import { SOCKET_CLOSE } from '@wayfellow/core';
import { keyedHash } from '@wayfellow/server/lib/hash';
import { describe, expect, test } from 'vitest';
import { readMessages } from '../support/chat';
import { liveEvent } from '../support/events';
import { fullAccount } from '../support/full-account';
import { foundGroup, groupOfTwo, seatMembers } from '../support/groups';
import { connectSocket } from '../support/socket';
import { suiteServer } from '../support/suite-server';
import { sessionUpload } from '../support/uploads';

const server = await suiteServer();

const TABLES_ABOUT_NOBODY = ['chats', 'guides', 'schema_versions'];

async function everyTable() {
  const tables = await server.db.all(
    'SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE()',
  );
  return tables.map(({ name }) => name).sort();
}

/** The tables in which any cell names Ana, or something that was hers alone. */
async function tablesThatKnow({ ana, session, route, soloChallenge, draftEvent }) {
  const hashed = (text) => keyedHash(server.backend.settings.AUTH_SECRET, text);
  const traces = [
    ...[ana.id, ana.contact, ana.displayName, hashed(ana.id), hashed(ana.contact)],
    ...[session.id, route.id, soloChallenge.id, draftEvent.id],
  ];
  const found = [];
  for (const table of await everyTable()) {
    const content = JSON.stringify(await server.db.all('SELECT * FROM ??', [table]));
    if (traces.some((trace) => content.includes(trace))) found.push(table);
  }
  return found;
}

describe('what goes', () => {
  test('the account that these tests delete has a row in every table that is about people', async () => {
    const tables = await tablesThatKnow(await fullAccount(server));
    expect([...tables, ...TABLES_ABOUT_NOBODY].sort()).toEqual(await everyTable());
  });

  test('no table holds anything of a deleted user', async () => {
    const account = await fullAccount(server);
    await account.ana.delete('/me');
    expect(await tablesThatKnow(account)).toEqual([]);
  });

  test("another user's rows all stay", async () => {
    const [leaving, staying] = [await fullAccount(server), await fullAccount(server)];
    const before = await tablesThatKnow(staying);
    await leaving.ana.delete('/me');
    expect(await tablesThatKnow(staying)).toEqual(before);
  });

  test('their token stops working', async () => {
    const ana = await server.signUp();
    await ana.delete('/me');
    expect((await ana.get('/me')).status).toBe(401);
  });

  test('their socket is closed as signed out', async () => {
    const { ana, socket } = await fullAccount(server);
    await ana.delete('/me');
    expect(await socket.closed).toBe(SOCKET_CLOSE.signedOut);
  });

  test('the same contact signs up afresh', async () => {
    const { id, contact, ...ana } = await server.signUp('Ana', { weightKg: 61 });
    await ana.delete('/me');

    await server.guest.post('/auth/code', { contact });
    const code = server.lastCodeFor(contact);
    const { user } = (await server.guest.post('/auth/verify', { contact, code })).body;

    expect(user).toMatchObject({ contact, displayName: null, weightKg: null });
    expect(user.id).not.toBe(id);
  });

  test('uploads that race the deletion are taken or refused, and none outlasts it', async () => {
    const ana = await server.signUp();
    const upload = () => ana.put(`/sessions/${randomUUID()}`, sessionUpload());

    const replies = await Promise.all([upload(), ana.delete('/me'), upload(), upload()]);

    for (const { status } of replies) expect([200, 401]).toContain(status);
    expect(await server.db.all('SELECT 1 FROM sessions WHERE user_id = ?', [ana.id])).toEqual([]);
  });
});

describe('what others depend on', () => {
  test('a message stays, from nobody', async () => {
    const { ana, ben, group } = await fullAccount(server);
    await ana.delete('/me');
    expect(await readMessages(ben, group)).toMatchObject([{ text: 'Sunday?', authorId: null }]);
  });

  test('a group challenge runs on', async () => {
    const { ana, ben, groupChallenge } = await fullAccount(server);
    await ana.delete('/me');
    expect((await ben.get(`/challenges/${groupChallenge.id}`)).body.state).toBe('active');
  });

  test('a published event stays open', async () => {
    const { ana, ben, event } = await fullAccount(server);
    await ana.delete('/me');
    expect((await ben.put(`/events/${event.id}/registration`)).status).toBe(200);
  });

  test('a report about them stays with its reporter', async () => {
    const { ana, ben } = await fullAccount(server);
    await ana.delete('/me');
    expect((await ben.get('/reports')).body.items).toMatchObject([
      { text: 'Rude', targetId: null },
    ]);
  });

  test('those behind them in an event move up', async () => {
    const { event, ana, ben } = await liveEvent(server);
    await Promise.all([event.run(ana, { seconds: 525 }), event.run(ben)]);
    await ana.delete('/me');
    expect((await event.board()).items).toMatchObject([{ userId: ben.id, rank: 1 }]);
  });

  test("a member's phone hears that the group's challenge has changed", async () => {
    const { ana, ben, group } = await groupOfTwo(server);
    const id = randomUUID();
    await server.db.run(
      `INSERT INTO challenges (id, group_id, kind, activity_type, target_value, start_at, deadline)
       VALUES (?, ?, 'distance', 'run', 10000, '2020-01-01', '2090-01-01')`,
      [id, group.id],
    );
    const socket = await connectSocket(server, ben);

    await ana.delete('/me');

    expect(await socket.waitFor('challenge.progress')).toMatchObject({ challengeId: id });
  });
});

describe('their groups', () => {
  const exists = async (group) =>
    Boolean(await server.db.first('SELECT 1 FROM mover_groups WHERE id = ?', [group.id]));

  test("a last admin's role passes to the longest-standing member", async () => {
    const { ana, ben, group, path } = await groupOfTwo(server);
    server.clock.advance(1000);
    await seatMembers(server, group.id, [await server.signUp('Cleo')]);

    await ana.delete('/me');

    expect((await ben.get(`${path}/members`)).body.items).toMatchObject([
      { displayName: 'Ben', role: 'admin' },
      { displayName: 'Cleo', role: 'member' },
    ]);
  });

  test('a group with nobody else in it goes', async () => {
    const ana = await server.signUp();
    const group = await foundGroup(server, ana);
    await ana.delete('/me');
    expect(await exists(group)).toBe(false);
  });

  test('a group goes when both of its members delete their accounts at once', async () => {
    const { ana, ben, group } = await groupOfTwo(server);
    await Promise.all([ana.delete('/me'), ben.delete('/me')]);
    expect(await exists(group)).toBe(false);
  });
});
