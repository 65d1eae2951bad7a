import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';

/** A calendar's leaf for the viewer's own date at an instant. The words beside it say the same. */
export function DateLeaf({ instant }: { instant: string }): ReactNode {
  const date = new Date(instant);
  return (
    <View aria-hidden className="size-14 items-center justify-center rounded-2xl bg-accent-soft">
      <Text variant="label" tone="accent" allowFontScaling={false}>
        {date.toLocaleDateString(undefined, { month: 'short' })}
      </Text>
      <Text variant="section" allowFontScaling={false} className="leading-6">
        {date.getDate()}
      </Text>
    </View>
  );
}
