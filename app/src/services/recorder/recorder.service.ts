import { encodeSegments, localDateOf, summariseSession } from '@wayfellow/core';
import type { Fix, LiveLine, Measurement } from '@wayfellow/core';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '@/device/device';
import type { FixHandler } from '@/device/location';
import { createListeners } from '@/lib/listeners';
import { logFault } from '@/lib/log-fault';
import type { AccountBase } from '../account-base';
import { bestEffort } from '../best-effort';
import type { Profile } from '../profile.service';
import type { Sessions } from '../sessions.service';
import { Draft } from './draft';
import type { DraftSetup } from './draft';
import { DraftMeter } from './draft-meter';
import { signalOf } from './gps-signal';
import type { HeardFix } from './gps-signal';
import type { Aim, Recording, RecordingProgress } from './recording';
import { applyTimeLimit, finishAt, pauseAt, resumeAt, startTimeline } from './timeline';
import type { Timeline } from './timeline';

const REDRAW_EVERY_MS = 1000;
const UNDRAWN: LiveLine = { history: [], tail: [] };

type StartOptions = Pick<DraftSetup, 'type' | 'notice'> & Partial<Aim>;

/** A listener that throws is logged, and stops neither the recorder nor the other listeners. */
export interface Recorder {
  /** For screens. In the background it changes only when the recording's state does. */
  store: StoreApi<{ recording: Recording | null }>;
  /** Does nothing while there is a recording, since only Save and Discard may end one. */
  start(options: StartOptions): Promise<void>;
  pause(): void;
  resume(): void;
  finish(): void;
  measure(): Measurement;
  fixesAfter: Draft['fixesAfter'];
  /** Answers with the session's id. If it throws, the recording is as it was. */
  save(title: string | null): string;
  discard(): void;
  onFixes: FixHandler;
  /** Called after each batch of fixes, change of state and redraw, with or without a screen. */
  onProgress(listener: (progress: RecordingProgress) => void): Unsubscribe;
  /** Called once the session is stored. */
  onSave(listener: (aim: Aim) => void): Unsubscribe;
}

interface Live {
  draft: Draft;
  meter: DraftMeter;
}

function measured(draft: Draft | null): Live | null {
  return draft && { draft, meter: new DraftMeter(draft) };
}

export function createRecorder(base: AccountBase, profile: Profile, sessions: Sessions): Recorder {
  const { database, device, lifetime } = base;
  const { clock, lifecycle, location } = device;
  const store = createStore<{ recording: Recording | null }>(() => ({ recording: null }));
  const listeners = createListeners<[RecordingProgress]>();
  const saves = createListeners<[Aim]>();
  let live = measured(Draft.recover(database));
  let lastHeard: HeardFix | undefined;
  let redrawTimer: ReturnType<typeof setInterval> | undefined;

  function requireLive(): Live {
    if (!live) throw new Error('There is no recording.');
    return live;
  }

  function progressOf({ draft, meter }: Live): RecordingProgress {
    return meter.progress(draft.timeAt(clock.now()), signalOf(lastHeard, clock.now()));
  }

  function publish(): void {
    if (!live) return store.setState({ recording: null });
    const progress = progressOf(live);
    if (lifecycle.isForeground() || progress.state !== store.getState().recording?.state) {
      const { history, tail } = lifecycle.isForeground() ? live.meter.liveLine() : UNDRAWN;
      store.setState({ recording: { ...progress, lines: history, tail } });
    }
    listeners.emit(progress);
  }

  /** Timers stall in the background, so every event also checks the 12-hour stop. */
  function advance(step?: (timeline: Timeline, now: number) => Timeline): void {
    if (live) {
      live.draft.checkClock(clock.now());
      const now = live.draft.timeAt(clock.now());
      const timeline = applyTimeLimit(live.draft.timeline, now);
      live.draft.setTimeline(step?.(timeline, now) ?? timeline);
    }
    const isUnderWay = live?.draft.timeline.endedBy === null;
    if (!isUnderWay) location.stop().catch(logFault);
    keepRedrawing(isUnderWay && lifecycle.isForeground());
    publish();
  }

  function keepRedrawing(shouldRedraw: boolean): void {
    if (shouldRedraw) {
      redrawTimer ??= setInterval(() => advance(), REDRAW_EVERY_MS);
    } else {
      clearInterval(redrawTimer);
      redrawTimer = undefined;
    }
  }

  /** The system may have ended the task, and Android lets it start again only from the front. */
  function revive(): void {
    advance();
    if (lifecycle.isForeground() && live?.draft.timeline.endedBy === null) {
      location.start(live.draft.setup.notice).catch(logFault);
    }
  }

  async function start(options: StartOptions): Promise<void> {
    if (live) return;
    const { type, notice, routeId = null, workoutId = null, eventId = null } = options;
    const aim = { routeId, workoutId, eventId };
    const now = clock.now();
    const { weightKg } = profile.store.getState();
    const localDate = localDateOf(now);
    const setup = { id: device.newUuid(), type, aim, weightKg, localDate, notice };
    // The draft comes first, because a task that delivers fixes to no recording is stopped.
    live = measured(Draft.begin(database, setup, startTimeline(now)));
    try {
      await location.start(notice);
    } catch (error) {
      end();
      throw error;
    }
    if (!lifetime.hasEnded()) advance();
  }

  function save(title: string | null): string {
    const { draft, meter } = requireLive();
    const { startedAt, endedAt, canSave, routeId } = progressOf({ draft, meter });
    if (endedAt === null || !canSave) throw new Error('The recording is unfinished or too short.');

    const { id, type, weightKg, localDate } = draft.setup;
    const figures = summariseSession(type, meter.measurement(), weightKg);
    const details = { id, type, title, startedAt, endedAt, localDate, weightKg, routeId };
    const segments = encodeSegments(draft.segments(), startedAt);
    end(() => sessions.add({ ...details, ...figures }, segments));
    saves.emit(draft.setup.aim);
    return id;
  }

  function end(storeSession?: () => void): void {
    live?.draft.erase(storeSession);
    live = null;
    advance();
  }

  function onFixes(fixes: Fix[]): void {
    live?.draft.addFixes(fixes, clock.now());
    const newest = fixes.at(-1);
    if (newest) lastHeard = { at: clock.now(), accuracyM: newest.accuracyM };
    advance();
  }

  revive();
  lifetime.onEnd(lifecycle.onChange(revive));
  lifetime.onEnd(() => keepRedrawing(false));

  return {
    store,
    start,
    pause: () => advance(pauseAt),
    resume: () => advance(resumeAt),
    finish: () => advance(finishAt),
    measure: () => requireLive().meter.measurement(),
    fixesAfter: (instant) => requireLive().draft.fixesAfter(instant),
    save,
    discard: () => end(),
    onFixes,
    onProgress: (listener) => listeners.add((progress) => bestEffort(() => listener(progress))),
    onSave: (listener) => saves.add((aim) => bestEffort(() => listener(aim))),
  };
}
