import type { ActivityType } from '@wayfellow/core';
import { useTranslation } from 'react-i18next';

interface Named {
  type: ActivityType;
  startedAt: number;
  title?: string | null;
}

/** A session's title, or for an untitled one a name such as "Morning run". */
export function useSessionName({ type, startedAt, title }: Named): string {
  const { t } = useTranslation('activity');
  return title ?? t(`untitled.${type}.${partOfDay(startedAt)}`);
}

function partOfDay(epochMs: number): 'morning' | 'afternoon' | 'evening' | 'night' {
  const hour = new Date(epochMs).getHours();
  if (hour < 4 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}
