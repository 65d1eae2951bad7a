import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToneColor, type TintTone } from './tone';

interface ProgressPillProps {
  /** From 0 to 1. Anything more shows as full. */
  fraction: number;
  /** For screen readers. */
  label: string;
  tone?: TintTone;
}

export function ProgressPill({ fraction, label, tone = 'accent' }: ProgressPillProps): ReactNode {
  const backgroundColor = useToneColor(tone);
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-default"
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor }} />
    </View>
  );
}
