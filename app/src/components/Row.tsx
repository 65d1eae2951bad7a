import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import type { Tone } from './tone';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

interface RowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  /** In place of an icon: an avatar or a thumbnail. */
  leading?: ReactNode;
  value?: string;
  /** In place of a tappable row's chevron: a switch, a tag, or null for nothing. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?(): void;
}

export function Row({
  title,
  detail,
  icon,
  leading,
  value,
  tone,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} tone="muted" />,
}: RowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon icon={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <Text tone={tone} className="font-medium">
          {title}
        </Text>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
      </View>
      {value !== undefined && (
        <Text tone="muted" className="max-w-1/2 text-right">
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(ROW_CLASSES, 'active:bg-default')}
    >
      {content}
    </Pressable>
  );
}
