import type { Recording } from '@/services/recorder/recording';

/** Where Start leads. An unsaved recording comes before a new one. */
export function recordingScreenFor(
  state: Recording['state'] | null,
): 'Picker' | 'Record' | 'Summary' {
  if (state === null) return 'Picker';
  return state === 'finished' ? 'Summary' : 'Record';
}
