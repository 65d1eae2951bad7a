import { stepAt } from '@wayfellow/core';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';
import { useIsTallPhone } from '@/lib/useIsTallPhone';
import type { Recording } from '@/services/recorder/recording';
import { useAccount } from '@/stores/account.store';
import { useLiveWorkout } from '@/stores/guides.store';
import { StepClock } from './StepClock';

/** On Record: the step of a guided workout that is under way, and the one after it. */
export function LiveStep({ recording }: { recording: Recording }): ReactNode {
  const { t } = useTranslation('guides');
  const { skip } = useAccount().coach.workout;
  const isTall = useIsTallPhone();
  const workout = useLiveWorkout(recording.id);
  if (!workout) return null;

  const { steps, anchor } = workout;
  const position = stepAt(steps, anchor, recording.unpausedSeconds);
  const [step, next] = steps.slice(position.index);
  if (!step) {
    return <Notice tone="success" title={t('live.complete')} message={t('live.completeMessage')} />;
  }

  return (
    <View className="gap-1 rounded-3xl border-2 border-accent/40 bg-surface px-3 py-2">
      <View className="flex-row items-center gap-3">
        <StepClock position={position} size={isTall ? 88 : 72} />
        <Text
          variant={isTall ? 'cardTitle' : 'strong'}
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          className="flex-1 leading-tight"
        >
          {step.label}
        </Text>
        <IconButton
          icon={SkipForward}
          label={t('live.skip')}
          onPress={() => skip(position.index)}
        />
      </View>
      <View className="flex-row gap-3 px-1">
        <Text
          variant="detail"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          className="flex-1"
        >
          {next ? t('live.next', { label: next.label }) : t('live.last')}
        </Text>
        <Text variant="detail" maxFontSizeMultiplier={LIMITED_TEXT_SCALE} className="tabular-nums">
          {t('live.step', { number: position.index + 1, total: steps.length })}
        </Text>
      </View>
    </View>
  );
}
