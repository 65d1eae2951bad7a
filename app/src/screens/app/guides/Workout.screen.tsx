import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Overview } from '@/components/Overview';
import { SectionTitle } from '@/components/SectionTitle';
import { ScrollPage } from '@/layouts/ScrollPage';
import type { ScreenProps } from '@/navigation/screens';
import { useWorkout } from '@/stores/guides.store';
import { GuideHeading } from './components/GuideHeading';
import { NoGuide } from './components/NoGuide';
import { StartWorkoutButton } from './components/StartWorkoutButton';
import { StepList } from './components/StepList';
import { useWorkoutLength } from './hooks/useWorkoutLength';

export function WorkoutScreen({ route }: ScreenProps<'Workout'>): ReactNode {
  const { t } = useTranslation('guides');
  const lengthOf = useWorkoutLength();
  const workout = useWorkout(route.params.id);
  if (!workout) return <NoGuide reason="gone" />;

  const { id, steps } = workout;
  return (
    <ScrollPage footer={<StartWorkoutButton size="lg" label={t('workout.start')} workoutId={id} />}>
      <GuideHeading guide={workout} />
      <Card>
        <Overview
          columns={[
            { icon: Timer, value: lengthOf(steps), label: t('workout.time') },
            { icon: ListOrdered, value: String(steps.length), label: t('workout.steps') },
          ]}
        />
      </Card>
      <SectionTitle title={t('workout.steps')} />
      <StepList steps={steps} />
    </ScrollPage>
  );
}
