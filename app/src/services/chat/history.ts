import { parseResponse } from 'hono/client';
import { advanceCaughtUp, CHATS, selectMarks } from '@/database/chats.table';
import {
  deleteMessagesBefore,
  putMessage,
  selectStoredRange,
  withholdMessage,
} from '@/database/messages.table';
import type { Message, SeqRange } from '@/database/messages.table';
import { coalesceByKey } from '@/lib/coalesce';
import type { AccountBase } from '../account-base';
import type { Unsent } from './unsent';

/** Further behind than this, a chat starts afresh at its latest page. Scrolling brings the rest. */
const MAX_CATCH_UP = 500;

/** The phone's copy of each chat: its latest messages, with no gap once it has caught up. */
export interface History {
  store(groupId: string, messages: Message[]): void;
  /** Fetches what is missing, up to the latest message that the phone has heard of. */
  catchUp(groupId: string): Promise<void>;
  /** Fetches messages as they are now, whether or not they are stored. */
  fetchRange(groupId: string, range: SeqRange): Promise<void>;
  /** Empties every stored message that staff have hidden. */
  dropHidden(groupId: string): Promise<void>;
}

export function createHistory(base: AccountBase, unsent: Unsent): History {
  const { database } = base;
  const endpoint = base.api.groups[':id'].messages;

  async function fetchPage(
    id: string,
    query: { after?: string; before?: string },
  ): Promise<Message[]> {
    const { items } = await parseResponse(endpoint.$get({ param: { id }, query }));
    return items;
  }

  function store(groupId: string, messages: Message[]): void {
    const marks = selectMarks(database, groupId);
    // I left the group while these were on their way.
    if (!marks) return;
    database.write(CHATS, () => {
      for (const { authorId, clientId } of messages) {
        if (authorId === base.id) unsent.remove(clientId);
      }
      if (leavesGapBehind(groupId, marks.caughtUpSeq, messages)) return;
      for (const message of messages) putMessage(database, message);
      advanceCaughtUp(database, groupId);
    });
  }

  /** As a slow answer would, if it came after the chat had started afresh. */
  function leavesGapBehind(groupId: string, caughtUpSeq: number, messages: Message[]): boolean {
    const oldestSeq = selectStoredRange(database, groupId)?.from ?? 0;
    return messages.every(({ seq }) => seq < Math.min(oldestSeq - 1, caughtUpSeq));
  }

  async function catchUp(groupId: string): Promise<void> {
    const marks = selectMarks(database, groupId);
    if (!marks || marks.caughtUpSeq >= marks.lastSeq) return;
    const { caughtUpSeq, lastSeq } = marks;
    if (caughtUpSeq === 0 || lastSeq - caughtUpSeq > MAX_CATCH_UP) return startAfresh(groupId);

    const page = await fetchPage(groupId, { after: String(caughtUpSeq) });
    store(groupId, page);
    if (page.length > 0) await catchUp(groupId);
  }

  async function startAfresh(groupId: string): Promise<void> {
    const latestPage = await fetchPage(groupId, {});
    const oldest = latestPage.at(-1);
    if (!oldest) return;
    database.write(CHATS, () => {
      deleteMessagesBefore(database, groupId, oldest.seq);
      advanceCaughtUp(database, groupId, oldest.seq - 1);
      store(groupId, latestPage);
    });
  }

  async function fetchRange(groupId: string, { from, to }: SeqRange): Promise<void> {
    const page = await fetchPage(groupId, { before: String(to + 1) });
    store(groupId, page);
    const oldest = page.at(-1);
    if (oldest && oldest.seq > from) await fetchRange(groupId, { from, to: oldest.seq - 1 });
  }

  async function dropHidden(groupId: string): Promise<void> {
    const { seqs } = await parseResponse(endpoint.hidden.$get({ param: { id: groupId } }));
    database.write(CHATS, () => {
      for (const seq of seqs) withholdMessage(database, groupId, seq);
    });
  }

  return { store, catchUp: coalesceByKey(catchUp), fetchRange, dropHidden };
}
