import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Action } from '@/components/action';
import { Text } from '@/components/Text';

interface BubbleProps {
  text: string;
  /** All that a screen reader says of it. */
  spoken: string;
  isMine: boolean;
  /** Tucks it under the bubble above. */
  continuesRun?: boolean;
  longPress: Action;
  onPress?(): void;
  /** An attachment, above the text. */
  children?: ReactNode;
}

export function Bubble({
  text,
  spoken,
  isMine,
  continuesRun = false,
  longPress,
  onPress,
  children,
}: BubbleProps): ReactNode {
  return (
    <Pressable
      role={onPress && 'button'}
      aria-label={spoken}
      accessibilityActions={[{ name: 'longpress', label: longPress.label }]}
      onAccessibilityAction={() => longPress.onPress()}
      onLongPress={() => longPress.onPress()}
      onPress={onPress}
      className={clsx(
        'min-h-11 min-w-11 max-w-[85%] justify-center rounded-[20px] p-1 active:opacity-80',
        isMine ? 'self-end rounded-br-md bg-accent' : 'self-start rounded-bl-md bg-surface',
        continuesRun && (isMine ? 'rounded-tr-md' : 'rounded-tl-md'),
      )}
    >
      {children}
      {text !== '' && (
        <Text tone={isMine ? 'onFill' : 'default'} className="px-2.5 py-1.5">
          {text}
        </Text>
      )}
    </Pressable>
  );
}
