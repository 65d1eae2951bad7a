import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { TotalsOverview } from '@/components/TotalsOverview';
import { useFormat } from '@/lib/useFormat';
import { useWeeklyDistance } from '@/stores/sessions.store';

export function WeekCard(): ReactNode {
  const { t } = useTranslation('home');
  const format = useFormat();
  const [lastWeek, thisWeek] = useWeeklyDistance(null, 2);
  if (!lastWeek || !thisWeek) return null;

  return (
    <Card className="gap-5 py-5">
      <View className="gap-0.5 px-1">
        <Text variant="title" role="heading" className="text-2xl">
          {t('week.title')}
        </Text>
        <Text variant="detail">
          {lastWeek.count > 0
            ? t('week.last', { distance: format.roundDistance(lastWeek.distanceM).text })
            : t('week.sinceMonday')}
        </Text>
      </View>
      <TotalsOverview totals={thisWeek} />
    </Card>
  );
}
