import type { Fix } from '../track/fix';
import { metresBetween, secondsBetween, speedBetween } from '../track/geo';

const LONGEST_BRIDGED_GAP_SECONDS = 5 * 60;
/** After this long without a fix, the receiver's first answer is often wide of the mark. */
const LOST_SIGNAL_SECONDS = 10;
const FIXES_TO_START = 2;
const FIXES_TO_OVERRULE = 5;
/** About 1 g, which is more than shoes or tyres can hold. */
const MAX_ACCELERATION_MPS2 = 10;

type Verdict =
  | { kind: 'doubted' }
  | { kind: 'continues' }
  | { kind: 'replacesLast' }
  | { kind: 'startsStretch'; first: Fix; rest: Fix[] };

/** Decides which fixes to believe. It takes them in time order. */
export class Gate {
  private anchor: Fix | undefined;
  private beforeAnchor: Fix | undefined;
  /** The latest run of fixes that agree with each other but not with the anchor. */
  private doubted: Fix[] = [];

  constructor(private readonly maxSpeedMps: number) {}

  judge(fix: Fix): Verdict {
    const speedFromAnchor = this.plausibleSpeed(this.anchor, fix);
    const speedFromDoubted = this.plausibleSpeed(this.doubted.at(-1), fix);

    if (this.doubted.length === 0 && this.showsAnchorWasStray(fix)) {
      this.trust(this.beforeAnchor, fix);
      return { kind: 'replacesLast' };
    }
    // Any jump looks plausible once the anchor is old enough, so the gentler explanation wins.
    if (speedFromAnchor < speedFromDoubted) {
      this.trust(this.anchor, fix);
      return { kind: 'continues' };
    }
    if (speedFromDoubted === Infinity) this.doubted = [];
    return this.doubt(fix);
  }

  private doubt(fix: Fix): Verdict {
    this.doubted.push(fix);
    const hasAnchor = this.anchor !== undefined && isBridgeable(this.anchor, fix);
    const fixesNeeded = hasAnchor ? FIXES_TO_OVERRULE : FIXES_TO_START;
    const [first, ...rest] = this.doubted;
    if (!first || this.doubted.length < fixesNeeded) return { kind: 'doubted' };

    this.trust(this.doubted.at(-2), fix);
    return { kind: 'startsStretch', first, rest };
  }

  private trust(previous: Fix | undefined, fix: Fix): void {
    this.beforeAnchor = previous;
    this.anchor = fix;
    this.doubted = [];
  }

  /** A stray fix can pass the speed rule. Only the fix after it gives it away. */
  private showsAnchorWasStray(fix: Fix): boolean {
    const { beforeAnchor, anchor } = this;
    if (!beforeAnchor || !anchor) return false;

    const isSuspect =
      secondsBetween(beforeAnchor, anchor) >= LOST_SIGNAL_SECONDS
        ? speedBetween(anchor, fix) > this.maxSpeedMps
        : isImpossibleDetour(beforeAnchor, anchor, fix);
    return isSuspect && this.plausibleSpeed(beforeAnchor, fix) < speedBetween(beforeAnchor, anchor);
  }

  /** Infinity where the one fix can't have followed the other. */
  private plausibleSpeed(from: Fix | undefined, to: Fix): number {
    if (!from || !isBridgeable(from, to)) return Infinity;
    const speedMps = speedBetween(from, to);
    return speedMps <= this.maxSpeedMps ? speedMps : Infinity;
  }
}

function isBridgeable(from: Fix, to: Fix): boolean {
  return secondsBetween(from, to) <= LONGEST_BRIDGED_GAP_SECONDS;
}

function isImpossibleDetour(from: Fix, via: Fix, to: Fix): boolean {
  const longestM = MAX_ACCELERATION_MPS2 * secondsBetween(from, via) * secondsBetween(via, to);
  const outM = metresBetween(from, via);
  // No detour is longer than there and back.
  if (2 * outM <= longestM) return false;
  return outM + metresBetween(via, to) - metresBetween(from, to) > longestM;
}
