import { addLocalDays, type ActivityType } from '@wayfellow/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/useFormat';
import { useWeeklyDistance } from '@/stores/sessions.store';
import { WeekBars } from './WeekBars';

const WEEK_COUNT = 12;
const THIS_WEEK = WEEK_COUNT - 1;

/** The weekly distance chart, headed by the totals of whichever week is picked in it. */
export function WeeksCard({ type }: { type: ActivityType | null }): ReactNode {
  const { t } = useTranslation('history');
  const format = useFormat();
  const weeks = useWeeklyDistance(type, WEEK_COUNT);
  const [pickedIndex, setPickedIndex] = useState(THIS_WEEK);
  const picked = weeks[pickedIndex];
  if (!picked) return null;

  const range = {
    from: format.shortDate(picked.week),
    to: format.shortDate(addLocalDays(picked.week, 6)),
  };

  return (
    <Card>
      <View className="flex-row gap-2">
        <View accessible aria-live="polite" className="flex-1">
          <Text variant="label">
            {pickedIndex === THIS_WEEK ? t('week.current') : t('week.range', range)}
          </Text>
          <Text variant="title">{format.roundDistance(picked.distanceM).text}</Text>
          <Text variant="detail">
            {t('week.sessions', {
              count: picked.count,
              duration: format.duration(picked.movingSeconds),
            })}
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t('week.earlier')}
          isDisabled={pickedIndex === 0}
          onPress={() => setPickedIndex(pickedIndex - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('week.later')}
          isDisabled={pickedIndex === THIS_WEEK}
          onPress={() => setPickedIndex(pickedIndex + 1)}
        />
      </View>
      <WeekBars weeks={weeks} pickedIndex={pickedIndex} onPick={setPickedIndex} />
    </Card>
  );
}
