import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressPill } from '@/components/ProgressPill';
import { Text } from '@/components/Text';
import { useIsCramped } from '@/lib/useIsCramped';
import type { UserBadge } from '@/services/habits/badges.service';
import { useBadgeWords } from '../hooks/useBadgeWords';
import { BadgeArt } from './BadgeArt';

export function LockedBadge({ badge, artSize }: { badge: UserBadge; artSize: number }): ReactNode {
  const { t } = useTranslation('habits');
  const { rule, toGo } = useBadgeWords(badge);
  const isCramped = useIsCramped();
  const { title, progress, target } = badge;

  return (
    <View className={clsx('gap-4 p-4', !isCramped && 'flex-row items-center')}>
      <BadgeArt badge={badge} size={artSize} />
      <View className={clsx('gap-1.5', !isCramped && 'flex-1')}>
        <View accessible>
          <Text variant="strong">{title}</Text>
          <Text variant="detail">{rule}</Text>
        </View>
        <ProgressPill fraction={progress / target} label={title} />
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption">{toGo}</Text>
          <Text variant="caption" aria-hidden>
            {t('badges.percent', { percent: Math.floor((100 * progress) / target) })}
          </Text>
        </View>
      </View>
    </View>
  );
}
