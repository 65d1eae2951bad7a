import { durationText, foldRepeats, type StepBlock, type WorkoutStep } from '@wayfellow/core';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '@/components/RowGroup';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { spokenDuration } from '@/lib/spoken-duration';

export function StepList({ steps }: { steps: WorkoutStep[] }): ReactNode {
  return (
    <RowGroup>
      {foldRepeats(steps).map((block, index) => (
        <Block key={index} {...block} />
      ))}
    </RowGroup>
  );
}

function Block({ rounds, steps }: StepBlock): ReactNode {
  const { t } = useTranslation('guides');
  const lines = steps.map((step, index) => <StepLine key={index} {...step} />);
  if (rounds === 1) return <View className="px-4 py-3">{lines}</View>;

  return (
    <View className="gap-3 px-4 py-3">
      <Tag tone="accent" icon={Repeat} label={t('workout.repeat', { count: rounds })} />
      <View className="ml-3 gap-2 border-l-2 border-accent-ink pl-3">{lines}</View>
    </View>
  );
}

function StepLine({ label, seconds }: WorkoutStep): ReactNode {
  const { t } = useTranslation('guides');
  const isOpen = seconds === undefined;
  return (
    <View
      accessible
      aria-label={`${label}: ${isOpen ? t('workout.noTimer') : spokenDuration(seconds)}`}
      className="flex-row items-center gap-3"
    >
      <Text className="flex-1 font-medium">{label}</Text>
      <View className="min-w-18 items-center rounded-2xl bg-default px-3 py-2">
        <Text variant="strong" className="tabular-nums">
          {isOpen ? t('workout.noTimer') : durationText(seconds)}
        </Text>
      </View>
    </View>
  );
}
