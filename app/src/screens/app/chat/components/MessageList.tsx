import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, Platform, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import type { Message } from '@/database/messages.table';
import type { UnsentMessage } from '@/services/chat/unsent';
import { useAccount } from '@/stores/account.store';
import { messageRows, type MessageRow } from '../chat-rows';
import type { OpenChat } from '../hooks/useChatWindow';
import { ChatTop } from './ChatTop';
import { MessageMenu } from './MessageMenu';
import { SentMessage } from './SentMessage';
import { WaitingMessage } from './WaitingMessage';

/** Within this of the latest message, the list follows new ones. Further up, it holds still. */
const NEAR_LATEST = 120;
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST };

type ListItem = MessageRow | UnsentMessage;

const keyOf = (item: ListItem): string => ('message' in item ? item.message.id : item.clientId);

interface MessageListProps extends OpenChat {
  listRef: Ref<FlatList>;
  onShowLatest(): void;
}

/** It is inverted, so the latest message stays by the input as the keyboard comes and goes. */
export function MessageList({
  chatWindow,
  content: { messages, unsent, hasOlder },
  fetches,
  listRef,
  onShowLatest,
}: MessageListProps): ReactNode {
  const { t } = useTranslation('chat');
  const { id: myId } = useAccount();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [chosen, setChosen] = useState<Message | null>(null);

  const items = useMemo(
    () => [...messageRows(messages, chatWindow.unreadAtOpening, myId), ...unsent].reverse(),
    [messages, unsent, chatWindow, myId],
  );

  const openMenu = useCallback((message: Message) => {
    Keyboard.dismiss();
    setChosen(message);
  }, []);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if ('message' in item) return <SentMessage {...item} onOpenMenu={openMenu} />;
    return <WaitingMessage message={item} />;
  }

  return (
    <View className="mt-2 flex-1">
      <FlatList
        ref={listRef}
        inverted
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        initialNumToRender={20}
        ListFooterComponent={
          <ChatTop hasOlder={hasOlder} older={fetches.older} onShowOlder={chatWindow.showOlder} />
        }
        onEndReached={chatWindow.showOlder}
        onScroll={({ nativeEvent }) => setIsScrolledUp(nativeEvent.contentOffset.y > NEAR_LATEST)}
        maintainVisibleContentPosition={HOLD_POSITION}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-3 py-1"
      />
      {isScrolledUp && (
        <View className="absolute right-3 bottom-2 rounded-full border border-border">
          <IconButton icon={ChevronDown} label={t('toLatest')} onPress={onShowLatest} />
        </View>
      )}
      <MessageMenu message={chosen} onClose={() => setChosen(null)} />
    </View>
  );
}
