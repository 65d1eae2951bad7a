import { createContext, use } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SignInState } from '@/services/auth/auth.service';
import type { Wayfellow } from '@/services/wayfellow';

const WayfellowContext = createContext<Wayfellow | null>(null);

export function WayfellowProvider({
  wayfellow,
  children,
}: PropsWithChildren<{ wayfellow: Wayfellow }>): ReactElement {
  return <WayfellowContext value={wayfellow}>{children}</WayfellowContext>;
}

export function useWayfellow(): Wayfellow {
  const wayfellow = use(WayfellowContext);
  if (!wayfellow) throw new Error('useWayfellow needs a WayfellowProvider above it.');
  return wayfellow;
}

export function useSignIn(): SignInState {
  return useStore(useWayfellow().auth.store);
}
