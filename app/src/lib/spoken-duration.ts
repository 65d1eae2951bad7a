import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { i18n } from '@/locales/i18n';

/** "5 minutes 30 seconds", since a voice would read "5:30" as a time of day. */
export function spokenDuration(seconds: number): string {
  const parts = [
    { unit: 'hours', count: Math.floor(seconds / secondsInHour) },
    { unit: 'minutes', count: Math.floor((seconds % secondsInHour) / secondsInMinute) },
    { unit: 'seconds', count: seconds % secondsInMinute },
  ] as const;
  const spoken = seconds === 0 ? parts.slice(-1) : parts.filter(({ count }) => count > 0);
  return spoken.map(({ unit, count }) => i18n.t(`cues:${unit}`, { count })).join(' ');
}
