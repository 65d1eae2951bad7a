import { DISTANCE_UNIT_M, splits, type ActivityType, type Measurement } from '@wayfellow/core';
import { clsx } from 'clsx';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';
import { useFormat } from '@/lib/useFormat';
import { useUser } from '@/stores/account.store';

/** A long ride has hundreds of splits. */
const SPLITS_SHOWN_AT_FIRST = 22;

interface SplitsCardProps {
  type: ActivityType;
  measurement: Measurement;
}

/** A row for each kilometre or mile. The faster it was, the longer its bar. */
export function SplitsCard({ type, measurement }: SplitsCardProps): ReactNode {
  const { t } = useTranslation('history');
  const { units } = useUser();
  const format = useFormat();
  const [shownCount, setShownCount] = useState(SPLITS_SHOWN_AT_FIRST);

  const splitM = DISTANCE_UNIT_M[units];
  const all = splits(measurement, splitM);
  const whole = all.filter(({ distanceM }) => distanceM === splitM);
  const [fastest] = whole.length > 1 ? whole.sort((a, b) => b.speedMps - a.speedMps) : [];
  const topSpeedMps = Math.max(...all.map(({ speedMps }) => speedMps));

  return (
    <Card title={t(`splits.title.${units}`)} className="gap-2.5">
      {all.slice(0, shownCount).map((split, index) => {
        const isWhole = split.distanceM === splitM;
        const length = format.distance(split.distanceM);
        const tempo = format.tempo(type, split.speedMps);
        const spokenName = isWhole
          ? t(`splits.whole.${units}`, { number: index + 1 })
          : t('splits.rest', { distance: length.spoken });
        return (
          <SplitRow
            key={index}
            name={isWhole ? format.count(index + 1) : length.value}
            tempo={tempo.text}
            spoken={`${spokenName}, ${tempo.spoken}`}
            barShare={topSpeedMps > 0 ? split.speedMps / topSpeedMps : 0}
            isFastest={split === fastest}
          />
        );
      })}
      {all.length > shownCount && (
        <Button
          variant="secondary"
          label={t('splits.showAll', { total: all.length })}
          onPress={() => setShownCount(all.length)}
        />
      )}
    </Card>
  );
}

interface SplitRowProps {
  name: string;
  tempo: string;
  spoken: string;
  barShare: number;
  isFastest: boolean;
}

function SplitRow({ name, tempo, spoken, barShare, isFastest }: SplitRowProps): ReactNode {
  const { t } = useTranslation('history');
  return (
    <View
      accessible
      aria-label={isFastest ? t('splits.fastest', { split: spoken }) : spoken}
      className="flex-row items-center gap-1"
    >
      <Text
        variant="detail"
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        className="min-w-9 tabular-nums"
      >
        {name}
      </Text>
      <View className="flex-1">
        <View
          className={clsx(
            'h-5 items-end justify-center rounded-md pr-1.5',
            isFastest ? 'bg-accent' : 'bg-accent/45',
          )}
          style={{ width: `${barShare * 100}%` }}
        >
          {isFastest && <Icon icon={Zap} size={12} tone="onFill" isFilled />}
        </View>
      </View>
      <Text
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        className="min-w-20 text-right font-semibold text-sm tabular-nums"
      >
        {tempo}
      </Text>
    </View>
  );
}
