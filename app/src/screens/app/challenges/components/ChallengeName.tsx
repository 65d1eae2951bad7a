import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTIVITY_ICONS } from '@/components/activity-icons';
import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import type { TintTone } from '@/components/tone';
import { useIsCramped } from '@/lib/useIsCramped';
import type { Challenge } from '@/stores/challenges.store';
import { useChallengeText } from '../hooks/useChallengeText';

interface ChallengeNameProps {
  challenge: Challenge;
  tone: TintTone;
}

export function ChallengeName({ challenge, tone }: ChallengeNameProps): ReactNode {
  const { t } = useTranslation('challenges');
  const text = useChallengeText();
  const isCramped = useIsCramped();
  return (
    <View className="flex-row items-center gap-3">
      {!isCramped && (
        <IconDisc icon={ACTIVITY_ICONS[challenge.activityType]} size={44} tone={tone} />
      )}
      <View className="flex-1">
        <Text variant="cardTitle" className="leading-6">
          {text.title(challenge)}
        </Text>
        <Text variant="detail" numberOfLines={1}>
          {challenge.groupName ?? t('solo')}
        </Text>
      </View>
    </View>
  );
}
