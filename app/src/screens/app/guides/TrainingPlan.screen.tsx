import { planEntries, type TrainingPlan } from '@wayfellow/core';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ScrollPage } from '@/layouts/ScrollPage';
import { useAttempt } from '@/lib/useAttempt';
import type { ScreenProps } from '@/navigation/screens';
import { useAccount } from '@/stores/account.store';
import { useGuide, usePlanProgress } from '@/stores/guides.store';
import { GuideHeading } from './components/GuideHeading';
import { NoGuide } from './components/NoGuide';
import { PlanOverview } from './components/PlanOverview';
import { PlanTally } from './components/PlanTally';
import { PlanWeeks } from './components/PlanWeeks';
import { StartWorkoutButton } from './components/StartWorkoutButton';
import { useAskAboutPlan } from './hooks/useAskAboutPlan';

export function TrainingPlanScreen({ route }: ScreenProps<'TrainingPlan'>): ReactNode {
  const plan = useGuide(route.params.id);
  return plan?.kind === 'trainingPlan' ? <PlanPage plan={plan} /> : <NoGuide reason="gone" />;
}

function PlanPage({ plan }: { plan: TrainingPlan }): ReactNode {
  const { t } = useTranslation('guides');
  const myPlan = useAccount().coach.plan;
  const ask = useAskAboutPlan();
  const attempt = useAttempt();
  const progress = usePlanProgress();
  const isFollowed = progress?.planId === plan.id;
  const entries = planEntries(plan, isFollowed ? progress : null);
  const next = entries.find(({ status }) => status === 'next');

  async function follow(): Promise<void> {
    if (!progress || (await ask('switch'))) myPlan.follow(plan.id);
  }

  async function stop(): Promise<void> {
    if (await ask('stop')) myPlan.stop();
  }

  const footer = isFollowed ? (
    next && <StartWorkoutButton size="lg" label={t('plan.startNext')} workoutId={next.workoutId} />
  ) : (
    <Button
      size="lg"
      icon={CalendarCheck}
      label={t('plan.follow')}
      onPress={() => attempt(follow)}
    />
  );

  return (
    <ScrollPage footer={footer}>
      <GuideHeading guide={plan} />
      <Card>{isFollowed ? <PlanTally entries={entries} /> : <PlanOverview plan={plan} />}</Card>
      <PlanWeeks plan={plan} entries={entries} isFollowed={isFollowed} />
      {isFollowed && (
        <Button variant="dangerSoft" label={t('plan.stop')} onPress={() => attempt(stop)} />
      )}
    </ScrollPage>
  );
}
