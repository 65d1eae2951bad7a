import { useStore } from 'zustand';
import type { Recording } from '@/services/recorder/recording';
import { useAccount } from './account.store';

/** Changes about once a second while recording. */
export function useRecording(): Recording | null {
  return useStore(useAccount().recorder.store, ({ recording }) => recording);
}

export function useRecordingState(): Recording['state'] | null {
  return useStore(useAccount().recorder.store, ({ recording }) => recording?.state ?? null);
}
