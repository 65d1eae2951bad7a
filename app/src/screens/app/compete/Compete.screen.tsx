import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { FixedPage } from '@/layouts/FixedPage';
import { MyChallenges } from '../challenges/components/MyChallenges';

export function CompeteScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FixedPage>
      <View className="gap-3 px-4 pt-4">
        <Text variant="title" role="heading" className="px-1">
          {t('tabs.compete')}
        </Text>
      </View>
      <MyChallenges />
    </FixedPage>
  );
}
