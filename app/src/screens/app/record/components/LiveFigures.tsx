import { averageSpeedMps } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from '@/components/Figure';
import { tempoKindOf } from '@/lib/format-quantities';
import { useFormat } from '@/lib/useFormat';
import { useIsTallPhone } from '@/lib/useIsTallPhone';
import type { Recording } from '@/services/recorder/recording';

const FULL_SIZES = { first: 96, second: 48, third: 30 };
const COMPACT_SIZES = { first: 64, second: 36, third: 24 };

export function LiveFigures({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation('activity');
  const format = useFormat();
  const isTall = useIsTallPhone();
  // A workout's step takes its height from the figures, so that the map stays readable.
  const hasRoom = isTall && recording.workoutId === null;
  const { first, second, third } = hasRoom ? FULL_SIZES : COMPACT_SIZES;
  const { type, distanceM, unpausedSeconds, speedMps, elevGainM, calories } = recording;
  const tempoKind = tempoKindOf(type);

  return (
    <View className={hasRoom ? 'gap-4' : 'gap-2'}>
      <View className="flex-row">
        <Figure size={first} label={t('figure.distance')} quantity={format.distance(distanceM)} />
      </View>
      <View className="flex-row gap-3">
        <Figure
          size={second}
          label={t('figure.duration')}
          quantity={format.clock(unpausedSeconds)}
        />
        <Figure
          size={second}
          label={t(`figure.current.${tempoKind}`)}
          quantity={format.tempo(type, speedMps)}
        />
      </View>
      <View className="h-px bg-border" />
      <View className="flex-row gap-2">
        <Figure
          size={third}
          label={t(`figure.average.${tempoKind}`)}
          shortLabel={t(`figure.averageInShort.${tempoKind}`)}
          quantity={format.tempo(type, averageSpeedMps(recording))}
        />
        <Figure size={third} label={t('figure.climb')} quantity={format.climb(elevGainM)} />
        <Figure
          size={third}
          label={t('figure.calories')}
          shortLabel={t('figure.estimate')}
          quantity={format.calories(calories)}
        />
      </View>
    </View>
  );
}
