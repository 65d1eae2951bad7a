import { useNavigation } from '@react-navigation/native';
import { CHALLENGE_KINDS, type ChallengeKind } from '@wayfellow/core';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Milestone from 'lucide-react-native/icons/milestone';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionTile } from '@/components/ActionTile';
import { EmptyState } from '@/components/EmptyState';
import { SectionTitle } from '@/components/SectionTitle';
import { ActiveTitle } from './ActiveTitle';
import { ChallengeList } from './ChallengeList';

const TEMPLATE_ICONS: Record<ChallengeKind, LucideIcon> = {
  distance: Milestone,
  consistency: CalendarCheck,
  personalBest: Timer,
};

export function MyChallenges(): ReactNode {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();

  const header = (
    <View className="gap-3">
      <SectionTitle title={t('list.start')} />
      <View className="flex-row gap-3">
        {CHALLENGE_KINDS.map((kind) => (
          <ActionTile
            key={kind}
            icon={TEMPLATE_ICONS[kind]}
            label={t(`kind.${kind}`)}
            onPress={() => navigation.navigate('NewChallenge', { kind })}
          />
        ))}
      </View>
      <ActiveTitle />
    </View>
  );

  return (
    <ChallengeList
      show="active"
      header={header}
      empty={<EmptyState icon={Target} title={t('list.none')} message={t('list.noneOfMine')} />}
    />
  );
}
