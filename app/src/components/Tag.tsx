import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TINT_CLASSES, type TintTone } from './tone';

interface TagProps {
  label: string;
  tone?: TintTone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = 'muted', icon }: TagProps): ReactNode {
  return (
    <View className="shrink flex-row">
      <View
        className={clsx(
          'shrink flex-row items-center gap-1 rounded-full px-2.5 py-1',
          TINT_CLASSES[tone],
        )}
      >
        {icon && <Icon icon={icon} size={13} tone={tone} strokeWidth={2.5} />}
        <Text variant="caption" tone={tone} className="shrink font-semibold">
          {label}
        </Text>
      </View>
    </View>
  );
}
