import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineNotice } from '@/components/OfflineNotice';
import { SignInAgainNotice } from '@/components/SignInAgainNotice';
import { ScrollPage } from '@/layouts/ScrollPage';
import { BadgeCelebration } from '../badges/components/BadgeCelebration';
import { BadgesTile } from '../badges/components/BadgesTile';
import { ActiveChallenges } from '../challenges/components/ActiveChallenges';
import { GuidesTile } from '../guides/components/GuidesTile';
import { NextWorkoutCard } from '../guides/components/NextWorkoutCard';
import { RoutesTile } from '../routes/components/RoutesTile';
import { StepsCard } from '../steps/components/StepsCard';
import { RecentSessions } from './components/RecentSessions';
import { RunningSessionCard } from './components/RunningSessionCard';
import { StartButton } from './components/StartButton';
import { WeekCard } from './components/WeekCard';
import { useHomeScroll } from './hooks/useHomeScroll';

/** Each card reads its own data, and draws nothing when it has nothing to say. */
export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const page = useHomeScroll();
  return (
    <ScrollPage ref={page}>
      <SignInAgainNotice />
      <OfflineNotice message={t('offline')} />
      <RunningSessionCard />
      <BadgeCelebration />
      <StepsCard />
      <StartButton />
      <View className="flex-row gap-3">
        <RoutesTile />
        <GuidesTile />
        <BadgesTile />
      </View>
      <NextWorkoutCard />
      <ActiveChallenges />
      <WeekCard />
      <RecentSessions />
    </ScrollPage>
  );
}
