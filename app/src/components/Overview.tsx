import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSize } from '@/lib/useSize';
import { IconDisc } from './IconDisc';
import { LIMITED_TEXT_SCALE, Text } from './Text';

const VALUE_FONT_SIZE = 20;
/** The width of one of Inter's bold tabular digits, in ems. */
const DIGIT_WIDTH = 0.68;

interface OverviewProps {
  /** A screen reader says `spoken`, where there is one, in place of the value. */
  columns: { icon?: LucideIcon; value: string; spoken?: string; label: string }[];
}

export function Overview({ columns }: OverviewProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [size, onLayout] = useSize();
  // The values share one size, at which the longest still fits its column on one line.
  const longest = Math.max(...columns.map(({ value }) => value.length));
  const fitting = size ? size.width / columns.length / (longest * DIGIT_WIDTH) : Infinity;
  const fontSize = Math.min(VALUE_FONT_SIZE * fontScale, fitting);

  return (
    <View onLayout={onLayout} className="-mx-2 flex-row">
      {columns.map(({ icon, value, spoken = value, label }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${spoken}`}
          className={clsx('flex-1 items-center gap-2 px-1', index > 0 && 'border-l border-border')}
        >
          {icon && <IconDisc icon={icon} size={36} />}
          <View className="w-full gap-0.5">
            <Text
              variant="section"
              allowFontScaling={false}
              className="text-center tracking-tight tabular-nums"
              style={{ fontSize, lineHeight: fontSize * 1.4 }}
            >
              {value}
            </Text>
            <Text
              variant="label"
              maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
              className="-mx-1 text-center tracking-normal"
            >
              {label}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
