import type { Fix } from '../track/fix';

const SMALLEST_RISE_M = 3;
/** A mean lags by half its window, so a stretch's two ends use this share of the window. */
const END_WINDOW_SHARE = 1 / 4;

interface Reading {
  t: number;
  altM: number;
}

interface Hills {
  /** The sum of the rises before the present one. */
  earlierRisesM: number;
  valleyM: number;
  peakM: number;
}

/** Sums the valley-to-peak rises in the smoothed altitude of one stretch. */
export class Climb {
  private readonly window: Reading[] = [];
  private windowSumM = 0;
  private startedAt: number | undefined;
  private hills: Hills | undefined;

  constructor(private readonly windowMs: number) {}

  add({ t, altM }: Fix): void {
    if (altM === null) return;
    this.startedAt ??= t;
    if (t - this.startedAt >= this.windowMs * END_WINDOW_SHARE) {
      this.hills = follow(this.hills, this.smoothedM());
    }
    this.window.push({ t, altM });
    this.windowSumM += altM;
    while (this.window[0] && t - this.window[0].t >= this.windowMs) {
      this.windowSumM -= this.window[0].altM;
      this.window.shift();
    }
  }

  gainM(): number {
    const latest = this.window.at(-1);
    if (!latest || !this.hills) return 0;
    const ending = this.window.filter(({ t }) => latest.t - t < this.windowMs * END_WINDOW_SHARE);
    const endingM = ending.reduce((sum, { altM }) => sum + altM, 0) / ending.length;
    return risesM(follow(follow(this.hills, this.smoothedM()), endingM));
  }

  private smoothedM(): number {
    return this.windowSumM / this.window.length;
  }
}

/** A rise lasts until the altitude falls below its valley, or more than 3 m from its peak. */
function follow(hills: Hills | undefined, altM: number): Hills {
  if (!hills) return { earlierRisesM: 0, valleyM: altM, peakM: altM };
  const { earlierRisesM, valleyM, peakM } = hills;
  if (altM < valleyM || peakM - altM > SMALLEST_RISE_M) {
    return { earlierRisesM: risesM(hills), valleyM: altM, peakM: altM };
  }
  return { earlierRisesM, valleyM, peakM: Math.max(peakM, altM) };
}

function risesM({ earlierRisesM, valleyM, peakM }: Hills): number {
  const riseM = peakM - valleyM;
  return riseM > SMALLEST_RISE_M ? earlierRisesM + riseM : earlierRisesM;
}
