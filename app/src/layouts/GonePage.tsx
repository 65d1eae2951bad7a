import { StackActions, useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ScrollPage } from './ScrollPage';

interface GonePageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  backLabel: string;
  backTo: 'Groups' | 'Compete';
}

/** For something deleted or no longer mine to see, where trying again would not help. */
export function GonePage({ backLabel, backTo, ...state }: GonePageProps): ReactNode {
  const navigation = useNavigation();
  const goBack = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: backTo }));

  return (
    <ScrollPage>
      <EmptyState {...state} tone="muted" action={{ label: backLabel, onPress: goBack }} />
    </ScrollPage>
  );
}
