import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { chatOfTwo, postMessage, readMessages } from '../support/chat';
import { connectSocket } from '../support/socket';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();

describe('blocks', () => {
  const WITHHELD = { seq: 1, blocked: true, text: '', authorName: null };

  async function anaBlocksBen() {
    const chat = await chatOfTwo(server);
    await chat.ana.put(`/blocks/${chat.ben.id}`);
    return chat;
  }

  test("a blocked author's message is listed without its text", async () => {
    const { ana, ben, group } = await anaBlocksBen();
    await postMessage(ben, group, 'Hey');
    expect(await readMessages(ana, group)).toMatchObject([WITHHELD]);
  });

  test("a blocked author's live message is emptied for the blocker alone", async () => {
    const { ana, ben, group } = await anaBlocksBen();
    const sockets = await Promise.all([ana, ben].map((user) => connectSocket(server, user)));
    await postMessage(ben, group, 'Hey');
    const heard = await Promise.all(sockets.map((socket) => socket.waitFor('message.new')));
    expect(heard).toMatchObject([WITHHELD, { blocked: false, text: 'Hey' }]);
  });

  test("a blocked author's message isn't unread", async () => {
    const { ana, ben, group } = await anaBlocksBen();
    await postMessage(ben, group, 'Hey');
    expect((await ana.get('/chats')).body.items).toMatchObject([{ lastSeq: 1, unread: 0 }]);
  });

  test('unblocking brings the messages back', async () => {
    const { ana, ben, group } = await anaBlocksBen();
    await postMessage(ben, group, 'Hey');
    await ana.delete(`/blocks/${ben.id}`);
    expect(await readMessages(ana, group)).toMatchObject([{ text: 'Hey' }]);
  });

  test('someone blocked twice is listed once, by name', async () => {
    const { ana, ben } = await anaBlocksBen();
    await ana.put(`/blocks/${ben.id}`);
    expect((await ana.get('/blocks')).body.items).toEqual([
      { userId: ben.id, displayName: 'Ben', blockedAt: expect.any(String) },
    ]);
  });

  test("I can't block myself", async () => {
    const ana = await server.signUp();
    expect((await ana.put(`/blocks/${ana.id}`)).body.error.code).toBe('self_block');
  });

  test('someone whose account goes just as they are blocked is not found', async () => {
    const { ana, ben } = await chatOfTwo(server);
    const waitingBlocks = () =>
      server.db.all(
        "SELECT 1 FROM information_schema.processlist WHERE db = DATABASE() AND info LIKE 'INSERT % blocks %'",
      );
    let reply;
    await server.db.transaction(async (tx) => {
      await tx.run('DELETE FROM users WHERE id = ?', [ben.id]);
      reply = ana.put(`/blocks/${ben.id}`);
      await expect.poll(waitingBlocks).toHaveLength(1);
    });
    expect((await reply).status).toBe(404);
  });

  test("an unknown user can't be blocked", async () => {
    expect((await (await server.signUp()).put(`/blocks/${randomUUID()}`)).status).toBe(404);
  });
});

describe('reports', () => {
  const PROBLEM = { targetType: 'other', text: 'The map is blank' };
  const report = (user, targetType, targetId) =>
    user.post('/reports', { targetType, targetId, text: 'Spam' });

  test('a reported message stays visible', async () => {
    const { ana, ben, group } = await chatOfTwo(server);
    const message = await postMessage(ben, group, 'Buy shoes');
    expect((await report(ana, 'message', message.id)).body.status).toBe('open');
    expect(await readMessages(ana, group)).toEqual([message]);
  });

  test('a replayed report is filed once', async () => {
    const ana = await server.signUp();
    await Promise.all([1, 2].map(() => ana.post('/reports', { ...PROBLEM, clientId: 'a' })));
    expect((await ana.get('/reports')).body.items).toHaveLength(1);
  });

  test('reports without a client id are each filed', async () => {
    const ana = await server.signUp();
    await Promise.all([1, 2].map(() => ana.post('/reports', PROBLEM)));
    expect((await ana.get('/reports')).body.items).toHaveLength(2);
  });

  test('I see when staff have closed my report', async () => {
    const ana = await server.signUp();
    const { body } = await ana.post('/reports', PROBLEM);
    await server.db.run("UPDATE reports SET status = 'closed' WHERE id = ?", [body.id]);
    expect((await ana.get('/reports')).body.items).toEqual([{ ...body, status: 'closed' }]);
  });

  test('a report of a message must name one', async () => {
    expect((await report(await server.signUp(), 'message')).status).toBe(400);
  });

  test("a private group can't be reported from outside", async () => {
    const { group } = await chatOfTwo(server);
    await server.db.run("UPDATE mover_groups SET visibility = 'private' WHERE id = ?", [group.id]);
    expect((await report(await server.signUp(), 'group', group.id)).status).toBe(404);
  });

  test('someone who has left the group can still be reported', async () => {
    const { ana, ben, group } = await chatOfTwo(server);
    await ben.delete(`/groups/${group.id}/members/${ben.id}`);
    const { body } = await report(ana, 'user', ben.id);
    expect(body).toMatchObject({ reporterId: ana.id, targetId: ben.id });
  });

  test('a flood of reports is refused', async () => {
    const ana = await server.signUp();
    await Promise.all(Array.from({ length: 30 }, () => ana.post('/reports', PROBLEM)));
    expect((await ana.post('/reports', PROBLEM)).status).toBe(429);
  });
});
