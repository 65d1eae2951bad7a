export const PACE_PLACEHOLDER = '–:––';

/** 99:59. Anything slower is a standstill, and wouldn't fit where a pace is shown. */
const SLOWEST_SHOWN_PACE_SECONDS = 100 * 60 - 1;

/** "5:00" for 300 seconds a kilometre or mile, or the placeholder where there is no pace. */
export function paceText(paceSeconds: number | null): string {
  const seconds = Math.round(paceSeconds ?? 0);
  const isShown = seconds > 0 && seconds <= SLOWEST_SHOWN_PACE_SECONDS;
  return isShown ? minutesAndSeconds(seconds) : PACE_PLACEHOLDER;
}

/** "5:00", or "1:05:00" from an hour on. */
export function durationText(durationSeconds: number): string {
  const seconds = Math.max(0, Math.round(durationSeconds));
  const hours = Math.floor(seconds / 3600);
  const rest = minutesAndSeconds(seconds % 3600);
  return hours > 0 ? `${hours}:${rest.padStart(5, '0')}` : rest;
}

function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
