import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** The control, which carries the same label for screen readers. */
  children: ReactNode;
}

/** A label above any control, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <View className="gap-2">
      <Text className="px-1 font-medium text-sm">{label}</Text>
      {children}
      {error !== undefined && (
        <Text variant="detail" tone="danger" role="alert" aria-live="polite" className="px-1">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="detail" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
