import type { Fix } from '../track/fix';
import { metresBetween, secondsBetween } from '../track/geo';

const STOP_SECONDS = 10;
const STOP_SPEED_MPS = 0.5;
const SAME_SPOT_M = 0.5;

/** `arrived` is the one leg of a stop that ends where the mover came to rest. */
export type Motion = 'moving' | 'arrived' | 'stopped';

/** The way from the previous fix to this one. */
export interface Leg {
  from: Fix;
  fix: Fix;
  seconds: number;
  motion: Motion;
}

/** Holds each leg for ten seconds, because until then it may turn out to be part of a stop. */
export class StopWindow {
  private lastSettled: Leg;
  private readonly legs: Leg[] = [];

  constructor(first: Fix) {
    this.lastSettled = { from: first, fix: first, seconds: 0, motion: 'stopped' };
  }

  /** Answers with the legs whose motion is now final. */
  add(fix: Fix): Leg[] {
    const from = this.latest().fix;
    const settled = this.settleBefore(fix);
    this.legs.push({ from, fix, seconds: secondsBetween(from, fix), motion: 'moving' });
    if (this.isStop()) this.markStop();
    return settled;
  }

  dropLast(): void {
    this.legs.pop();
  }

  unsettled(): readonly Leg[] {
    return this.legs;
  }

  /** Two chords follow a corner well enough, and are far steadier than a sum of every leg. */
  speedMps(): number {
    if (this.latest().motion !== 'moving') return 0;
    const { start, middle, end } = this.outline();
    return (metresBetween(start, middle) + metresBetween(middle, end)) / secondsBetween(start, end);
  }

  private settleBefore(fix: Fix): Leg[] {
    // A long leg was judged alone. Left here, a wait would swallow the first strides after it.
    const firstOpen = this.legs.findIndex(
      (leg) => secondsBetween(leg.fix, fix) < STOP_SECONDS && leg.seconds < STOP_SECONDS,
    );
    const settled = this.legs.splice(0, firstOpen === -1 ? this.legs.length : firstOpen);
    this.lastSettled = settled.at(-1) ?? this.lastSettled;
    return settled;
  }

  private isStop(): boolean {
    const { start, middle, end } = this.outline();
    const seconds = secondsBetween(start, end);
    const reachM = seconds * STOP_SPEED_MPS;
    // A U-turn also ends where it began. The middle fix tells it from a stop.
    return (
      seconds >= STOP_SECONDS &&
      metresBetween(start, end) < reachM &&
      metresBetween(start, middle) < reachM &&
      metresBetween(middle, end) < reachM
    );
  }

  private markStop(): void {
    const isNewStop = [this.lastSettled, ...this.legs].every((leg) => leg.motion === 'moving');
    if (isNewStop) {
      const spot = this.latest().fix;
      const arrival = this.legs.find((leg) => metresBetween(leg.fix, spot) < SAME_SPOT_M);
      if (arrival) arrival.motion = 'arrived';
    }
    for (const leg of this.legs) {
      if (leg.motion === 'moving') leg.motion = 'stopped';
    }
  }

  private latest(): Leg {
    return this.legs.at(-1) ?? this.lastSettled;
  }

  private outline(): { start: Fix; middle: Fix; end: Fix } {
    const middle = this.legs[Math.floor((this.legs.length - 1) / 2)] ?? this.lastSettled;
    return { start: this.lastSettled.fix, middle: middle.fix, end: this.latest().fix };
  }
}
