import Activity from 'lucide-react-native/icons/activity';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/useFormat';
import { Overview } from './Overview';

interface TotalsOverviewProps {
  totals: { count: number; distanceM: number; movingSeconds: number };
}

export function TotalsOverview({ totals }: TotalsOverviewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const distance = format.roundDistance(totals.distanceM);
  return (
    <Overview
      columns={[
        {
          icon: Route,
          label: t('totals.distance'),
          value: distance.text,
          spoken: distance.spoken,
        },
        { icon: Activity, label: t('totals.sessions'), value: format.count(totals.count) },
        { icon: Timer, label: t('totals.time'), value: format.duration(totals.movingSeconds) },
      ]}
    />
  );
}
