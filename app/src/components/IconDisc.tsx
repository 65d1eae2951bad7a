import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { TINT_CLASSES, type TintTone } from './tone';

interface IconDiscProps {
  icon: LucideIcon;
  size?: number;
  tone?: TintTone;
}

export function IconDisc({ icon, size = 40, tone = 'accent' }: IconDiscProps): ReactNode {
  return (
    <View
      className={clsx('items-center justify-center rounded-full', TINT_CLASSES[tone])}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} size={size / 2} tone={tone} />
    </View>
  );
}
