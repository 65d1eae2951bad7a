import type { AccountBase } from '../account-base';
import type { Cues } from '../cues.service';
import type { Profile } from '../profile.service';
import type { Recorder } from '../recorder/recorder.service';
import { createGuides } from './guides.service';
import type { Guides } from './guides.service';
import { createMyPlan } from './plan.service';
import type { MyPlan } from './plan.service';
import { cueSplits } from './split-cues';
import { createWorkoutRunner } from './workout.service';
import type { WorkoutRunner } from './workout.service';

export interface Coach {
  guides: Guides;
  plan: MyPlan;
  workout: WorkoutRunner;
}

export function createCoach(
  base: AccountBase,
  { recorder, profile, cues }: { recorder: Recorder; profile: Profile; cues: Cues },
): Coach {
  const guides = createGuides(base);
  // Before the splits, so that an instruction never waits behind a statistic.
  const workout = createWorkoutRunner(base, { recorder, guides, cues });
  cueSplits(base, { recorder, profile, cues });
  return { guides, plan: createMyPlan(base, recorder, guides), workout };
}
