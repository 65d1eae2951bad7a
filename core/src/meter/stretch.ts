import type { Fix } from '../track/fix';
import { Climb } from './climb';
import type { CountedPoint } from './measurement';
import { Odometer } from './odometer';
import { StopWindow } from './stop-window';

/** Measures one unbroken line of trusted fixes, carrying on from the totals before it. */
export class Stretch {
  readonly firstPoint: CountedPoint;
  private readonly window: StopWindow;
  private readonly odometer: Odometer;
  private readonly climb: Climb;

  constructor(first: Fix, previous: CountedPoint | undefined, altitudeWindowMs: number) {
    this.firstPoint = {
      t: first.t,
      lat: first.lat,
      lng: first.lng,
      altM: first.altM,
      stretch: previous ? previous.stretch + 1 : 0,
      distanceM: previous?.distanceM ?? 0,
      movingM: previous?.movingM ?? 0,
      movingSeconds: previous?.movingSeconds ?? 0,
    };
    this.window = new StopWindow(first);
    this.odometer = new Odometer(this.firstPoint);
    this.climb = new Climb(altitudeWindowMs);
    this.climb.add(first);
  }

  /** Answers with the points that are now final. */
  add(fix: Fix): CountedPoint[] {
    this.climb.add(fix);
    return this.odometer.advance(this.window.add(fix));
  }

  dropLastFix(): void {
    this.window.dropLast();
  }

  /** The points that would follow the final ones if the stretch ended now. */
  closingPoints(): CountedPoint[] {
    return this.odometer.closingPoints(this.window.unsettled());
  }

  elevGainM(): number {
    return this.climb.gainM();
  }

  speedMps(): number {
    return this.window.speedMps();
  }
}
