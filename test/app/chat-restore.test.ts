import { expect, test } from 'vitest';
import { chatOfTwo, postMessage } from '../support/chat';
import { suiteServer } from '../support/suite-server';
import { numbered, viewChat } from './support/chat-view';
import { phoneOf } from './support/mover';

const server = await suiteServer();

/** Ana reads Ben's messages. While she is offline, the server loses all but the first. */
async function restoredAfter(messageCount) {
  const { ana, ben, group } = await chatOfTwo(server);
  for (const text of numbered(messageCount)) await postMessage(ben, group, text);
  const mover = await phoneOf(server, ana);
  await viewChat(mover, group.id).update();
  mover.phone.set({ isOnline: false });
  mover.account.chat.markRead(group.id);
  const chat = viewChat(mover, group.id);

  await server.db.run('DELETE FROM messages WHERE group_id = ? AND seq > 1', [group.id]);
  await server.db.run('UPDATE chats SET last_seq = 1 WHERE group_id = ?', [group.id]);
  await postMessage(ben, group, 'after the restore');

  function reconnect() {
    mover.phone.set({ isOnline: true });
    return chat.update();
  }
  return { chats: mover.account.chat, groupId: group.id, chat, reconnect };
}

test.each([4, 55])("an open chat of %i messages goes back to the server's", async (count) => {
  const { chat, reconnect } = await restoredAfter(count);

  await reconnect();

  expect(chat.texts()).toEqual(['1', 'after the restore']);
});

test('a message under a number that had been read is unread', async () => {
  const { chats, groupId, reconnect } = await restoredAfter(4);

  await reconnect();

  expect(chats.unreadCounts().get(groupId)).toBeGreaterThan(0);
});

test('what was typed is kept', async () => {
  const { chats, groupId, chat, reconnect } = await restoredAfter(4);
  chat.send('sent offline');
  chats.saveDraft(groupId, 'half a thought');

  await reconnect();

  await expect.poll(chat.texts).toEqual(['1', 'after the restore', 'sent offline']);
  expect(chats.draft(groupId)).toBe('half a thought');
});
