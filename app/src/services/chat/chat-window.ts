import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { addChat, CHATS, selectMarks } from '@/database/chats.table';
import { selectMessagesFrom, selectStoredRange } from '@/database/messages.table';
import type { Message, SeqRange } from '@/database/messages.table';
import type { AccountBase } from '../account-base';
import type { Blocks } from '../blocks.service';
import type { ChatList } from './chat-list';
import type { History } from './history';
import type { Unsent, UnsentMessage } from './unsent';

const PAGE_SIZE = 50;

export interface ChatContent {
  /** Oldest first. */
  messages: Message[];
  unsent: UnsentMessage[];
  hasOlder: boolean;
  /** Up to here, no message is missing. */
  caughtUpSeq: number;
}

export interface Fetching {
  isFetching: boolean;
  /** Why the last try failed, or null. */
  error: Error | null;
}

export interface ChatFetches {
  update: Fetching;
  older: Fetching;
  /** Whether an update has got through since the window opened. */
  hasUpdated: boolean;
}

/** The part of a chat that is on screen. It shows what is stored, then fetches the same afresh. */
export interface ChatWindow {
  fetches: StoreApi<ChatFetches>;
  unreadAtOpening: SeqRange;
  /** What hasn't changed since the last read keeps its identity, so it needn't be drawn again. */
  read(): ChatContent;
  /** Brings new messages, and hidden ones, blocks and deleted users, up to date. */
  update(): Promise<void>;
  showOlder(): Promise<void>;
}

interface ChatParts {
  blocks: Blocks;
  history: History;
  list: ChatList;
  unsent: Unsent;
}

const pageEndingAt = (to: number): SeqRange => ({ from: Math.max(to - PAGE_SIZE + 1, 1), to });

export function createChatWindow(
  { database }: AccountBase,
  { blocks, history, list, unsent }: ChatParts,
  groupId: string,
): ChatWindow {
  const fetches = createStore<ChatFetches>(() => ({
    update: { isFetching: true, error: null },
    older: { isFetching: false, error: null },
    hasUpdated: false,
  }));
  const { readSeq, lastSeq } = selectMarks(database, groupId) ?? { readSeq: 0, lastSeq: 0 };
  let lastRead: ChatContent | undefined;
  let firstSeq = pageEndingAt(selectStoredRange(database, groupId)?.to ?? 0).from;

  function shownRange(): SeqRange | null {
    const stored = selectStoredRange(database, groupId);
    // The chat was reset, and now ends before what was shown.
    if (stored && stored.to < firstSeq) firstSeq = pageEndingAt(stored.to).from;
    return stored && { from: Math.max(stored.from, firstSeq), to: stored.to };
  }

  async function track(name: 'update' | 'older', work: () => Promise<void>): Promise<void> {
    fetches.setState({ [name]: { isFetching: true, error: null } });
    const error = await work().then(
      () => null,
      (failure: Error) => failure,
    );
    fetches.setState({ [name]: { isFetching: false, error } });
  }

  async function update(): Promise<void> {
    const shown = shownRange();
    addChat(database, groupId);
    await list.pull();
    await Promise.all([
      history.catchUp(groupId),
      shown && history.fetchRange(groupId, shown),
      history.dropHidden(groupId),
      blocks.pull(),
    ]);
    fetches.setState({ hasUpdated: true });
  }

  async function showOlder(): Promise<void> {
    const shown = shownRange();
    if (!shown || shown.from === 1 || fetches.getState().older.isFetching) return;
    const page = pageEndingAt(shown.from - 1);
    firstSeq = page.from;
    database.touch(CHATS);
    await track('older', () => history.fetchRange(groupId, page));
  }

  function read(): ChatContent {
    const blockedIds = new Set<string | null>(blocks.list().map(({ userId }) => userId));
    const from = shownRange()?.from ?? 1;
    const stored = selectMessagesFrom(database, groupId, from);
    lastRead = replaceEqualDeep(lastRead, {
      messages: stored.filter(({ authorId }) => !blockedIds.has(authorId)),
      unsent: unsent.inChat(groupId),
      hasOlder: from > 1,
      caughtUpSeq: selectMarks(database, groupId)?.caughtUpSeq ?? 0,
    });
    return lastRead;
  }

  return {
    fetches,
    unreadAtOpening: { from: readSeq + 1, to: lastSeq },
    read,
    update: () => track('update', update),
    showOlder,
  };
}
