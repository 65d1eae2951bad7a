import { averageSpeedMps, type ActivityType, type SessionFigures } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tempoKindOf } from '@/lib/format-quantities';
import { useFormat } from '@/lib/useFormat';
import { Card } from './Card';
import { Figure } from './Figure';

interface SessionOverviewProps {
  type: ActivityType;
  figures: SessionFigures;
}

/** The figures of a finished session. */
export function SessionOverview({ type, figures }: SessionOverviewProps): ReactNode {
  const { t } = useTranslation('activity');
  const format = useFormat();
  const { distanceM, movingSeconds, elevGainM, calories } = figures;

  return (
    <Card className="gap-4">
      <View className="flex-row">
        <Figure size={56} label={t('figure.distance')} quantity={format.distance(distanceM)} />
      </View>
      <View className="flex-row gap-2 border-t border-border pt-4">
        <Figure size={28} label={t('figure.movingTime')} quantity={format.clock(movingSeconds)} />
        <Figure
          size={28}
          label={t(`figure.average.${tempoKindOf(type)}`)}
          quantity={format.tempo(type, averageSpeedMps(figures))}
        />
      </View>
      <View className="flex-row gap-2 pb-1">
        <Figure size={28} label={t('figure.climb')} quantity={format.climb(elevGainM)} />
        <Figure size={28} label={t('figure.calories')} quantity={format.calories(calories)} />
      </View>
    </Card>
  );
}
