import {
  addChat,
  CHATS,
  putDraft,
  selectChatIds,
  selectDraft,
  selectUnreadCounts,
} from '@/database/chats.table';
import type { Message } from '@/database/messages.table';
import type { AccountBase } from '../account-base';
import { inBackground } from '../api/in-background';
import { bestEffort } from '../best-effort';
import type { Blocks } from '../blocks.service';
import type { LiveSocket } from '../socket/socket.service';
import { createChatList } from './chat-list';
import { createChatWindow } from './chat-window';
import type { ChatWindow } from './chat-window';
import { createHistory } from './history';
import { sendAsFrame } from './send-frame';
import { createUnsent, MESSAGE_KIND } from './unsent';
import type { MessageContent } from './unsent';

/** The chats of my groups, stored in SQLite and kept current by the socket. */
export interface Chats {
  openWindow(groupId: string): ChatWindow;
  /** Queues the message, and clears the chat's draft. */
  send(groupId: string, content: MessageContent): void;
  retry(clientId: string): void;
  discard(clientId: string): void;
  draft(groupId: string): string;
  saveDraft(groupId: string, text: string): void;
  markRead(groupId: string): void;
  unreadCounts(): Map<string, number>;
  /** Finds out which chats I am in, and catches up with each. */
  refresh(): void;
}

export function createChats(base: AccountBase, socket: LiveSocket, blocks: Blocks): Chats {
  const { database, outbox, sync } = base;
  const unsent = createUnsent(base);
  const history = createHistory(base, unsent);
  const list = createChatList(base, unsent);

  async function catchUpWithAll(): Promise<void> {
    await list.pull();
    await Promise.all(selectChatIds(database).map(history.catchUp));
  }

  const refresh = (): void => inBackground(catchUpWithAll());

  async function receive(message: Message): Promise<void> {
    if (!selectChatIds(database).includes(message.groupId)) return catchUpWithAll();
    history.store(message.groupId, [message]);
    await history.catchUp(message.groupId);
  }

  outbox.sendWith(MESSAGE_KIND, (body) =>
    socket.state.getState() === 'ready' ? sendAsFrame(socket, JSON.parse(body)) : null,
  );
  outbox.handleReplies<Message>(MESSAGE_KIND, {
    onSynced: (message) => inBackground(receive(message)),
  });
  socket.on('message.new', (message) => inBackground(receive(message)));
  socket.on('group.updated', refresh);
  socket.onReady(refresh);
  socket.onReady(() => {
    // The server is back, so the outbox needn't sit out its backoff.
    if (outbox.unsyncedCount() > 0) void sync.syncNow();
  });
  blocks.onChange(refresh);

  return {
    openWindow: (groupId) => createChatWindow(base, { blocks, history, list, unsent }, groupId),
    send(groupId, content) {
      database.write(CHATS, () => {
        addChat(database, groupId);
        putDraft(database, groupId, '');
        unsent.add(groupId, content);
      });
    },
    retry: unsent.retry,
    discard: unsent.remove,
    draft: (groupId) => selectDraft(database, groupId),
    saveDraft: (groupId, text) => bestEffort(() => putDraft(database, groupId, text)),
    markRead: (groupId) => bestEffort(() => list.markRead(groupId)),
    unreadCounts: () => selectUnreadCounts(database, base.id),
    refresh,
  };
}
