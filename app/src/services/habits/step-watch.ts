import { localDateOf } from '@wayfellow/core';
import type { Device, Unsubscribe } from '@/device/device';

/** Readings carry no times, so steps between two that straddle midnight by more can't be dated. */
const MAX_GAP_OVER_MIDNIGHT_MS = 5 * 60_000;

/** Turns the sensor's running count into new steps, each lot with its local date. */
export function watchNewSteps(
  { clock, stepCounter }: Device,
  listener: (date: string, newSteps: number) => void,
): Unsubscribe {
  let previous = { at: clock.now(), stepsSoFar: 0 };

  return stepCounter.watch((stepsSoFar) => {
    const at = clock.now();
    const date = localDateOf(at);
    const canBeDated =
      date === localDateOf(previous.at) || at - previous.at <= MAX_GAP_OVER_MIDNIGHT_MS;
    const hasRestarted = stepsSoFar < previous.stepsSoFar;
    const newSteps = hasRestarted ? stepsSoFar : stepsSoFar - previous.stepsSoFar;

    previous = { at, stepsSoFar };
    if (canBeDated && newSteps > 0) listener(date, newSteps);
  });
}
