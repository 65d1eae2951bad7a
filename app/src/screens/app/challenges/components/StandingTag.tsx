import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/Tag';
import type { TintTone } from '@/components/tone';
import { timeLeft, type Standing } from '../standing';

const RESULT_LOOKS = {
  done: { icon: Check, tone: 'success' },
  missedWeek: { icon: X, tone: 'warning' },
  outOfTime: { icon: X, tone: 'muted' },
  cancelled: { icon: Ban, tone: 'muted' },
  beforeJoining: { icon: Flag, tone: 'muted' },
} satisfies Record<string, { icon: LucideIcon; tone: TintTone }>;

/** No new session will change it. */
export function isResult(kind: Standing['kind']): kind is keyof typeof RESULT_LOOKS {
  return kind in RESULT_LOOKS;
}

export function toneOf({ kind }: Standing): TintTone {
  return isResult(kind) ? RESULT_LOOKS[kind].tone : 'accent';
}

interface StandingTagProps {
  standing: Standing;
  deadline: string;
  now: number;
}

/** My result, or the time left to get one. */
export function StandingTag({ standing: { kind }, deadline, now }: StandingTagProps): ReactNode {
  const { t } = useTranslation('challenges');
  if (isResult(kind)) return <Tag label={t(`status.${kind}`)} {...RESULT_LOOKS[kind]} />;

  const { unit, count } = timeLeft(deadline, now);
  const tone = unit === 'days' ? 'accent' : 'warning';
  return <Tag label={t(`left.${unit}`, { count })} icon={Clock} tone={tone} />;
}
