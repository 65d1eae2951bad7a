import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { CHATS } from '@/database/chats.table';
import { OUTBOX } from '@/database/outbox.table';
import { BLOCKS } from '@/services/blocks.service';
import type { ChatContent, ChatFetches, ChatWindow } from '@/services/chat/chat-window';
import { useAccount } from '@/stores/account.store';
import { useLocalQuery } from '@/stores/local-query.store';

const TOPICS = [BLOCKS, CHATS, OUTBOX];

export interface OpenChat {
  chatWindow: ChatWindow;
  content: ChatContent;
  fetches: ChatFetches;
}

/** Keeps a chat current, and marked as read, while its screen is the one on top. */
export function useChatWindow(groupId: string): OpenChat {
  const { chat, socket } = useAccount();
  const chatWindow = useMemo(() => chat.openWindow(groupId), [chat, groupId]);
  const content = useLocalQuery(TOPICS, chatWindow.read);
  const fetches = useStore(chatWindow.fetches);
  const isFocused = useIsFocused();

  useFocusEffect(
    useCallback(() => {
      void chatWindow.update();
      return socket.onReady(chatWindow.update);
    }, [chatWindow, socket]),
  );

  useEffect(() => {
    if (isFocused) chat.markRead(groupId);
  }, [chat, groupId, isFocused, content.caughtUpSeq]);

  return { chatWindow, content, fetches };
}
