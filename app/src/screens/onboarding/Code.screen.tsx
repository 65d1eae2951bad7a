import type { ReactNode } from 'react';
import type { ScreenProps } from '@/navigation/screens';
import { CodeForm } from './components/CodeForm';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  return <CodeForm contact={route.params.contact} />;
}
