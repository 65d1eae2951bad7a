import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { FixedPage } from '@/layouts/FixedPage';
import type { TabParams } from '@/navigation/tabs';
import { MyChallenges } from '../challenges/components/MyChallenges';
import { CurrentEvents } from '../events/components/CurrentEvents';

const SECTIONS = ['challenges', 'events'] as const;

type CompeteTab = BottomTabScreenProps<TabParams, 'Compete'>;

export function CompeteScreen(): ReactNode {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation<CompeteTab['navigation']>();
  const section = useRoute<CompeteTab['route']>().params?.section ?? 'challenges';
  return (
    <FixedPage>
      <View className="gap-3 px-4 pt-4 pb-1">
        <Text variant="title" role="heading" className="px-1">
          {t('common:tabs.compete')}
        </Text>
        <Segments
          label={t('sections.label')}
          options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={(chosen) => navigation.setParams({ section: chosen })}
        />
      </View>
      {section === 'challenges' ? <MyChallenges /> : <CurrentEvents />}
    </FixedPage>
  );
}
