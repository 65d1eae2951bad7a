import {
  activeDatesOf,
  addLocalDays,
  localDateOf,
  meetsStepGoal,
  mergeStepDay,
} from '@wayfellow/core';
import type { StepDay, StepReport } from '@wayfellow/core';
import {
  putStepDay,
  selectStepDay,
  selectUnreportedStepDays,
  STEP_DAYS,
} from '@/database/step-days.table';
import type { StoredStepDay } from '@/database/step-days.table';
import { selectActivity } from '@/database/streak.table';
import type { AccountBase } from '../account-base';
import type { Profile } from '../profile.service';
import { RECENT_DAYS, recentDates } from './recent-dates';

const KIND = 'stepDay';

/** Step badges are at multiples of this, so the server hears of each one as it is earned. */
const REPORT_EVERY_STEPS = 1000;

export interface RecentDay extends StepDay {
  countsForStreak: boolean;
}

/** Each day's count and goal. They are read from SQLite and reach the server through the outbox. */
export interface StepDays {
  /** Takes a count for a day. A day that is already stored keeps its goal and any higher count. */
  raise(day: StepDay): void;
  /** Queues every count that the server hasn't been told. `raise` queues only the notable ones. */
  reportAll(): void;
  /** Oldest first. A day without steps is shown with `stepGoal`. */
  recent(today: string, stepGoal: number): RecentDay[];
  syncError(date: string): string | null;
  retrySync(date: string): void;
}

export function createStepDays(base: AccountBase, profile: Profile): StepDays {
  const { changes, database, device, lifetime, outbox } = base;

  function store(day: StoredStepDay): void {
    database.write(STEP_DAYS, () => putStepDay(database, day));
  }

  function report({ date, steps, stepGoal, goalChanges }: StepReport): void {
    const body = { steps, stepGoal, goalChanges };
    database.write(STEP_DAYS, () => {
      putStepDay(database, { date, ...body, reportedSteps: steps });
      const record = { kind: KIND, id: date };
      outbox.replace({ record, method: 'PUT', path: `/steps/${date}`, body });
    });
  }

  function changeTodaysGoal(stepGoal: number): void {
    const today = selectStepDay(database, localDateOf(device.clock.now()));
    if (today && today.stepGoal !== stepGoal) {
      report({ ...today, stepGoal, goalChanges: today.goalChanges + 1 });
    }
  }

  /** In a tie the server's goal stands, since another phone may have reported the day first. */
  function keep(onServer: StepReport): void {
    const stored = selectStepDay(database, onServer.date);
    const reportedSteps = Math.max(onServer.steps, stored?.reportedSteps ?? 0);
    store({ ...mergeStepDay(onServer, stored ?? onServer), reportedSteps });
  }

  outbox.handleReplies(KIND, { onSynced: keep });
  changes.onChange((change) => {
    if (change.kind === 'stepDay') keep(change.stepDay);
  });
  lifetime.onEnd(
    profile.store.subscribe(({ stepGoal }, before) => {
      if (stepGoal !== before.stepGoal) changeTodaysGoal(stepGoal);
    }),
  );

  return {
    raise(counted) {
      const stored = selectStepDay(database, counted.date);
      if (counted.steps <= (stored?.steps ?? 0)) return;
      const merged = mergeStepDay(stored, { ...counted, goalChanges: 0 });
      const day = { ...merged, reportedSteps: stored?.reportedSteps ?? 0 };
      if (isWorthReporting(day)) report(day);
      else store(day);
    },
    reportAll: () => selectUnreportedStepDays(database).forEach(report),
    recent(today, stepGoal) {
      const until = addLocalDays(today, 1);
      const activity = selectActivity(database, { from: addLocalDays(until, -RECENT_DAYS), until });
      const activeDates = activeDatesOf(activity);
      return recentDates(today).map((date) => ({
        ...(activity.stepDays.find((day) => day.date === date) ?? { date, steps: 0, stepGoal }),
        countsForStreak: activeDates.includes(date),
      }));
    },
    syncError: (date) => outbox.statuses(KIND)(date).syncError,
    retrySync: (date) => outbox.retry({ kind: KIND, id: date }),
  };
}

function isWorthReporting(day: StoredStepDay): boolean {
  const hasJustMetGoal = meetsStepGoal(day) && day.reportedSteps < day.stepGoal;
  const lastRoundCount = day.steps - (day.steps % REPORT_EVERY_STEPS);
  return hasJustMetGoal || day.reportedSteps < lastRoundCount;
}
