import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc } from './IconDisc';
import { LIMITED_TEXT_SCALE, Text } from './Text';

interface OverviewProps {
  columns: { icon?: LucideIcon; value: string; label: string }[];
}

export function Overview({ columns }: OverviewProps): ReactNode {
  return (
    <View className="-mx-2 flex-row">
      {columns.map(({ icon, value, label }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className={clsx('flex-1 items-center gap-2 px-1', index > 0 && 'border-l border-border')}
        >
          {icon && <IconDisc icon={icon} size={36} />}
          <View className="w-full gap-0.5">
            <Text
              variant="section"
              maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
              className="text-center tracking-tight tabular-nums"
            >
              {value}
            </Text>
            <Text
              variant="label"
              maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
              className="text-center"
            >
              {label}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
