import type { GuidedWorkout } from '@wayfellow/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS } from '@/components/activity-icons';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { useWorkoutLength } from '../hooks/useWorkoutLength';

interface WorkoutRowProps extends Pick<
  ComponentProps<typeof Row>,
  'detail' | 'trailing' | 'onPress'
> {
  workout: GuidedWorkout;
}

export function WorkoutRow({ workout, ...row }: WorkoutRowProps): ReactNode {
  const { t } = useTranslation('guides');
  const lengthOf = useWorkoutLength();
  const { title, activityType, steps } = workout;
  return (
    <Row
      leading={<IconDisc icon={ACTIVITY_ICONS[activityType]} />}
      title={title}
      detail={t('workout.facts', { time: lengthOf(steps), count: steps.length })}
      {...row}
    />
  );
}
