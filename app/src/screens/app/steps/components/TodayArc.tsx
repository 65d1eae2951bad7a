import { meetsStepGoal, type StepDay } from '@wayfellow/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ProgressArc } from '@/components/ProgressArc';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';
import { useFormat } from '@/lib/useFormat';

const SIZE = 228;

export function TodayArc({ day }: { day: StepDay }): ReactNode {
  const { t } = useTranslation('habits');
  const format = useFormat();
  const steps = format.count(day.steps);
  const goal = format.count(day.stepGoal);
  const isMet = meetsStepGoal(day);
  const tone = isMet ? 'success' : 'accent';

  return (
    <View accessible aria-label={t('steps.spoken', { steps, goal })} className="-mb-6 self-center">
      <ProgressArc fraction={day.steps / day.stepGoal} size={SIZE} strokeWidth={18} tone={tone}>
        <Icon icon={isMet ? CircleCheck : Footprints} tone={tone} size={24} />
        <Text variant="hero" allowFontScaling={false} className="text-[44px]">
          {steps}
        </Text>
        <Text variant="detail" maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
          {t('steps.ofGoal', { goal })}
        </Text>
      </ProgressArc>
      <Text
        variant="label"
        tone={isMet ? 'success' : 'muted'}
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        className="absolute inset-x-0 bottom-8 text-center"
      >
        {t(isMet ? 'steps.goalReached' : 'steps.today')}
      </Text>
    </View>
  );
}
