import { beginPlan, continueFrom, tickOff } from '@wayfellow/core';
import type { PlanPlace, PlanProgress } from '@wayfellow/core';
import { parseResponse } from 'hono/client';
import { documentNamed } from '@/database/documents.table';
import type { AccountBase } from '../account-base';
import type { Recorder } from '../recorder/recorder.service';
import type { Guides } from './guides.service';

export const MY_PLAN = 'my-plan';

/** The one training plan that the mover follows. It is changed through the outbox. */
export interface MyPlan {
  progress(): PlanProgress | null;
  /** Starts at week one, in place of any other plan. */
  follow(planId: string): void;
  continueFrom(place: PlanPlace): void;
  stop(): void;
}

export function createMyPlan(base: AccountBase, recorder: Recorder, guides: Guides): MyPlan {
  const { api, database, outbox, sync } = base;
  const record = { kind: 'plan', id: base.id };
  const stored = documentNamed<{ progress: PlanProgress | null }>(database, MY_PLAN);
  const readProgress = (): PlanProgress | null => stored.read()?.progress ?? null;

  function change(progress: PlanProgress | null): void {
    database.write(MY_PLAN, () => {
      stored.write({ progress });
      outbox.replace({ record, method: 'PUT', path: '/me/plan', body: { progress } });
    });
  }

  recorder.onSave(({ workoutId }) => {
    const progress = readProgress();
    if (!progress || workoutId === null) return;
    const plan = guides.find(progress.planId);
    if (plan?.kind === 'trainingPlan') change(tickOff(plan, progress, workoutId));
  });

  sync.addPull(async () => {
    const reply = await parseResponse(api.me.plan.$get());
    if (!outbox.isQueued(record)) stored.write(reply);
  });

  return {
    progress: readProgress,
    follow: (planId) => change(beginPlan(planId)),
    continueFrom(place) {
      const progress = readProgress();
      if (progress) change(continueFrom(progress, place));
    },
    stop: () => change(null),
  };
}
