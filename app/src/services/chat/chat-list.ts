import { parseResponse } from 'hono/client';
import {
  addChat,
  CHATS,
  deleteChat,
  markCaughtUpAsRead,
  putServerCount,
  resetChat,
  selectChatIds,
  selectMarks,
} from '@/database/chats.table';
import { coalesce, coalesceByKey } from '@/lib/coalesce';
import type { AccountBase } from '../account-base';
import { inBackground } from '../api/in-background';
import type { Unsent } from './unsent';

/** Which chats I am in, and how far I have read in each. */
export interface ChatList {
  /** Stores the server's list, drops the chats that aren't on it, and sends newer read marks. */
  pull(): Promise<void>;
  markRead(groupId: string): void;
}

export function createChatList({ api, database }: AccountBase, unsent: Unsent): ChatList {
  const readSeqOf = (groupId: string): number => selectMarks(database, groupId)?.readSeq ?? 0;

  // A read mark stays out of the outbox, where it would count as unsynced work at sign-out.
  const sendReadMark = coalesceByKey(async (id) => {
    const request = { param: { id }, json: { readSeq: readSeqOf(id) } };
    const chat = await parseResponse(api.groups[':id']['read-mark'].$put(request));
    database.write(CHATS, () => putServerCount(database, chat));
  });

  function drop(groupId: string): void {
    for (const { clientId } of unsent.inChat(groupId)) unsent.remove(clientId);
    deleteChat(database, groupId);
  }

  async function pull(): Promise<void> {
    // Read first, since a group can be joined, or a message come, during the call.
    const storedIds = selectChatIds(database);
    const heardUpTo = new Map(storedIds.map((id) => [id, selectMarks(database, id)?.lastSeq]));
    const { items: chats } = await parseResponse(api.chats.$get());

    database.write(CHATS, () => {
      storedIds.filter((id) => !chats.some(({ groupId }) => groupId === id)).forEach(drop);
      for (const chat of chats) {
        // A server that was restored from a backup gives the later numbers out again.
        if (chat.lastSeq < (heardUpTo.get(chat.groupId) ?? 0)) resetChat(database, chat.groupId);
        addChat(database, chat.groupId);
        putServerCount(database, chat);
      }
    });
    for (const { groupId, readSeq } of chats) {
      if (readSeqOf(groupId) > readSeq) inBackground(sendReadMark(groupId));
    }
  }

  return {
    pull: coalesce(pull),
    markRead(groupId) {
      const marks = selectMarks(database, groupId);
      if (!marks || marks.readSeq >= marks.caughtUpSeq) return;
      database.write(CHATS, () => markCaughtUpAsRead(database, groupId));
      inBackground(sendReadMark(groupId));
    },
  };
}
