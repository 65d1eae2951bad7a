import type { AccountBase } from '../account-base';
import type { Profile } from '../profile.service';
import { createBadges } from './badges.service';
import type { Badges } from './badges.service';
import { createPedometer } from './pedometer.service';
import type { Pedometer } from './pedometer.service';
import { createPersonalRecords } from './records.service';
import type { PersonalRecords } from './records.service';
import { createStepDays } from './step-days.service';
import type { StepDays } from './step-days.service';
import { createStreakReader } from './streak.service';
import type { StreakReader } from './streak.service';

export interface Habits {
  stepDays: StepDays;
  pedometer: Pedometer;
  streak: StreakReader;
  badges: Badges;
  records: PersonalRecords;
}

export function createHabits(base: AccountBase, profile: Profile): Habits {
  const stepDays = createStepDays(base, profile);
  return {
    stepDays,
    pedometer: createPedometer(base, profile, stepDays),
    streak: createStreakReader(base),
    badges: createBadges(base),
    records: createPersonalRecords(base),
  };
}
