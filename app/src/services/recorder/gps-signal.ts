import type { GpsSignal } from './recording';

const SILENCE_MS = 10_000;
const WORST_GOOD_ACCURACY_M = 20;

/** The newest fix that arrived, even if it was too rough to keep. */
export interface HeardFix {
  at: number;
  accuracyM: number | null;
}

export function signalOf(lastHeard: HeardFix | undefined, now: number): GpsSignal {
  if (!lastHeard || now - lastHeard.at > SILENCE_MS) return 'searching';
  return (lastHeard.accuracyM ?? 0) > WORST_GOOD_ACCURACY_M ? 'weak' : 'good';
}
