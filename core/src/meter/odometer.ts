import { metresBetween, secondsBetween, speedBetween } from '../track/geo';
import type { CountedPoint } from './measurement';
import type { Leg, Motion } from './stop-window';

/** How far a fix must lie from the last counted point. Anything nearer is jitter. */
const SPACING_M: Record<Motion, number> = { moving: 3, arrived: 0, stopped: 10 };

/** Adds up distance and moving time along one stretch. */
export class Odometer {
  constructor(
    private lastPoint: CountedPoint,
    private movingSeconds = lastPoint.movingSeconds,
  ) {}

  /** Answers with the points that counted. */
  advance(legs: readonly Leg[]): CountedPoint[] {
    const points: CountedPoint[] = [];
    for (const leg of legs) {
      if (leg.motion === 'moving') this.movingSeconds += leg.seconds;
      const stepM = metresBetween(this.lastPoint, leg.fix);
      if (stepM < SPACING_M[leg.motion]) continue;

      const departure = this.departureBefore(leg, stepM);
      if (departure) points.push(departure);
      points.push(this.count(leg, stepM));
    }
    return points;
  }

  /** The points that would close the stretch if it ended with these legs. Changes nothing. */
  closingPoints(legs: readonly Leg[]): CountedPoint[] {
    const trial = new Odometer(this.lastPoint, this.movingSeconds);
    const points = trial.advance(legs);
    const lastLeg = legs.at(-1);
    if (lastLeg && lastLeg.fix.t > trial.lastPoint.t) points.push(trial.close(lastLeg));
    return points;
  }

  /** The last point again as a stop ends, or the step out of it would seem to take the whole wait. */
  private departureBefore({ from, fix, motion }: Leg, stepM: number): CountedPoint | null {
    const movingSeconds = this.movingSeconds - this.lastPoint.movingSeconds;
    const waitedSeconds = Math.round(secondsBetween(this.lastPoint, fix) - movingSeconds);
    if (motion !== 'moving' || waitedSeconds === 0) return null;

    // The step began within the stop, so its moving time alone would make it too quick.
    const stepSeconds = Math.max(movingSeconds, stepM / speedBetween(from, fix));
    const t = fix.t - Math.round(stepSeconds * 1000);
    return t > this.lastPoint.t ? { ...this.lastPoint, t } : null;
  }

  private close(leg: Leg): CountedPoint {
    return leg.motion === 'moving'
      ? this.count(leg, metresBetween(this.lastPoint, leg.fix))
      : { ...this.lastPoint, t: leg.fix.t, movingSeconds: this.movingSeconds };
  }

  private count({ fix, motion }: Leg, stepM: number): CountedPoint {
    const { stretch, distanceM, movingM } = this.lastPoint;
    this.lastPoint = {
      t: fix.t,
      lat: fix.lat,
      lng: fix.lng,
      altM: fix.altM,
      stretch,
      distanceM: distanceM + stepM,
      movingM: motion === 'moving' ? movingM + stepM : movingM,
      movingSeconds: this.movingSeconds,
    };
    return this.lastPoint;
  }
}
