import { clsx } from 'clsx';
import { Surface } from 'heroui-native/surface';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface CardProps {
  title?: string;
  onPress?(): void;
  /** What a screen reader says for a tappable card, in place of its content. */
  accessibilityLabel?: string;
  className?: string;
  children?: ReactNode;
}

export function Card({
  title,
  onPress,
  accessibilityLabel,
  className,
  children,
}: CardProps): ReactNode {
  const surface = (
    <Surface className={clsx('gap-3', className)}>
      {title !== undefined && (
        <View className="flex-row items-center gap-2">
          <Text variant="cardTitle" role="heading" className="flex-1">
            {title}
          </Text>
          {onPress && <Icon icon={ChevronRight} tone="muted" />}
        </View>
      )}
      {children}
    </Surface>
  );
  if (!onPress) return surface;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="active:opacity-70"
    >
      {surface}
    </Pressable>
  );
}
