import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type FlatList } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { useChatWindow, type OpenChat } from '../hooks/useChatWindow';
import { Composer } from './Composer';
import { ConnectionLine } from './ConnectionLine';
import { MessageList } from './MessageList';

export function ChatTab({ groupId }: { groupId: string }): ReactNode {
  const chat = useChatWindow(groupId);
  const listRef = useRef<FlatList>(null);
  const { messages, unsent, hasOlder } = chat.content;
  const isEmpty = messages.length === 0 && unsent.length === 0 && !hasOlder;

  const showLatest = (): void => listRef.current?.scrollToOffset({ offset: 0 });

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
      {isEmpty ? (
        <EmptyChat {...chat} />
      ) : (
        <MessageList {...chat} listRef={listRef} onShowLatest={showLatest} />
      )}
      <ConnectionLine />
      <Composer groupId={groupId} onSent={showLatest} />
    </KeyboardAvoidingView>
  );
}

/** With nothing stored, only the server can tell an empty chat from one that hasn't loaded. */
function EmptyChat({ chatWindow, fetches }: OpenChat): ReactNode {
  const { t } = useTranslation('chat');
  const data = fetches.hasUpdated ? [] : undefined;
  return (
    <ScrollView contentContainerClassName="grow">
      <QueryView query={{ ...fetches.update, data, refetch: chatWindow.update }}>
        {() => (
          <EmptyState icon={MessagesSquare} title={t('empty.title')} message={t('empty.message')} />
        )}
      </QueryView>
    </ScrollView>
  );
}
