import { clsx } from 'clsx';
import { Button as HeroButton } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsCramped } from '@/lib/useIsCramped';
import type { Action } from './action';
import { Icon } from './Icon';
import { CONTROL_TEXT_SCALE, Text } from './Text';
import { useToneColor } from './tone';

const VARIANTS = {
  primary: { fill: 'primary', tone: 'onFill' },
  secondary: { fill: 'tertiary', tone: 'default' },
  ghost: { fill: 'ghost', tone: 'accent' },
  danger: { fill: 'danger', tone: 'onFill' },
  dangerSoft: { fill: 'danger-soft', tone: 'danger' },
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: 'md' | 'lg';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'md',
  icon,
  isBusy = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactNode {
  const { fill, tone } = VARIANTS[variant];
  const spinnerColor = useToneColor(tone);
  const isCramped = useIsCramped();
  return (
    <HeroButton
      variant={fill}
      size={size}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      onPress={() => onPress()}
      className={clsx('h-auto py-2', size === 'lg' ? 'min-h-14' : 'min-h-12', className)}
    >
      {isBusy && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {!isBusy && !isCramped && icon && <Icon icon={icon} tone={tone} />}
      <Text
        variant="strong"
        tone={tone}
        maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </HeroButton>
  );
}
