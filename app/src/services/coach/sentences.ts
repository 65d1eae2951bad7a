import type { ActivityType, SplitCue, StepPosition, Units, WorkoutStep } from '@wayfellow/core';
import { secondsInHour } from 'date-fns/constants';
import { tempoKindOf } from '@/lib/format-quantities';
import { spokenDuration } from '@/lib/spoken-duration';
import { i18n } from '@/locales/i18n';

/** Android hands over fixes five seconds at a time. A cue later than this gives the time left. */
const ON_TIME_SECONDS = 10;

const t = i18n.getFixedT(null, 'cues');

export function stepSentence(steps: WorkoutStep[], position: StepPosition): string {
  const { index, elapsedSeconds, remainingSeconds } = position;
  const step = steps[index];
  if (!step) return t('workoutComplete');

  const label = step.label.replace(/[.!]$/, '');
  if (remainingSeconds === null) return t('step.open', { label });
  return elapsedSeconds <= ON_TIME_SECONDS
    ? t('step.timed', { label, time: spokenDuration(elapsedSeconds + remainingSeconds) })
    : t('step.late', { label, time: spokenDuration(remainingSeconds) });
}

export function splitSentence(split: SplitCue, type: ActivityType, units: Units): string {
  const { count, splitSeconds, totalSeconds } = split;
  const total = t(`${units}.total`, { count, time: spokenDuration(totalSeconds) });
  // A split can have no moving time, if all of it was slower than a stroll.
  if (splitSeconds === 0) return total;
  if (tempoKindOf(type) === 'speed') {
    return t(`${units}.speed`, { total, count: Math.round(secondsInHour / splitSeconds) });
  }
  return count === 1 ? total : t(`${units}.pace`, { total, time: spokenDuration(splitSeconds) });
}
