import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useIsCramped } from '@/lib/useIsCramped';
import { Avatar } from './Avatar';
import { LIMITED_TEXT_SCALE, Text } from './Text';

const PODIUM_PLACES = 3;
/** On a narrower screen, or with larger text, the name needs the avatar's room. */
const MIN_WIDTH_FOR_AVATAR = 340;

interface LeaderboardRowProps {
  /** Null for someone with no result yet. */
  rank: number | null;
  name: string;
  /** The result, already formatted. */
  value: string;
  detail?: string;
  isMe?: boolean;
  trailing?: ReactNode;
}

export function LeaderboardRow({
  rank,
  name,
  value,
  detail,
  isMe = false,
  trailing,
}: LeaderboardRowProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isCramped = useIsCramped();
  const isOnPodium = rank !== null && rank <= PODIUM_PLACES;
  const result = (
    <Text variant="strong" maxFontSizeMultiplier={LIMITED_TEXT_SCALE} className="tabular-nums">
      {value}
    </Text>
  );

  return (
    <View
      className={clsx(
        'min-h-16 flex-row items-center gap-2 rounded-3xl px-3 py-2',
        isMe ? 'bg-accent-soft' : 'bg-surface',
      )}
    >
      <View accessible className="flex-1 flex-row items-center gap-2.5 pr-1">
        <Text
          variant="strong"
          tone={isOnPodium ? 'accent' : 'muted'}
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          className="min-w-6 text-center font-bold tabular-nums"
        >
          {rank ?? '–'}
        </Text>
        {width / fontScale >= MIN_WIDTH_FOR_AVATAR && <Avatar name={name} size={36} />}
        <View className="flex-1">
          <Text numberOfLines={2} className="font-medium">
            {isMe ? t('nameOfMine', { name }) : name}
          </Text>
          {isCramped && result}
          {detail !== undefined && <Text variant="detail">{detail}</Text>}
        </View>
        {!isCramped && result}
      </View>
      {trailing}
    </View>
  );
}
