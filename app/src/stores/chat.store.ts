import { CHATS } from '@/database/chats.table';
import { useAccount } from './account.store';
import { useLocalQuery } from './local-query.store';

const TOPICS = [CHATS];

function useUnreadCounts(): Map<string, number> {
  return useLocalQuery(TOPICS, useAccount().chat.unreadCounts);
}

export function useUnreadCount(groupId: string): number {
  return useUnreadCounts().get(groupId) ?? 0;
}

export function useUnreadTotal(): number {
  return [...useUnreadCounts().values()].reduce((sum, count) => sum + count, 0);
}
