import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { App } from '@/App';
import type { PreviewProps } from './preview';

export function RunningApp({ preview }: PreviewProps): ReactNode {
  const wayfellow = useStore(preview.store, (state) => state.wayfellow);
  const launchCount = useStore(preview.store, (state) => state.launchCount);
  return wayfellow && <App key={launchCount} wayfellow={wayfellow} />;
}
