import { localDateOf } from '@wayfellow/core';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '@/device/device';
import { PARTIAL_ACCESS } from '@/device/step-counter';
import type { StepAccess } from '@/device/step-counter';
import { logFault } from '@/lib/log-fault';
import type { AccountBase } from '../account-base';
import type { Profile } from '../profile.service';
import { batched } from './batched';
import { createOwnTotals } from './own-totals';
import { recentDates } from './recent-dates';
import type { StepDays } from './step-days.service';
import { watchNewSteps } from './step-watch';
import { createWatchedSteps } from './watched-steps';

const SAVE_EVERY_MS = 2000;
const CAN_WATCH: StepAccess[] = ['allDay', ...PARTIAL_ACCESS];

export type PedometerStatus = StepAccess | 'checking' | 'failed';

/** Brings the phone's steps into the step days: the larger of its own total and what we watched. */
export interface Pedometer {
  store: StoreApi<{ status: PedometerStatus }>;
  /** Call it as the screens mount: Android silently ends a watch when it destroys them. */
  start(): void;
  stop(): void;
  /** Checks access, and reads the recent days. A failure shows in the status. */
  refresh(): Promise<void>;
  /** Asks for access, or opens the settings where the system won't ask again. */
  enable(): Promise<void>;
}

export function createPedometer(base: AccountBase, profile: Profile, days: StepDays): Pedometer {
  const { database, device, lifetime } = base;
  const { clock, lifecycle, stepCounter } = device;
  const store = createStore<{ status: PedometerStatus }>(() => ({ status: 'checking' }));
  const ownTotalOn = createOwnTotals(base);
  const watched = createWatchedSteps(database);
  const saveSoon = batched(lifetime, SAVE_EVERY_MS, saveWatched);
  const rereadSoon = batched(lifetime, stepCounter.totalLagMs, rereadTotals);
  let isStarted = false;
  let stopWatching: Unsubscribe | undefined;

  function raise(date: string, steps: number): void {
    days.raise({ date, steps, stepGoal: profile.store.getState().stepGoal });
  }

  function saveWatched(): void {
    for (const { date, steps } of watched.save()) raise(date, steps);
  }

  async function readTotals(dates: string[]): Promise<void> {
    for (const date of dates) {
      const steps = await ownTotalOn(date);
      if (isStarted) raise(date, steps);
    }
  }

  /** Yesterday too, for a walk over midnight. Health Connect answers only an app in front. */
  async function rereadTotals(): Promise<void> {
    if (store.getState().status !== 'allDay' || !lifecycle.isForeground()) return;
    await readTotals(recentDates(localDateOf(clock.now())).slice(-2));
  }

  function onNewSteps(date: string, newSteps: number): void {
    watched.add(date, newSteps);
    saveSoon();
    rereadSoon();
  }

  function setWatching(shouldWatch: boolean): void {
    if (shouldWatch) {
      stopWatching ??= watchNewSteps(device, onNewSteps);
    } else {
      stopWatching?.();
      stopWatching = undefined;
    }
  }

  async function readSensor(): Promise<void> {
    const access = await stepCounter.access();
    store.setState({ status: access });
    setWatching(isStarted && CAN_WATCH.includes(access));
    if (access === 'allDay') await readTotals(recentDates(localDateOf(clock.now())));
  }

  async function refresh(): Promise<void> {
    try {
      if (isStarted && lifecycle.isForeground()) await readSensor();
      if (!isStarted) return;
      saveWatched();
      days.reportAll();
    } catch (error) {
      logFault(error);
      store.setState({ status: 'failed' });
    }
  }

  function stop(): void {
    isStarted = false;
    setWatching(false);
  }

  lifetime.onEnd(lifecycle.onChange(refresh));
  lifetime.onEnd(stop);

  return {
    store,
    start() {
      isStarted = true;
      void refresh();
    },
    stop,
    refresh,
    async enable() {
      if (store.getState().status === 'unasked') await stepCounter.ask();
      else await stepCounter.openSettings();
      await refresh();
    },
  };
}
