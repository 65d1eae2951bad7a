import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/useFormat';
import { useNow } from '@/lib/useNow';

export function DayDivider({ epochMs }: { epochMs: number }): ReactNode {
  const format = useFormat();
  // At midnight, "Today" has to become "Yesterday".
  useNow();
  return (
    <Text variant="label" role="heading" className="pt-5 pb-1 text-center">
      {format.day(epochMs)}
    </Text>
  );
}

export function UnreadDivider(): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <View className="flex-row items-center gap-3 pt-3">
      <View className="h-px flex-1 bg-accent-ink opacity-40" />
      <Text variant="caption" tone="accent" role="heading" className="font-semibold">
        {t('unread')}
      </Text>
      <View className="h-px flex-1 bg-accent-ink opacity-40" />
    </View>
  );
}
