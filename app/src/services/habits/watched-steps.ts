import type { AccountDatabase } from '@/database/account-database';
import { documentNamed } from '@/database/documents.table';

interface DayCount {
  date: string;
  steps: number;
}

/**
 * The steps that the app itself saw taken. They are tallied apart from the day's count, which may
 * have come from a source that already includes them.
 */
interface WatchedSteps {
  /** Holds them in memory, since Android reports every single step. */
  add(date: string, newSteps: number): void;
  /** Stores what is held, and returns the new tally of each day that rose. */
  save(): DayCount[];
}

export function createWatchedSteps(database: AccountDatabase): WatchedSteps {
  const latestTally = documentNamed<DayCount>(database, 'watched-steps');
  const unsaved = new Map<string, number>();

  function saveDay(date: string, newSteps: number): DayCount {
    const latest = latestTally.read();
    const tally = { date, steps: newSteps + (latest?.date === date ? latest.steps : 0) };
    latestTally.write(tally);
    unsaved.delete(date);
    return tally;
  }

  return {
    add: (date, newSteps) => unsaved.set(date, (unsaved.get(date) ?? 0) + newSteps),
    save: () => [...unsaved].map(([date, newSteps]) => saveDay(date, newSteps)),
  };
}
