import { timedSeconds, type WorkoutStep } from '@wayfellow/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/useFormat';

/** "29 min", or "10 min +" where a step is open. */
export function useWorkoutLength(): (steps: WorkoutStep[]) => string {
  const { t } = useTranslation('guides');
  const format = useFormat();
  return (steps) => {
    const seconds = timedSeconds(steps);
    if (seconds === 0) return t('workout.noTimer');
    const time = format.duration(seconds);
    return steps.some((step) => step.seconds === undefined) ? t('workout.atLeast', { time }) : time;
  };
}
