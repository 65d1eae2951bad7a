import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Action } from './action';
import { Icon } from './Icon';
import { LIMITED_TEXT_SCALE, Text } from './Text';

interface ActionTileProps extends Action {
  icon: LucideIcon;
}

/** Tiles share a row equally: put them in a `flex-row gap-3`. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-24 flex-1 items-center justify-center gap-2 rounded-3xl bg-surface p-2 shadow-surface active:opacity-70"
    >
      <View className="size-10 items-center justify-center rounded-xl bg-accent-soft">
        <Icon icon={icon} tone="accent" />
      </View>
      <Text
        variant="label"
        tone="default"
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
