import { meetsStepGoal } from '@wayfellow/core';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressArc } from '@/components/ProgressArc';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';
import { useFormat } from '@/lib/useFormat';
import type { RecentDay } from '@/services/habits/step-days.service';
import { StreakFlame } from './StreakFlame';

/** A day's steps against its goal, with a flame if steps or a session made it count. */
export function DayColumn({ day, isToday }: { day: RecentDay; isToday: boolean }): ReactNode {
  const { t } = useTranslation('habits');
  const format = useFormat();
  const { steps, stepGoal, countsForStreak } = day;
  const midnight = parseISO(day.date);
  const spoken = t(countsForStreak ? 'steps.streakDay' : 'steps.day', {
    day: format.day(midnight.getTime()),
    steps: format.count(steps),
  });

  return (
    <View accessible aria-label={spoken} className="flex-1 items-center gap-1">
      <Text
        variant="label"
        tone={isToday ? 'default' : 'muted'}
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
      >
        {midnight.toLocaleDateString(undefined, { weekday: 'narrow' })}
      </Text>
      <ProgressArc
        fraction={steps / stepGoal}
        shape="ring"
        size={32}
        strokeWidth={3.5}
        tone={meetsStepGoal(day) ? 'success' : 'accent'}
      >
        {countsForStreak && <StreakFlame size={16} />}
      </ProgressArc>
      <Text
        variant="caption"
        tone={isToday ? 'default' : 'muted'}
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
      >
        {steps < 1000 ? format.count(steps) : t('steps.thousands', { value: thousandsIn(steps) })}
      </Text>
    </View>
  );
}

/** Rounded down, so that a day just short of its goal doesn't read as the goal. */
function thousandsIn(steps: number): string {
  const thousands = steps < 10_000 ? Math.floor(steps / 100) / 10 : Math.floor(steps / 1000);
  return thousands.toLocaleString();
}
