import { estimateCalories, isLongEnough, Meter } from '@wayfellow/core';
import type { Fix, LiveLine, Measurement } from '@wayfellow/core';
import type { Draft } from './draft';
import type { GpsSignal, RecordingProgress } from './recording';
import { endOf, stateOf, stretchAt, unpausedSecondsAt } from './timeline';

/** Measures a draft when asked, feeding the meter only the fixes that it hasn't had. */
export class DraftMeter {
  private meter: Meter;
  private fedCount = 0;
  private lastFed: { fix: Fix; stretch: number } | undefined;

  constructor(private readonly draft: Draft) {
    this.meter = new Meter(draft.setup.type);
  }

  progress(now: number, signal: GpsSignal): RecordingProgress {
    const { setup, timeline, fixes, lastFixAt, isStorageFull } = this.draft;
    const { id, type, aim, weightKg } = setup;
    const { currentSpeedMps, ...totals } = this.caughtUp().figures();
    const state = stateOf(timeline);
    const endedAt = endOf(timeline, lastFixAt);
    const unpausedSeconds = unpausedSecondsAt(timeline, endedAt ?? now);
    return {
      id,
      type,
      ...aim,
      weightKg,
      state,
      startedAt: timeline.startedAt,
      endedAt,
      unpausedSeconds,
      ...totals,
      calories: estimateCalories(type, totals.movingSeconds, weightKg),
      speedMps: state === 'recording' && signal !== 'searching' ? currentSpeedMps : null,
      lastFix: fixes.at(-1) ?? null,
      signal,
      canSave: isLongEnough({ unpausedSeconds, distanceM: totals.distanceM }),
      reachedTimeLimit: timeline.endedBy === 'timeLimit',
      isStorageFull,
    };
  }

  liveLine(): LiveLine {
    return this.caughtUp().liveLine();
  }

  measurement(): Measurement {
    return this.caughtUp().measurement();
  }

  private caughtUp(): Meter {
    const { fixes, setup, timeline } = this.draft;
    // The meter takes fixes only in order, so a late batch means measuring from the start.
    if (fixes[this.fedCount - 1] !== this.lastFed?.fix) {
      this.meter = new Meter(setup.type);
      this.fedCount = 0;
    }
    for (const fix of fixes.slice(this.fedCount)) {
      const stretch = stretchAt(timeline, fix.t);
      if (stretch !== this.lastFed?.stretch) this.meter.startSegment();
      this.meter.add(fix);
      this.lastFed = { fix, stretch };
    }
    this.fedCount = fixes.length;
    return this.meter;
  }
}
