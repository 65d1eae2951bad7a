import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCramped } from '@/lib/useIsCramped';
import type { Action } from './action';
import { Button } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import type { TintTone } from './tone';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: TintTone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  const isCramped = useIsCramped();
  return (
    <View
      className={clsx('grow items-center justify-center gap-4', isCramped ? 'py-3' : 'px-4 py-8')}
    >
      {!isCramped && <IconDisc icon={icon} size={72} tone={tone} />}
      <View className="max-w-80 gap-1">
        <Text variant="cardTitle" className="text-center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} className="min-w-44 px-6" />}
    </View>
  );
}
