import type { Streak } from '@wayfellow/core';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { StreakFlame } from './StreakFlame';

interface StreakLineProps {
  streak: Streak;
  todayCounts: boolean;
}

export function StreakLine({
  streak: { current, longest },
  todayCounts,
}: StreakLineProps): ReactNode {
  const { t } = useTranslation('habits');
  const hasStreak = current > 0;

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink flex-row items-center gap-1.5">
          {todayCounts ? (
            <StreakFlame size={20} />
          ) : (
            <Icon icon={Flame} tone={hasStreak ? 'warning' : 'muted'} />
          )}
          <Text variant="strong" className="shrink">
            {hasStreak ? t('streak.current', { count: current }) : t('streak.none')}
          </Text>
        </View>
        {longest > 0 && <Text variant="caption">{t('streak.longest', { count: longest })}</Text>}
      </View>
      {!todayCounts && (
        <Text variant="caption">{t(hasStreak ? 'streak.extend' : 'streak.start')}</Text>
      )}
    </View>
  );
}
