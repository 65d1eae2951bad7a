import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAttempt } from '@/lib/useAttempt';
import { useIsCramped } from '@/lib/useIsCramped';
import type { UserBadge } from '@/services/habits/badges.service';
import { useAccount } from '@/stores/account.store';
import { useUncelebratedBadges } from '@/stores/habits.store';
import { useRecordingState } from '@/stores/recorder.store';
import { useBadgeWords } from '../hooks/useBadgeWords';
import { SparklingBadge } from './SparklingBadge';

const STAGGER_MS = 250;

/** A card on Home, so that it covers nothing and can't be missed. It waits out a recording. */
export function BadgeCelebration(): ReactNode {
  const { t } = useTranslation('habits');
  const navigation = useNavigation();
  const { badges } = useAccount().habits;
  const attempt = useAttempt();
  const fresh = useUncelebratedBadges();
  const recordingState = useRecordingState();
  const isCramped = useIsCramped();
  if (fresh.length === 0 || recordingState !== null) return null;

  const dismiss = (): Promise<void> => attempt(() => badges.markCelebrated(fresh));

  function openBadges(): void {
    navigation.navigate('Badges');
    void dismiss();
  }

  return (
    <Card className="flex-row items-start gap-0 p-2">
      <View aria-live="polite" className="flex-1">
        {fresh.map((badge, index) => (
          <Pressable
            key={badge.code}
            role="button"
            onPress={openBadges}
            className={clsx(
              'gap-3 active:opacity-70',
              isCramped ? 'items-start p-2' : 'flex-row items-center p-1',
            )}
          >
            <SparklingBadge badge={badge} delayMs={index * STAGGER_MS} />
            <Announcement badge={badge} />
          </Pressable>
        ))}
      </View>
      <IconButton icon={X} label={t('badges.dismiss')} onPress={dismiss} />
    </Card>
  );
}

function Announcement({ badge }: { badge: UserBadge }): ReactNode {
  const { t } = useTranslation('habits');
  const { rule } = useBadgeWords(badge);
  return (
    <View className="shrink">
      <Text variant="label" tone="accent">
        {t('badges.fresh')}
      </Text>
      <Text variant="cardTitle">{badge.title}</Text>
      <Text variant="detail">{rule}</Text>
    </View>
  );
}
