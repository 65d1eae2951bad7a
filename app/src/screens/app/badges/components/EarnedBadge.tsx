import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/useFormat';
import type { AwardedBadge } from '@/services/habits/badges.service';
import { useBadgeWords } from '../hooks/useBadgeWords';
import { BadgeArt } from './BadgeArt';

/** Of the screen, for each column at the usual text size. */
const COLUMN_WIDTH = 118;

/** A cell in a wrapping row. */
export function EarnedBadge({ badge }: { badge: AwardedBadge }): ReactNode {
  const { t } = useTranslation('habits');
  const { width, fontScale } = useWindowDimensions();
  const { rule } = useBadgeWords(badge);
  const day = useFormat().day(Date.parse(badge.earnedAt));
  const columns = Math.max(1, Math.floor(width / (COLUMN_WIDTH * fontScale)));

  return (
    <View
      accessible
      aria-label={t('badges.spokenEarned', { title: badge.title, rule, day })}
      className="items-center gap-0.5 px-1"
      style={{ width: `${Math.floor(100 / columns)}%` }}
    >
      <BadgeArt badge={badge} size={80} />
      <Text className="mt-1.5 text-center font-semibold text-sm">{badge.title}</Text>
      <Text variant="caption" className="text-center">
        {rule}
      </Text>
    </View>
  );
}
