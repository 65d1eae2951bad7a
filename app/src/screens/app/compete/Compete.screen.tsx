import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedPage } from '@/layouts/SegmentedPage';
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
    <SegmentedPage
      title={t('common:tabs.compete')}
      label={t('sections.label')}
      options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
      value={section}
      onChange={(chosen) => navigation.setParams({ section: chosen })}
    >
      {section === 'challenges' ? <MyChallenges /> : <CurrentEvents />}
    </SegmentedPage>
  );
}
