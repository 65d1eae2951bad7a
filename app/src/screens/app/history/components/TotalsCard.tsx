import type { ActivityType } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Overview } from '@/components/Overview';
import { useFormat } from '@/lib/useFormat';
import { useSessionTotals } from '@/stores/sessions.store';

export function TotalsCard({ type }: { type: ActivityType | null }): ReactNode {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { count, distanceM, movingSeconds } = useSessionTotals(type);
  return (
    <Card title={t('total.title')}>
      <Overview
        columns={[
          { label: t('total.distance'), value: format.roundDistance(distanceM).text },
          { label: t('total.sessions'), value: format.count(count) },
          { label: t('total.time'), value: format.duration(movingSeconds) },
        ]}
      />
    </Card>
  );
}
