import { MAX_UNREAD_COUNT } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITED_TEXT_SCALE, Text } from './Text';

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1.5">
      <Text
        variant="caption"
        tone="onFill"
        aria-label={t('unreadCount', { count })}
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        className="font-bold tabular-nums"
      >
        {count < MAX_UNREAD_COUNT ? count : `${MAX_UNREAD_COUNT - 1}+`}
      </Text>
    </View>
  );
}
