import type { TrainingPlan } from '@wayfellow/core';
import Calendar from 'lucide-react-native/icons/calendar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Overview } from '@/components/Overview';

export function PlanOverview({ plan }: { plan: TrainingPlan }): ReactNode {
  const { t } = useTranslation('guides');
  const counts = plan.weeks.map(({ workoutIds }) => workoutIds.length);
  const total = counts.reduce((sum, count) => sum + count, 0);
  const fewest = Math.min(...counts);
  const most = Math.max(...counts);
  const perWeek = fewest === most ? String(most) : `${fewest}–${most}`;

  return (
    <Overview
      columns={[
        { icon: Calendar, value: String(counts.length), label: t('plan.weeks') },
        { icon: ListChecks, value: String(total), label: t('plan.workouts') },
        { icon: Repeat, value: perWeek, label: t('plan.perWeek') },
      ]}
    />
  );
}
