import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '@/components/OfflineNotice';
import { SignInAgainNotice } from '@/components/SignInAgainNotice';
import { ScrollPage } from '@/layouts/ScrollPage';
import { RecentSessions } from './components/RecentSessions';
import { RunningSessionCard } from './components/RunningSessionCard';
import { StartButton } from './components/StartButton';
import { WeekCard } from './components/WeekCard';

/** Each card reads its own data, and draws nothing when it has nothing to say. */
export function HomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  return (
    <ScrollPage>
      <SignInAgainNotice />
      <OfflineNotice message={t('offline')} />
      <RunningSessionCard />
      <WeekCard />
      <StartButton />
      <RecentSessions />
    </ScrollPage>
  );
}
