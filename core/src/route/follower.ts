import { ACTIVITY_RULES } from '../activity';
import type { Fix, LatLng, Segment } from '../track/fix';
import { metresBetween, secondsBetween, speedBetween } from '../track/geo';
import { completedRun, extendAttempt, GATE_M, secondsBehind } from './attempt';
import type { Attempt, RouteRun, Step } from './attempt';
import { Course } from './course';
import type { Place } from './course';

const OFF_ROUTE_M = 50;
const OFF_ROUTE_SECONDS = 15;
/** Nearer than the limit, so that skirting it is one alert and not many. */
const BACK_ON_ROUTE_M = 40;

/** A run on a route covers this much of it. The rest is room for a closed path or a poor signal. */
const LEAST_SHARE_COVERED = 0.9;
/** Anything faster is the receiver jumping. */
const FASTEST_MPS = ACTIVITY_RULES.ride.maxSpeedMps;

/** A shorter step says more about jitter than about which way someone is going. */
const SHORTEST_STEP_M = 10;
const MOST_GUESSES = 12;
/** The most doubt that one step can add, so that a real shortcut is soon believed. */
const SKIP_AHEAD_DOUBT_M = 200;
const SKIP_BACK_DOUBT_M = 300;
/** Of two skips, this prefers the shorter: the next lap, and not the last. */
const DOUBT_PER_SKIPPED_M = 0.001;

export interface RouteStanding {
  stage: 'approaching' | 'following' | 'completed';
  isOffRoute: boolean;
  leftM: number;
  /** Whole seconds, negative when ahead. Null with no best run, or before reaching the route. */
  secondsBehind: number | null;
}

/** One account of where on the route the mover is. Its doubt is how badly it fits their steps. */
interface Guess {
  attempt: Attempt;
  asideM: number;
  doubtM: number;
}

/**
 * Follows a mover along a route. Where the route passes a spot more than once, it keeps a guess
 * for each pass and believes the one that fits their movement best. docs/routes.md gives the rules.
 */
export class RouteFollower {
  /** Set once the route has been completed. Later fixes change nothing. */
  run: RouteRun | null = null;

  private readonly course: Course;
  private last: { fix: Fix; segment: number } | undefined;
  private seconds = 0;
  /** Where the step under way began. */
  private anchor: { fix: Fix; seconds: number; guesses: Guess[] } | undefined;
  private wasAway = false;
  private attempt: Attempt | undefined;
  private strayedAtSeconds: number | undefined;
  private isOffRoute = false;

  constructor(
    line: readonly LatLng[],
    private readonly leastShare = LEAST_SHARE_COVERED,
  ) {
    this.course = new Course(line, OFF_ROUTE_M);
  }

  /** Takes fixes in time order. A change of `segment` is a pause. */
  add(fix: Fix, segment: number): void {
    if (this.run) return;
    if (this.last?.segment === segment) this.seconds += secondsBetween(this.last.fix, fix);
    else this.wasAway = true;
    if (this.last && speedBetween(this.last.fix, fix) > FASTEST_MPS) this.wasAway = true;
    this.last = { fix, segment };

    const places = this.course.placesNear(fix);
    if (places.length > 0) this.follow(fix, places);
    else this.stray();
  }

  standing(best: RouteRun | null): RouteStanding {
    const { attempt, isOffRoute, run } = this;
    const { lengthM } = this.course;
    if (run) {
      const behind = best && run.seconds - best.seconds;
      return { stage: 'completed', isOffRoute: false, leftM: 0, secondsBehind: behind };
    }
    if (!attempt) return { stage: 'approaching', isOffRoute, leftM: lengthM, secondsBehind: null };

    const leftM = lengthM - attempt.alongM;
    return {
      stage: 'following',
      // Someone who did only part of the route hasn't strayed by going on past its end.
      isOffRoute: isOffRoute && leftM > GATE_M,
      leftM,
      secondsBehind: best && secondsBehind(attempt, best, lengthM),
    };
  }

  private stray(): void {
    this.wasAway = true;
    this.strayedAtSeconds ??= this.seconds;
    if (this.seconds - this.strayedAtSeconds >= OFF_ROUTE_SECONDS) this.isOffRoute = true;
  }

  private follow(fix: Fix, places: Place[]): void {
    this.strayedAtSeconds = undefined;
    if (places.some(({ asideM }) => asideM <= BACK_ON_ROUTE_M)) this.isOffRoute = false;

    const { anchor, seconds, wasAway } = this;
    const groundM = metresBetween(anchor?.fix ?? fix, fix);
    const step = { groundM, seconds: seconds - (anchor?.seconds ?? 0), wasAway };
    const guesses = places
      .map((place) => likeliestWayTo(place, anchor?.guesses ?? [], step))
      .sort((a, b) => a.doubtM + a.asideM - (b.doubtM + b.asideM))
      .slice(0, MOST_GUESSES);

    if (!anchor || wasAway || groundM >= SHORTEST_STEP_M) this.anchor = { fix, seconds, guesses };
    this.wasAway = false;
    this.attempt = guesses[0]?.attempt;
    if (this.attempt) this.run = completedRun(this.attempt, this.course.lengthM, this.leastShare);
  }
}

/**
 * A session's run on a route, or null if it didn't complete the route. The session that the route
 * was saved from counts however much of it was crossed in a pause.
 */
export function runOnRoute(
  line: readonly LatLng[],
  segments: readonly Segment[],
  { isSource = false } = {},
): RouteRun | null {
  const follower = new RouteFollower(line, isSource ? 0 : LEAST_SHARE_COVERED);
  for (const [index, segment] of segments.entries()) {
    for (const fix of segment) follower.add(fix, index);
  }
  return follower.run;
}

function likeliestWayTo({ alongM, asideM }: Place, earlier: Guess[], step: Step): Guess {
  const [likeliest] = earlier
    .map(({ attempt, doubtM }) => ({
      attempt,
      doubtM: doubtM + doubtOf(alongM - attempt.alongM, step),
    }))
    .sort((a, b) => a.doubtM - b.doubtM);
  return {
    attempt: extendAttempt(likeliest?.attempt ?? null, alongM, step),
    asideM,
    doubtM: likeliest?.doubtM ?? doubtOf(alongM, step),
  };
}

/** Someone who follows a route gains as much of it as they cover ground. */
function doubtOf(gainedM: number, { groundM }: Step): number {
  const misfitM = Math.abs(gainedM - groundM);
  const mostM = gainedM < 0 ? SKIP_BACK_DOUBT_M : SKIP_AHEAD_DOUBT_M;
  return Math.min(misfitM, mostM) + misfitM * DOUBT_PER_SKIPPED_M;
}
