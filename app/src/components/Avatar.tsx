import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { initialsOf } from '@/lib/initials';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface AvatarProps {
  /** Null for someone with no name, such as a deleted user. */
  name: string | null;
  size?: number;
}

export function Avatar({ name, size = 44 }: AvatarProps): ReactNode {
  const initials = initialsOf(name ?? '');
  if (initials === '') return <IconDisc icon={User} size={size} tone="muted" />;

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accent-soft"
      style={{ width: size, height: size }}
    >
      <Text
        variant="strong"
        tone="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {initials}
      </Text>
    </View>
  );
}
