import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsCramped } from '@/lib/useIsCramped';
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
  /** Beside the title, or under it when the two don't fit one line. */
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
  const isCramped = useIsCramped();
  const content = (
    <>
      {icon && !isCramped && <Icon icon={icon} tone={tone} />}
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text tone={tone} className="shrink font-medium">
            {title}
          </Text>
          {value !== undefined && (
            <Text tone="muted" className="shrink">
              {value}
            </Text>
          )}
        </View>
        {detail !== undefined && <Text variant="detail">{detail}</Text>}
      </View>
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
