import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import type { PedometerStatus } from '@/services/habits/pedometer.service';
import { useAccount } from '@/stores/account.store';
import { usePedometerStatus, useRecentActivity, useStepSyncError } from '@/stores/habits.store';
import { DayColumn } from './DayColumn';
import { MotionPrompt } from './MotionPrompt';
import { StreakLine } from './StreakLine';
import { TodayArc } from './TodayArc';

const NOT_COUNTING: PedometerStatus[] = ['unasked', 'denied', 'noSensor'];

export function StepsCard(): ReactNode {
  const status = usePedometerStatus();
  const { days, streak } = useRecentActivity();
  const today = days.at(-1);
  if (!today) return null;

  // A phone that counts nothing can still have steps from the mover's other one.
  const hasArc = today.steps > 0 || !NOT_COUNTING.includes(status);

  return (
    <Card className="gap-4">
      {hasArc && <TodayArc day={today} />}
      <MotionPrompt status={status} />
      <SyncRefusal date={today.date} />
      <View className="gap-3 border-t border-border pt-4">
        <StreakLine streak={streak} todayCounts={today.countsForStreak} />
        <View className="-mx-1.5 flex-row">
          {days.map((day) => (
            <DayColumn key={day.date} day={day} isToday={day === today} />
          ))}
        </View>
      </View>
    </Card>
  );
}

function SyncRefusal({ date }: { date: string }): ReactNode {
  const { t } = useTranslation(['habits', 'common']);
  const { stepDays } = useAccount().habits;
  const reason = useStepSyncError(date);
  if (reason === null) return null;

  return (
    <Notice
      tone="danger"
      title={t('steps.notSynced')}
      message={reason}
      action={{ label: t('common:retry'), onPress: () => stepDays.retrySync(date) }}
    />
  );
}
