import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { onboardingScreens } from './onboarding.screens';
import { StackNavigator } from './StackNavigator';

const ALWAYS_TRY = { networkMode: 'always', gcTime: Infinity } as const;

/** With no account, there is no account's query client either, so these screens get their own. */
export function SignedOut(): ReactNode {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: ALWAYS_TRY, mutations: ALWAYS_TRY } }),
  );
  return (
    <QueryClientProvider client={queryClient}>
      <StackNavigator screens={onboardingScreens} openAtFirst={['Intro']} />
    </QueryClientProvider>
  );
}
