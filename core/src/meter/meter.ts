import { ACTIVITY_RULES } from '../activity';
import type { ActivityType } from '../activity';
import { isUsableFix, roundFix, usableInTimeOrder } from '../track/fix';
import type { Fix, Segment } from '../track/fix';
import { Gate } from './gate';
import { LiveLineBuilder } from './lines';
import type { LiveLine } from './lines';
import type { CountedPoint, Measurement, Totals } from './measurement';
import { Stretch } from './stretch';

/** A fix this soon after another is a repeat. It also bounds how many fixes a window can hold. */
const SHORTEST_INTERVAL_MS = 200;

export interface LiveFigures extends Totals {
  /** Over the last ten seconds of fixes. It is 0 in a stop or a pause. */
  currentSpeedMps: number;
}

/**
 * Measures a track as it is recorded. Adding a fix, `figures` and `liveLine` cost the same however
 * long the track is, and each reading is what the track would measure if it ended there.
 * docs/measuring.md gives the rules.
 */
export class Meter {
  private gate: Gate | undefined;
  private stretch: Stretch | undefined;
  private lastFixAt = -Infinity;
  private earlierClimbM = 0;
  private readonly finalPoints: CountedPoint[] = [];
  private readonly lineBuilder = new LiveLineBuilder();

  constructor(private readonly type: ActivityType) {}

  /** Takes fixes in time order. One that is inaccurate, repeated or late is ignored. */
  add(rawFix: Fix): void {
    const fix = roundFix(rawFix);
    if (!isUsableFix(rawFix) || fix.t - this.lastFixAt < SHORTEST_INTERVAL_MS) return;
    this.lastFixAt = fix.t;

    this.gate ??= new Gate(ACTIVITY_RULES[this.type].maxSpeedMps);
    const verdict = this.gate.judge(fix);
    switch (verdict.kind) {
      case 'continues':
        this.extendStretch(fix);
        break;
      case 'replacesLast':
        this.stretch?.dropLastFix();
        this.extendStretch(fix);
        break;
      case 'startsStretch':
        this.startStretch(verdict.first);
        verdict.rest.forEach((next) => this.extendStretch(next));
        break;
      case 'doubted':
        break;
    }
  }

  /** Marks a pause: nothing between the last fix and the next is counted or drawn. */
  startSegment(): void {
    this.endStretch();
    this.gate = undefined;
  }

  figures(): LiveFigures {
    return { ...this.totals(), currentSpeedMps: this.stretch?.speedMps() ?? 0 };
  }

  liveLine(): LiveLine {
    return this.lineBuilder.build(this.finalPoints, this.closingPoints());
  }

  /** Copies every point, so it is for the finished track and not for each fix. */
  measurement(): Measurement {
    return { ...this.totals(), points: this.finalPoints.concat(this.closingPoints()) };
  }

  private totals(): Totals {
    const lastPoint = this.closingPoints().at(-1) ?? this.finalPoints.at(-1);
    return {
      distanceM: Math.round(lastPoint?.distanceM ?? 0),
      movingSeconds: Math.round(lastPoint?.movingSeconds ?? 0),
      elevGainM: Math.round(this.climbM()),
    };
  }

  private climbM(): number {
    return this.earlierClimbM + (this.stretch?.elevGainM() ?? 0);
  }

  private closingPoints(): CountedPoint[] {
    return this.stretch?.closingPoints() ?? [];
  }

  private startStretch(first: Fix): void {
    this.endStretch();
    const { altitudeWindowMs } = ACTIVITY_RULES[this.type];
    this.stretch = new Stretch(first, this.finalPoints.at(-1), altitudeWindowMs);
    this.finalPoints.push(this.stretch.firstPoint);
  }

  private extendStretch(fix: Fix): void {
    if (this.stretch) this.finalPoints.push(...this.stretch.add(fix));
  }

  private endStretch(): void {
    this.finalPoints.push(...this.closingPoints());
    this.earlierClimbM = this.climbM();
    this.stretch = undefined;
  }
}

export function measureTrack(type: ActivityType, segments: readonly Segment[]): Measurement {
  const meter = new Meter(type);
  for (const segment of segments) {
    meter.startSegment();
    for (const fix of usableInTimeOrder(segment)) meter.add(fix);
  }
  return meter.measurement();
}
