import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { describeFailure } from '@/lib/describe-failure';
import type { Fetching } from '@/services/chat/chat-window';

interface ChatTopProps {
  hasOlder: boolean;
  older: Fetching;
  onShowOlder(): void;
}

/** What lies above the oldest message on show. */
export function ChatTop({ hasOlder, older, onShowOlder }: ChatTopProps): ReactNode {
  const { t } = useTranslation('chat');
  if (!hasOlder) {
    return (
      <Text variant="caption" className="pt-4 text-center">
        {t('beginning')}
      </Text>
    );
  }
  return (
    <View className="items-center pt-2">
      {older.error !== null && (
        <Text variant="detail" className="text-center">
          {describeFailure(older.error)}
        </Text>
      )}
      <Button
        variant="ghost"
        label={t('showOlder')}
        isBusy={older.isFetching}
        onPress={onShowOlder}
      />
    </View>
  );
}
