import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';

export const PLOT_HEIGHT = 110;

interface ChartFrameProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  /** The values at the ends of each axis. */
  top: string;
  bottom: string;
  left: string;
  right: string;
  children: ReactNode;
}

/** A plot with its axis labels beside it, where they take the room that they need and never clip. */
export function ChartFrame({
  label,
  top,
  bottom,
  left,
  right,
  children,
}: ChartFrameProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} className="flex-row gap-2 pt-2">
      <View className="flex-1 gap-1.5">
        <View style={{ height: PLOT_HEIGHT }}>
          <View className="absolute inset-0 border-y border-border" />
          {children}
        </View>
        <View className="flex-row justify-between">
          <AxisLabel text={left} />
          <AxisLabel text={right} />
        </View>
      </View>
      <View className="min-w-9 justify-between" style={{ height: PLOT_HEIGHT }}>
        <AxisLabel text={top} className="-mt-2" />
        <AxisLabel text={bottom} className="-mb-2" />
      </View>
    </View>
  );
}

function AxisLabel({ text, className }: { text: string; className?: string }): ReactNode {
  return (
    <Text variant="caption" maxFontSizeMultiplier={LIMITED_TEXT_SCALE} className={className}>
      {text}
    </Text>
  );
}
