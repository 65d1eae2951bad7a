import {
  distanceIn,
  effortAt,
  weeklyQuotas,
  type ChallengeTerms,
  type Units,
} from '@wayfellow/core';
import type { TFunction } from 'i18next';
import { unitless, type Quantity, type QuantityFormats } from '@/lib/format-quantities';
import type { Standing } from './standing';

/** Any less would read "0.00 km to go". */
const LEAST_SHOWN_M = 10;
const NO_TIME: Quantity = { ...unitless('–:––'), spoken: '', isUnknown: true };

const upToHundredths = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });

export interface ChallengeText {
  /** "10.5 km", with no more decimals than it has. */
  target(distanceM: number): string;
  /** "Run 60 km" */
  title(terms: ChallengeTerms): string;
  /** Someone's progress: a distance, a number of sessions, or a time. */
  figure(terms: ChallengeTerms, value: number): Quantity;
  /** What follows the figure: "of 60 km". */
  goal(terms: ChallengeTerms, value: number): string;
  /** What it takes to finish, or how it ended. */
  next(terms: ChallengeTerms, standing: Standing, now: number): string;
}

export function challengeText(
  t: TFunction<'challenges'>,
  format: QuantityFormats,
  units: Units,
): ChallengeText {
  function target(distanceM: number): string {
    const { unit } = format.distance(distanceM);
    return `${upToHundredths.format(distanceIn(units, distanceM))}\u00a0${unit}`;
  }

  function title({ kind, activityType, targetValue }: ChallengeTerms): string {
    const verb = t(`verb.${activityType}`);
    if (kind === 'consistency' && targetValue === 2) return t('title.twiceAWeek', { verb });
    if (kind === 'consistency') return t('title.consistency', { verb, count: targetValue });

    const effort = kind === 'personalBest' && effortAt(targetValue);
    const distance = effort ? t(`effort.${effort}`) : target(targetValue);
    return t(`title.${kind}`, { verb, distance });
  }

  function figure({ kind }: ChallengeTerms, value: number): Quantity {
    if (kind === 'distance') return format.distance(value);
    if (kind === 'consistency') return unitless(format.count(value));
    return value > 0 ? format.clock(value) : NO_TIME;
  }

  function goal(terms: ChallengeTerms, value: number): string {
    switch (terms.kind) {
      case 'distance':
        return t('goal.distance', { distance: target(terms.targetValue) });
      case 'consistency':
        return t('goal.sessions', { count: weeklyQuotas(terms).reduce((a, b) => a + b) });
      case 'personalBest':
        return t(value > 0 ? 'goal.best' : 'goal.noAttempt');
    }
  }

  function next({ activityType }: ChallengeTerms, standing: Standing, now: number): string {
    switch (standing.kind) {
      case 'distance': {
        const distance = format.distance(Math.max(standing.distanceM, LEAST_SHOWN_M)).text;
        const daily = format.distance(Math.max(standing.dailyM, LEAST_SHOWN_M)).text;
        return t(daily === distance ? 'next.distance' : 'next.distanceByDay', { distance, daily });
      }
      case 'sessions': {
        const { sessions, week, weeks, from } = standing;
        if (from > now) return t('next.laterWeek', { week, weeks });
        return t('next.thisWeek', { count: sessions, week, weeks });
      }
      case 'effort': {
        const { distanceM, secondsToBeat } = standing;
        if (secondsToBeat === null) return t('next.firstEffort');
        const tempo = format.tempo(activityType, distanceM / secondsToBeat).text;
        return t('next.beat', { time: format.clock(secondsToBeat).text, tempo });
      }
      case 'missedWeek':
        return t('next.missedWeek', { week: standing.week });
      default:
        return t(`next.${standing.kind}`);
    }
  }

  return { target, title, figure, goal, next };
}
