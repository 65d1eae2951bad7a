import type { PlanEntry } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressPill } from '@/components/ProgressPill';
import { Text } from '@/components/Text';

/** The bar shows how much of the plan is behind the mover, whether done or skipped. */
export function PlanTally({ entries }: { entries: PlanEntry[] }): ReactNode {
  const { t } = useTranslation('guides');
  const total = entries.length;
  const done = entries.filter(({ status }) => status === 'done').length;
  const skipped = entries.filter(({ status }) => status === 'skipped').length;
  const fraction = (done + skipped) / total;
  const tally = t(skipped > 0 ? 'plan.doneAndSkipped' : 'plan.done', { done, skipped, total });

  return (
    <View className="gap-2">
      <ProgressPill fraction={fraction} label={tally} tone={fraction < 1 ? 'accent' : 'success'} />
      <Text variant="detail">{tally}</Text>
    </View>
  );
}
