import { localDateOf } from '@wayfellow/core';
import type { Clock } from '@/device/device';
import type { StepAccess, StepCounter } from '@/device/step-counter';
import type { AppProcess, PhoneStore } from './state';

export interface StepState {
  stepAccess: StepAccess;
  /** What the access becomes when the system asks the user. */
  stepAnswer: StepAccess;
  /** What the motion sensor counted on each local date. */
  stepsByDate: Record<string, number>;
}

export const FIRST_STEP_STATE: StepState = {
  stepAccess: 'allDay',
  stepAnswer: 'allDay',
  stepsByDate: {},
};

export function takeSteps(phone: { store: PhoneStore; clock: Clock }, steps: number): void {
  const today = localDateOf(phone.clock.now());
  phone.store.setState(({ stepsByDate }) => ({
    stepsByDate: { ...stepsByDate, [today]: (stepsByDate[today] ?? 0) + steps },
  }));
}

function allSteps({ stepsByDate }: StepState): number {
  return Object.values(stepsByDate).reduce((sum, steps) => sum + steps, 0);
}

export function simulateStepCounter(process: AppProcess): StepCounter {
  const { getState, setState, subscribe } = process.phone;

  return {
    access: async () => getState().stepAccess,
    ask: async () => setState({ stepAccess: getState().stepAnswer }),
    openSettings: async () => setState({ settingsOpenings: getState().settingsOpenings + 1 }),
    totalOn: async (date) => getState().stepsByDate[date] ?? 0,
    totalLagMs: 0,
    watch(listener) {
      let stepsSoFar = 0;
      return subscribe((state, previous) => {
        if (state.stepsByDate === previous.stepsByDate) return;
        // As on the Android phones whose sensor rests while nothing listens.
        if (!process.isAlive || state.isLocked) return;
        stepsSoFar += allSteps(state) - allSteps(previous);
        listener(stepsSoFar);
      });
    },
  };
}
