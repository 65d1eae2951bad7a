import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '@/components/SectionTitle';
import { useChallengePages } from '@/stores/challenges.store';
import { ChallengeCard } from './ChallengeCard';

const SHOWN_ON_HOME = 3;

/** Home's section: the challenges that end soonest. */
export function ActiveChallenges(): ReactNode {
  const { t } = useTranslation(['challenges', 'common']);
  const navigation = useNavigation();
  const challenges = useChallengePages('active').data?.pages[0]?.items ?? [];
  if (challenges.length === 0) return null;

  function openCompete(): void {
    navigation.navigate('Tabs', { screen: 'Compete', params: { section: 'challenges' } });
  }

  return (
    <View className="gap-3">
      <SectionTitle
        title={t('list.active')}
        action={{ label: t('common:seeAll'), onPress: openCompete }}
      />
      {challenges.slice(0, SHOWN_ON_HOME).map((challenge) => (
        <ChallengeCard key={challenge.id} challenge={challenge} />
      ))}
    </View>
  );
}
