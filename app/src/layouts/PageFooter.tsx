import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function PageFooter(props: ViewProps): ReactNode {
  return <View className="gap-2 bg-background px-4 py-3" {...props} />;
}
