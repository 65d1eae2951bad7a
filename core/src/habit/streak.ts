import { millisecondsInDay } from 'date-fns/constants';
import { addLocalDays } from '../dates';
import { meetsStepGoal, type StepDay } from './steps';

export interface DatedActivity {
  /** The local date of each saved session, unranked ones too. In any order, repeats allowed. */
  sessionDates: readonly string[];
  stepDays: readonly StepDay[];
}

export interface Streak {
  current: number;
  longest: number;
  lastActiveDate: string | null;
}

const NO_STREAK: Streak = { current: 0, longest: 0, lastActiveDate: null };

/**
 * Today isn't over, so a streak that reached yesterday is still current. To carry on from an
 * `earlier` result, which took the activity before its today, give the activity from then on.
 */
export function streakOf(activity: DatedActivity, today: string, earlier = NO_STREAK): Streak {
  const yesterday = addLocalDays(today, -1);
  const isStillCurrent = earlier.lastActiveDate === yesterday;
  const streak = { ...earlier, current: isStillCurrent ? earlier.current : 0 };
  let daysInARow = earlier.current;

  for (const date of activeDatesOf(activity)) {
    daysInARow = isDayAfter(date, streak.lastActiveDate) ? daysInARow + 1 : 1;
    streak.longest = Math.max(streak.longest, daysInARow);
    // After a flight west the last date can be tomorrow, which mustn't hide the run before it.
    if (date >= yesterday) streak.current = Math.max(streak.current, daysInARow);
    streak.lastActiveDate = date;
  }
  return streak;
}

export function activeDatesOf({ sessionDates, stepDays }: DatedActivity): string[] {
  const goalDates = stepDays.filter(meetsStepGoal).map(({ date }) => date);
  return [...new Set([...sessionDates, ...goalDates])].sort();
}

/** A bare date parses as midnight in UTC, where no clock change shortens a day. */
function isDayAfter(date: string, earlier: string | null): boolean {
  return earlier !== null && Date.parse(date) - Date.parse(earlier) === millisecondsInDay;
}
