import { useNavigation } from '@react-navigation/native';
import { planEntries, type PlanEntry, type PlanProgress } from '@wayfellow/core';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { useAttempt } from '@/lib/useAttempt';
import { useAccount } from '@/stores/account.store';
import { useGuide, usePlanProgress, useWorkout } from '@/stores/guides.store';
import { useWorkoutLength } from '../hooks/useWorkoutLength';
import { PlanTally } from './PlanTally';
import { StartWorkoutButton } from './StartWorkoutButton';
import { WorkoutRow } from './WorkoutRow';

/** On Home: what comes next in the plan that the mover follows. */
export function NextWorkoutCard(): ReactNode {
  const progress = usePlanProgress();
  return progress && <FollowedPlan progress={progress} />;
}

function FollowedPlan({ progress }: { progress: PlanProgress }): ReactNode {
  const { t } = useTranslation('guides');
  const navigation = useNavigation();
  const plan = useGuide(progress.planId);
  if (plan?.kind !== 'trainingPlan') return null;

  const entries = planEntries(plan, progress);
  const next = entries.find(({ status }) => status === 'next');
  const openPlan = (): void => navigation.navigate('TrainingPlan', { id: plan.id });
  return (
    <>
      <SectionTitle title={plan.title} action={{ label: t('plan.see'), onPress: openPlan }} />
      <RowGroup>
        {next ? <NextWorkout entry={next} /> : <PlanComplete />}
        <View className="gap-3 p-4">
          <PlanTally entries={entries} />
          {next && (
            <StartWorkoutButton
              variant="secondary"
              label={t('plan.startNext')}
              workoutId={next.workoutId}
            />
          )}
        </View>
      </RowGroup>
    </>
  );
}

function NextWorkout({ entry }: { entry: PlanEntry }): ReactNode {
  const { t } = useTranslation('guides');
  const navigation = useNavigation();
  const lengthOf = useWorkoutLength();
  const workout = useWorkout(entry.workoutId);
  if (!workout) return null;

  return (
    <WorkoutRow
      workout={workout}
      detail={t('plan.nextFacts', { ...entry.place, time: lengthOf(workout.steps) })}
      onPress={() => navigation.navigate('Workout', { id: workout.id })}
    />
  );
}

function PlanComplete(): ReactNode {
  const { t } = useTranslation('guides');
  const { stop } = useAccount().coach.plan;
  const attempt = useAttempt();
  return (
    <Row
      leading={<IconDisc icon={Trophy} tone="success" />}
      title={t('plan.complete.title')}
      detail={t('plan.complete.message')}
      trailing={
        <IconButton icon={X} label={t('plan.complete.close')} onPress={() => attempt(stop)} />
      }
    />
  );
}
