import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/useFormat';
import type { UserBadge } from '@/services/habits/badges.service';

const HUNDREDTHS_BELOW_M = 1000;
/** Anything less would read as nothing left to do. */
const LEAST_SHOWN_M = 10;

/** A badge's rule and what is left of it, in the mover's units. */
export function useBadgeWords(badge: UserBadge): { rule: string; toGo: string } {
  const { t } = useTranslation('habits');
  const format = useFormat();

  function amountOf(count: number): string {
    switch (badge.rule) {
      case 'sessionCount':
        return t('badges.amount.sessions', { count });
      case 'streakDays':
        return t('badges.amount.days', { count });
      case 'stepsInADay':
        return t('badges.amount.steps', { count, steps: format.count(count) });
      case 'biggestClimbM':
        return format.climb(Math.ceil(count)).text;
      default:
        return count < HUNDREDTHS_BELOW_M
          ? format.distance(Math.max(count, LEAST_SHOWN_M)).text
          : format.roundDistance(count).text;
    }
  }

  return {
    rule:
      badge.code === 'firstSession'
        ? t('badges.firstSession')
        : t(`badges.rule.${badge.rule}`, { amount: amountOf(badge.target) }),
    toGo: t('badges.toGo', { amount: amountOf(badge.target - badge.progress) }),
  };
}
