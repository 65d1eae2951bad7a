import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';

interface PromptProps {
  headline: string;
  message: string;
}

export function Prompt({ headline, message }: PromptProps): ReactNode {
  return (
    <View className="gap-2 px-1 py-2">
      <Text variant="title" role="heading">
        {headline}
      </Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}
