import { describe, expect, test } from 'vitest';
import { chatOfTwo, hideMessage, postMessage, readMessages } from '../support/chat';
import { foundGroup, seatMembers } from '../support/groups';
import { connectSocket } from '../support/socket';
import { suiteServer } from '../support/suite-server';

const server = await suiteServer();

const seqsOf = (messages) => messages.map(({ seq }) => seq);
const countTo = (length) => Array.from({ length }, (_, index) => index + 1);
const unreadOf = async (user) => (await user.get('/chats')).body.items[0].unread;

async function chatWithMessages(count) {
  const chat = await chatOfTwo(server);
  await Promise.all(countTo(count).map((n) => postMessage(chat.ana, chat.group, `Lap ${n}`)));
  return chat;
}

describe('sending', () => {
  test('a member hears the message that its sender was acknowledged for', async () => {
    const { ana, ben, group } = await chatOfTwo(server);
    const reader = await connectSocket(server, ben);
    const { data } = await (await connectSocket(server, ana)).say(group.id, ' 7am? 🏃\r\nBridge ');
    expect(data.message).toMatchObject({ seq: 1, authorName: 'Ana', text: '7am? 🏃\nBridge' });
    expect(await reader.waitFor('message.new')).toEqual(data.message);
  });

  test('"hi" twice under one client id and once under another is two messages', async () => {
    const { ana, ben, group } = await chatOfTwo(server);
    const socket = await connectSocket(server, ana);
    for (const clientId of ['a', 'a', 'b']) await socket.say(group.id, 'hi', { clientId });
    expect(seqsOf(await readMessages(ben, group))).toEqual([2, 1]);
  });

  test('a message sent by socket and by HTTP at once is announced once', async () => {
    const { ana, group } = await chatOfTwo(server);
    const socket = await connectSocket(server, ana);
    const fields = { clientId: 'a' };
    await Promise.all([socket.say(group.id, 'hi', fields), postMessage(ana, group, 'hi', fields)]);
    await socket.settle();
    expect(socket.heard('message.new')).toHaveLength(1);
  });

  test('two people can use the same client id', async () => {
    const { ana, ben, group } = await chatOfTwo(server);
    await postMessage(ana, group, 'Mine', { clientId: 'a' });
    expect((await postMessage(ben, group, 'His', { clientId: 'a' })).text).toBe('His');
  });

  test("a burst from one socket keeps the sender's order", async () => {
    const { ana, group } = await chatOfTwo(server);
    const socket = await connectSocket(server, ana);
    const answers = await Promise.all(countTo(10).map((n) => socket.say(group.id, `Lap ${n}`)));
    expect(answers.map(({ data }) => data.message.seq)).toEqual(countTo(10));
  });

  test('a thousand emoji fit in a message', async () => {
    const { ana, group } = await chatOfTwo(server);
    const { data } = await (await connectSocket(server, ana)).say(group.id, '🏃'.repeat(1000));
    expect(data.message.text).toBe('🏃'.repeat(1000));
  });

  test.each([
    { text: ' \n', message: 'A message needs some text or a route.' },
    { text: 'x'.repeat(1001), message: 'A message can have at most 1000 characters.' },
  ])('bad text is refused by its client id: $message', async ({ text, message }) => {
    const { ana, group } = await chatOfTwo(server);
    const socket = await connectSocket(server, ana);
    expect(await socket.say(group.id, text, { clientId: 'a' })).toEqual({
      type: 'message.refused',
      data: { clientId: 'a', status: 400, error: { code: 'invalid_request', message } },
    });
  });

  test('a flood of messages is refused, and others carry on', async () => {
    const { ana, ben, group } = await chatWithMessages(120);
    const { data } = await (await connectSocket(server, ana)).say(group.id, 'One more');
    expect(data).toMatchObject({ status: 429, error: { code: 'rate_limited' } });
    expect((await postMessage(ben, group, 'Easy, Ana')).seq).toBe(121);
  });

  test('a reader who drops while fifty send ends with every message, once, in order', async () => {
    const [reader, ...senders] = await Promise.all(countTo(51).map(() => server.signUp()));
    const group = await foundGroup(server, reader, senders);
    const sockets = await Promise.all(senders.map((sender) => connectSocket(server, sender)));
    const allSend = () => Promise.all(sockets.map((socket) => socket.say(group.id, 'Here')));

    const first = await connectSocket(server, reader);
    const firstRound = allSend();
    await first.waitFor('message.new', ({ seq }) => seq === 10);
    first.ws.terminate();
    const answers = [...(await firstRound), ...(await allSend())];
    const lastRound = allSend();
    const second = await connectSocket(server, reader);
    const before = first.heard('message.new');
    const missed = await readMessages(reader, group, `after=${before.at(-1).seq}`);
    answers.push(...(await lastRound));
    await second.settle();

    const since = second.heard('message.new').filter(({ seq }) => seq > missed.at(-1).seq);
    const sent = answers.map(({ data }) => data.message).sort((a, b) => a.seq - b.seq);
    expect(seqsOf(sent)).toEqual(countTo(150));
    expect([...before, ...missed, ...since]).toEqual(sent);
  });
});

describe('a long chat', async () => {
  const { ben, group, path } = await chatWithMessages(105);

  test('pages run back from the latest message to the first', async () => {
    expect(seqsOf(await readMessages(ben, group))).toEqual(countTo(105).reverse());
  });

  test('older messages can be asked for by number', async () => {
    expect(seqsOf(await readMessages(ben, group, 'before=3'))).toEqual([2, 1]);
  });

  test('catching up runs forward from a number', async () => {
    expect(seqsOf(await readMessages(ben, group, 'after=2'))).toEqual(countTo(105).slice(2));
  });

  test('a made-up cursor is refused', async () => {
    expect((await ben.get(`${path}?cursor=sideways_4`)).status).toBe(400);
  });

  test('the unread count stops at a hundred', async () => {
    expect(await unreadOf(ben)).toBe(100);
  });
});

describe('withheld messages', () => {
  test('a hidden message keeps its number and loses its text', async () => {
    const { ana, ben, group } = await chatOfTwo(server);
    await hideMessage(server, await postMessage(ana, group, 'Rude'));
    expect(await readMessages(ben, group)).toMatchObject([{ seq: 1, hidden: true, text: '' }]);
  });

  test('a phone can ask which of its messages staff have hidden', async () => {
    const { ana, ben, group, path } = await chatWithMessages(2);
    await hideMessage(server, await postMessage(ana, group, 'Rude'));
    expect((await ben.get(`${path}/hidden`)).body).toEqual({ seqs: [3] });
  });

  test("a deleted user's message stays, with no author", async () => {
    const { ana, ben, group } = await chatOfTwo(server);
    await postMessage(ben, group, 'Bye');
    await server.db.run('DELETE FROM users WHERE id = ?', [ben.id]);
    expect(await readMessages(ana, group)).toMatchObject([
      { text: 'Bye', authorId: null, authorName: null },
    ]);
  });
});

describe('unread counts', () => {
  const markRead = async (user, group, readSeq) =>
    (await user.put(`/groups/${group.id}/read-mark`, { readSeq })).body;

  test('one call counts for all my groups', async () => {
    const { ben, group } = await chatWithMessages(2);
    const quiet = await foundGroup(server, ben);
    const { items } = (await ben.get('/chats')).body;
    expect(items.sort((a, b) => b.unread - a.unread)).toEqual([
      { groupId: group.id, lastSeq: 2, readSeq: 0, unread: 2 },
      { groupId: quiet.id, lastSeq: 0, readSeq: 0, unread: 0 },
    ]);
  });

  test('a read mark never moves back', async () => {
    const { ben, group } = await chatWithMessages(3);
    await markRead(ben, group, 2);
    expect(await markRead(ben, group, 1)).toMatchObject({ readSeq: 2, unread: 1 });
  });

  test("a read mark doesn't cover messages yet to come", async () => {
    const { ana, ben, group } = await chatWithMessages(1);
    await markRead(ben, group, 99);
    await postMessage(ana, group, 'News');
    expect(await unreadOf(ben)).toBe(1);
  });

  test("my own messages aren't unread", async () => {
    expect(await unreadOf((await chatWithMessages(1)).ana)).toBe(0);
  });

  test("a hidden message isn't unread", async () => {
    const { ana, ben, group } = await chatOfTwo(server);
    await hideMessage(server, await postMessage(ana, group, 'Rude'));
    expect(await unreadOf(ben)).toBe(0);
  });

  test("messages from before I joined aren't unread", async () => {
    const { group } = await chatWithMessages(1);
    const cai = await server.signUp();
    await seatMembers(server, group.id, [cai]);
    expect(await unreadOf(cai)).toBe(0);
  });
});
