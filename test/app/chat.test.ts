import { describe, expect, test } from 'vitest';
import { chatOfTwo, hideMessage, postMessage, readMessages } from '../support/chat';
import { foundGroup } from '../support/groups';
import { connectSocket } from '../support/socket';
import { suiteServer } from '../support/suite-server';
import { numbered, viewChat } from './support/chat-view';
import { socketReaches } from './support/echo-server';
import { createLossyLink } from './support/lossy-link';
import { phoneOf } from './support/mover';

const server = await suiteServer();

async function openChat(mover, group) {
  const chat = viewChat(mover, group.id);
  await chat.update();
  return chat;
}

/** Ana's phone, with the chat that she shares with Ben open on it. */
async function anaInChat(options = {}) {
  const { ana, ben, group } = await chatOfTwo(server);
  const mover = await phoneOf(server, ana, options);
  await socketReaches(mover, 'ready');
  const chat = await openChat(mover, group);

  /** Resolves once Ana's phone has it. */
  async function benSays(text) {
    const message = await postMessage(ben, group, text);
    await chat.caughtUpTo(message.seq);
    return message;
  }
  const unread = () => mover.account.chat.unreadCounts().get(group.id);
  return { ana, ben, group, mover, chat, benSays, unread };
}

test('fifty send at once while a reader drops, and the reader has each once, in order', async () => {
  const [reader, ...members] = await Promise.all(numbered(51).map((name) => server.signUp(name)));
  const group = await foundGroup(server, reader, members);
  const sockets = await Promise.all(members.map((member) => connectSocket(server, member)));
  const mover = await phoneOf(server, reader);
  const chat = await openChat(mover, group);

  const talk = Promise.all(
    sockets.map(async (socket, member) => {
      for (const turn of numbered(6)) await socket.say(group.id, `${member}.${turn}`);
    }),
  );
  for (const dropAt of [20, 100, 180]) {
    await chat.caughtUpTo(dropAt);
    mover.phone.set({ isOnline: false });
    await sockets[0].waitFor('message.new', ({ seq }) => seq === dropAt + 60);
    mover.phone.set({ isOnline: true });
  }
  await Promise.all([talk, chat.caughtUpTo(300)]);

  expect(chat.texts()).toHaveLength(300);
  expect(chat.read().messages).toEqual(await readMessages(reader, group, 'after=0'));
});

describe('sending', () => {
  test('"hi" sent again after a lost reply, and then typed again, is two messages', async () => {
    const link = createLossyLink();
    const { ben, group, mover, chat } = await anaInChat(link.transport);
    // With no socket to tell it otherwise, the phone has to send the first one again.
    mover.phone.set({ isLocked: true });

    link.loseReplies(1);
    chat.send('hi');
    chat.send('hi');
    await chat.caughtUpTo(2);

    expect([chat.texts(), chat.unsentTexts()]).toEqual([['hi', 'hi'], []]);
    expect(await readMessages(ben, group)).toHaveLength(2);
  });

  test('a refused message stays with its reason, and holds up no other', async () => {
    const { chat } = await anaInChat();

    chat.send('This way', { routeId: crypto.randomUUID() });
    chat.send('Never mind');
    await chat.caughtUpTo(1);

    expect(chat.texts()).toEqual(['Never mind']);
    expect(chat.read().unsent).toMatchObject([{ text: 'This way', refusal: expect.any(String) }]);
  });

  test('a draft outlasts a kill', async () => {
    const { group, mover } = await anaInChat();
    mover.account.chat.saveDraft(group.id, 'Half a thou');

    mover.relaunch();

    expect(mover.account.chat.draft(group.id)).toBe('Half a thou');
  });
});

describe('a stored chat', () => {
  test('opens offline', async () => {
    const { group, mover, benSays } = await anaInChat();
    await benSays('Sunday at nine');

    mover.phone.set({ isOnline: false });
    mover.relaunch();

    expect((await openChat(mover, group)).texts()).toEqual(['Sunday at nine']);
  });

  test('loses a message that staff have hidden when it is next opened, however old', async () => {
    const { group, mover, benSays } = await anaInChat();
    await hideMessage(server, await benSays('Buy my pills'));
    for (const text of numbered(50)) await benSays(text);

    const reopened = await openChat(mover, group);
    mover.phone.set({ isOnline: false });
    await reopened.showOlder();

    expect(reopened.texts()).toEqual(numbered(50));
  });

  test('is wiped when I leave the group', async () => {
    const { ana, ben, group, mover, chat, benSays, unread } = await anaInChat();
    await benSays('Bye');
    await ana.patch(`/groups/${group.id}/members/${ben.id}`, { role: 'admin' });

    await mover.account.groups.leave(group.id);

    await expect.poll(() => [chat.texts(), unread()]).toEqual([[], undefined]);
  });

  test('is wiped when I am removed', async () => {
    const { ana, ben, group, chat, benSays, unread } = await anaInChat();
    await benSays('Bye');
    await ana.patch(`/groups/${group.id}/members/${ben.id}`, { role: 'admin' });

    await ben.delete(`/groups/${group.id}/members/${ana.id}`);

    await expect.poll(() => [chat.texts(), unread()]).toEqual([[], undefined]);
  });
});

describe('the unread count', () => {
  test("counts other people's messages, and not mine", async () => {
    const { chat, benSays, unread } = await anaInChat();

    await benSays('Anyone?');
    await benSays('Hello?');
    chat.send('Here');
    await chat.caughtUpTo(3);

    expect(unread()).toBe(2);
  });

  test('reaches the server after reading offline', async () => {
    const { ana, group, mover, benSays, unread } = await anaInChat();
    await benSays('Anyone?');
    mover.phone.set({ isOnline: false });

    mover.account.chat.markRead(group.id);
    expect(unread()).toBe(0);

    mover.phone.set({ isOnline: true });
    await expect.poll(async () => (await ana.get('/chats')).body.items[0].unread).toBe(0);
  });
});

describe('blocking someone', () => {
  test('hides their old and new messages, and counts none as unread', async () => {
    const { ben, mover, chat, benSays, unread } = await anaInChat();
    await benSays('Before');

    await mover.account.blocks.block(ben.id);
    await benSays('After');

    expect(chat.texts()).toEqual([]);
    await expect.poll(unread).toBe(0);
  });

  test('is undone by unblocking, which brings back what they wrote meanwhile', async () => {
    const { ben, group, mover, benSays } = await anaInChat();
    await mover.account.blocks.block(ben.id);
    await benSays('Meanwhile');

    await mover.account.blocks.unblock(ben.id);

    expect((await openChat(mover, group)).texts()).toEqual(['Meanwhile']);
  });
});
