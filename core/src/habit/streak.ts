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

/** Today isn't over, so a streak that reached yesterday is still current. */
export function streakOf(activity: DatedActivity, today: string): Streak {
  const yesterday = addLocalDays(today, -1);
  const streak: Streak = { current: 0, longest: 0, lastActiveDate: null };
  let daysInARow = 0;

  for (const date of activeDatesOf(activity)) {
    daysInARow = isDayAfter(date, streak.lastActiveDate) ? daysInARow + 1 : 1;
    streak.longest = Math.max(streak.longest, daysInARow);
    // After a flight west the last date can be tomorrow, which mustn't hide the run before it.
    if (date >= yesterday) streak.current = Math.max(streak.current, daysInARow);
    streak.lastActiveDate = date;
  }
  return streak;
}

function activeDatesOf({ sessionDates, stepDays }: DatedActivity): string[] {
  const goalDates = stepDays.filter(meetsStepGoal).map(({ date }) => date);
  return [...new Set([...sessionDates, ...goalDates])].sort();
}

/** A bare date parses as midnight in UTC, where no clock change shortens a day. */
function isDayAfter(date: string, earlier: string | null): boolean {
  return earlier !== null && Date.parse(date) - Date.parse(earlier) === millisecondsInDay;
}
