import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './action';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionTitleProps {
  title: string;
  action?: Action;
}

export function SectionTitle({ title, action }: SectionTitleProps): ReactNode {
  return (
    <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2 px-1">
      <Text variant="section" role="heading" className="shrink">
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}
