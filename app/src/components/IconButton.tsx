import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Action } from './action';
import { Icon } from './Icon';
import type { Tone } from './tone';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, tone, isDisabled, onPress }: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="size-11 items-center justify-center rounded-full bg-default active:opacity-60 disabled:opacity-40"
    >
      <Icon icon={icon} tone={tone} />
    </Pressable>
  );
}
