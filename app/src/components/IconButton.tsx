import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Action } from './action';
import { Icon } from './Icon';
import type { Tone } from './tone';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconButton({ icon, label, tone, onPress }: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="size-11 items-center justify-center rounded-full bg-default active:opacity-60"
    >
      <Icon icon={icon} tone={tone} />
    </Pressable>
  );
}
