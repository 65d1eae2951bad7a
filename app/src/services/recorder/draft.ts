import { roundFix, usableInTimeOrder } from '@wayfellow/core';
import type { ActivityType, Fix, Segment } from '@wayfellow/core';
import type { AccountDatabase } from '@/database/account-database';
import { documentNamed } from '@/database/documents.table';
import { deleteFixes, insertFixes, selectFixes } from '@/database/track-points.table';
import { logFault } from '@/lib/log-fault';
import { allowForSetBack, dropNeedlessLag, inRecordingTime } from './clock-lag';
import type { Aim } from './recording';
import { stretchAt } from './timeline';
import type { Timeline } from './timeline';

const RECORDING = 'recording';

// About one fix a second, with room for a receiver whose seconds aren't exact.
const SHORTEST_GAP_MS = 900;
// Keeps each try at a full disk short, however many fixes are waiting.
const FIXES_PER_WRITE = 100;

/** What is fixed at the moment of Start. */
export interface DraftSetup {
  id: string;
  type: ActivityType;
  aim: Aim;
  weightKg: number | null;
  localDate: string;
  /** Android's notification, kept so that a relaunch can revive the location task. */
  notice: { title: string; body: string };
}

interface StoredDraft {
  setup: DraftSetup;
  timeline: Timeline;
}

/**
 * An unsaved recording. Each change goes straight to SQLite. What a full disk refuses stays in
 * memory and goes with the next write.
 */
export class Draft {
  isStorageFull = false;
  private unwrittenFixes: Fix[] = [];
  private writtenTimeline: Timeline;
  private lastPhoneNow: number | null = null;

  static begin(database: AccountDatabase, setup: DraftSetup, timeline: Timeline): Draft {
    documentNamed<StoredDraft>(database, RECORDING).write({ setup, timeline });
    return new Draft(database, setup, timeline, []);
  }

  static recover(database: AccountDatabase): Draft | null {
    const stored = documentNamed<StoredDraft>(database, RECORDING).read();
    if (!stored) return null;
    const { setup, timeline } = stored;
    return new Draft(database, setup, timeline, selectFixes(database, setup.id));
  }

  private constructor(
    private readonly database: AccountDatabase,
    readonly setup: DraftSetup,
    public timeline: Timeline,
    /** In time order, and rounded as they will be uploaded. */
    readonly fixes: Fix[],
  ) {
    this.writtenTimeline = timeline;
  }

  get lastFixAt(): number {
    return this.fixes.at(-1)?.t ?? this.timeline.startedAt;
  }

  /** GPS time can run ahead of the phone's, and no kept fix may fall after a pause or the end. */
  timeAt(phoneNow: number): number {
    return Math.max(phoneNow + this.timeline.clockLagMs, this.lastFixAt);
  }

  checkClock(phoneNow: number, newFixes: Fix[] = []): void {
    const mayHaveBeenSetBack = this.lastPhoneNow === null || phoneNow < this.lastPhoneNow;
    this.lastPhoneNow = phoneNow;
    this.timeline = dropNeedlessLag(this.timeline, this.lastFixAt, phoneNow);
    if (mayHaveBeenSetBack) {
      this.timeline = allowForSetBack(this.timeline, this.lastFixAt, phoneNow, newFixes);
    }
  }

  addFixes(batch: Fix[], phoneNow: number): void {
    const usable = usableInTimeOrder(batch);
    this.checkClock(phoneNow, usable);
    for (const stamped of usable) {
      const fix = roundFix(inRecordingTime(stamped, this.timeline, phoneNow));
      if (stretchAt(this.timeline, fix.t) >= 0) this.insert(fix);
    }
    this.write();
  }

  setTimeline(timeline: Timeline): void {
    this.timeline = timeline;
    this.write();
  }

  segments(): Segment[] {
    const segments = this.timeline.stretches.map((): Segment => []);
    for (const fix of this.fixes) segments[stretchAt(this.timeline, fix.t)]?.push(fix);
    return segments.filter((segment) => segment.length > 0);
  }

  /** The fixes later than an instant, each with the number of pauses before it. */
  fixesAfter(instant: number): { fix: Fix; segment: number }[] {
    const later = this.fixes.slice(this.fixes.findLastIndex(({ t }) => t <= instant) + 1);
    return later.map((fix) => ({ fix, segment: stretchAt(this.timeline, fix.t) }));
  }

  /** Removes it from SQLite, in one transaction with whatever takes its place. */
  erase(storeReplacement?: () => void): void {
    this.database.write(RECORDING, () => {
      // First, so that a nearly full disk can reuse their room.
      deleteFixes(this.database, this.setup.id);
      documentNamed(this.database, RECORDING).remove();
      storeReplacement?.();
    });
  }

  private insert(fix: Fix): void {
    const index = this.fixes.findLastIndex(({ t }) => t <= fix.t) + 1;
    const neighbours = [this.fixes[index - 1], this.fixes[index]];
    if (neighbours.some((other) => other && Math.abs(other.t - fix.t) < SHORTEST_GAP_MS)) return;
    this.fixes.splice(index, 0, fix);
    this.unwrittenFixes.push(fix);
  }

  private write(): void {
    try {
      this.writeTimeline();
      this.writeFixes();
      this.isStorageFull = false;
    } catch (error) {
      if (!this.isStorageFull) logFault(error);
      this.isStorageFull = true;
    }
  }

  private writeTimeline(): void {
    const { database, setup, timeline } = this;
    if (timeline === this.writtenTimeline) return;
    documentNamed<StoredDraft>(database, RECORDING).write({ setup, timeline });
    this.writtenTimeline = timeline;
  }

  private writeFixes(): void {
    const { database, setup, unwrittenFixes } = this;
    while (unwrittenFixes.length > 0) {
      const oldest = unwrittenFixes.slice(0, FIXES_PER_WRITE);
      database.write(RECORDING, () => insertFixes(database, setup.id, oldest));
      unwrittenFixes.splice(0, oldest.length);
    }
  }
}
