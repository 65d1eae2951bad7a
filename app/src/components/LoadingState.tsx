import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Text } from './Text';
import { useToneColor } from './tone';

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const color = useToneColor('accent');
  return (
    <View accessible aria-busy className="grow items-center justify-center gap-3 py-12">
      <ActivityIndicator aria-hidden size="large" color={color} />
      <Text variant="detail">{t('loading')}</Text>
    </View>
  );
}
