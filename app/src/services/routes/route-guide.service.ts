import { decodeLine, RouteFollower } from '@wayfellow/core';
import type { RouteRun, RouteStanding } from '@wayfellow/core';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { cacheUntilChanged } from '@/database/live-query';
import { ROUTE_RUNS } from '@/database/route-runs.table';
import { ROUTES } from '@/database/routes.table';
import { SESSIONS } from '@/database/sessions.table';
import { i18n } from '@/locales/i18n';
import type { AccountBase } from '../account-base';
import { inBackground } from '../api/in-background';
import { bestEffort } from '../best-effort';
import type { Cues } from '../cues.service';
import type { Recorder } from '../recorder/recorder.service';
import type { RecordingProgress } from '../recorder/recording';
import { cueBetween } from './route-cue';
import type { RouteTimes } from './route-times.service';
import type { Routes } from './routes.service';

/** Follows a recording along its route, with or without a screen. */
export interface RouteGuide {
  /** For screens, so it rests in the background. The standing is null without a route. */
  store: StoreApi<{ standing: RouteStanding | null }>;
}

interface Parts {
  cues: Cues;
  recorder: Recorder;
  routes: Routes;
  routeTimes: RouteTimes;
}

interface Following {
  recordingId: string;
  follower: RouteFollower;
  lastFixAt: number;
  bestRun(): RouteRun | null;
  hasRoute(): boolean;
}

export function createRouteGuide(base: AccountBase, parts: Parts): RouteGuide {
  const { database, device } = base;
  const { cues, recorder, routes, routeTimes } = parts;
  const store = createStore<{ standing: RouteStanding | null }>(() => ({ standing: null }));
  let following: Following | null = null;

  function begin({ id, routeId, type }: RecordingProgress): Following | null {
    if (routeId === null) return null;
    inBackground(routeTimes.update(routeId));
    return {
      recordingId: id,
      follower: new RouteFollower(decodeLine(routes.polyline(routeId) ?? '')),
      lastFixAt: -Infinity,
      bestRun: cacheUntilChanged(database, [ROUTE_RUNS, SESSIONS], () =>
        routeTimes.bestRun(routeId, type),
      ),
      hasRoute: cacheUntilChanged(database, [ROUTES], () => routes.find(routeId) !== null),
    };
  }

  function catchUp(current: Following): RouteStanding {
    for (const { fix, segment } of recorder.fixesAfter(current.lastFixAt)) {
      current.follower.add(fix, segment);
      current.lastFixAt = fix.t;
    }
    return current.follower.standing(current.bestRun());
  }

  function show(standing: RouteStanding | null): void {
    if (device.lifecycle.isForeground()) store.setState({ standing });
  }

  /** Only where a batch of fixes ends is announced, so a late one replays nothing. */
  function onProgress(progress: RecordingProgress): void {
    if (following?.recordingId !== progress.id) following = begin(progress);
    if (!following?.hasRoute()) return show(null);

    const before = following.follower.standing(null);
    const standing = catchUp(following);
    const cue = cueBetween(before, standing);
    if (cue && progress.state === 'recording') cues.give(i18n.t(`routes:cues.${cue}`));
    show(standing);
  }

  /** What happened before a relaunch was announced then. */
  function resumeSilently(): void {
    const { recording } = recorder.store.getState();
    following = recording && begin(recording);
    if (following?.hasRoute()) show(catchUp(following));
  }

  bestEffort(resumeSilently);
  recorder.onProgress(onProgress);

  return { store };
}
