import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCramped } from '@/lib/useIsCramped';
import type { Action } from './action';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TINT_CLASSES, type TintTone } from './tone';

const TONE_ICONS: Record<TintTone, LucideIcon> = {
  accent: Info,
  muted: Info,
  warning: TriangleAlert,
  danger: CircleAlert,
  success: CircleCheck,
};

interface NoticeProps {
  tone?: TintTone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: Action;
}

export function Notice({
  tone = 'accent',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: NoticeProps): ReactNode {
  const isCramped = useIsCramped();
  return (
    <View className={clsx('gap-3 rounded-3xl p-4', !isCramped && 'flex-row', TINT_CLASSES[tone])}>
      <Icon icon={icon} tone={tone} />
      <View className={clsx('items-start gap-2', !isCramped && 'flex-1')}>
        <View accessible role="alert" aria-live="polite" className="w-full gap-0.5">
          {title !== undefined && <Text className="font-semibold text-sm">{title}</Text>}
          <Text className="text-sm">{message}</Text>
        </View>
        {action && <TextButton {...action} tone={tone} />}
      </View>
    </View>
  );
}
