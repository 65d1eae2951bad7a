import type { ActivityType } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { unitless } from '@/lib/format-quantities';
import { useFormat } from '@/lib/useFormat';
import { useSessionTotals } from '@/stores/sessions.store';

export function TotalsCard({ type }: { type: ActivityType | null }): ReactNode {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { count, distanceM, movingSeconds } = useSessionTotals(type);
  return (
    <Card title={t('total.title')}>
      <View className="flex-row gap-3">
        <Figure size={24} label={t('total.distance')} quantity={format.roundDistance(distanceM)} />
        <Figure size={24} label={t('total.sessions')} quantity={unitless(format.count(count))} />
        <Figure size={24} label={t('total.time')} quantity={format.hours(movingSeconds)} />
      </View>
    </Card>
  );
}
