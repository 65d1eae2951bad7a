import { addLocalDays, type ChallengeDraft, DEFAULT_STEP_GOAL, localDateOf } from '@wayfellow/core';
import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import type { Demo } from './demo';
import { demoGroupId } from './groups.seed';
import type { PersonName } from './people';

/** From yesterday backwards. Today's come from the preview's pedometer. */
const DAILY_STEPS = [11_240, 8630, 9410, 14_870, 8120, 5380, 10_060, 7450, 12_310, 6920];
const WALKERS: PersonName[] = ['maya', 'tom', 'ruth'];

interface DemoChallenge extends Pick<
  ChallengeDraft,
  'scope' | 'kind' | 'activityType' | 'targetValue'
> {
  by: PersonName;
  daysAgo: number;
  days: number;
}

// prettier-ignore
const CHALLENGES: DemoChallenge[] = [
  { by: 'maya', scope: 'solo', kind: 'distance', activityType: 'ride', targetValue: 25_000, daysAgo: 30, days: 21 },
  { by: 'maya', scope: 'solo', kind: 'consistency', activityType: 'run', targetValue: 2, daysAgo: 9, days: 28 },
  { by: 'maya', scope: 'solo', kind: 'personalBest', activityType: 'run', targetValue: 5000, daysAgo: 3, days: 30 },
  { by: 'ruth', scope: 'solo', kind: 'distance', activityType: 'walk', targetValue: 80_467.2, daysAgo: 12, days: 35 },
  { by: 'priya', scope: 'group', kind: 'distance', activityType: 'run', targetValue: 60_000, daysAgo: 10, days: 21 },
];

export async function seedSteps(demo: Demo): Promise<void> {
  const yesterday = addLocalDays(localDateOf(demo.clock.now()), -1);
  for (const name of WALKERS) {
    const { api } = await demo.signIn(name);
    for (const [index, steps] of DAILY_STEPS.entries()) {
      const param = { date: addLocalDays(yesterday, -index) };
      await api.steps[':date'].$put({ param, json: { steps, stepGoal: DEFAULT_STEP_GOAL } });
    }
  }
}

export async function seedChallenges(demo: Demo): Promise<void> {
  const harriersId = await demoGroupId(demo, 'Holyrood Harriers');
  for (const { by, daysAgo, days, ...terms } of CHALLENGES) {
    const { api } = await demo.signIn(by);
    await demo.earlier(daysAgo * millisecondsInDay, () => {
      const deadline = endOfDay(addDays(demo.clock.now(), days - 1)).toISOString();
      const groupId = terms.scope === 'group' ? harriersId : null;
      return api.challenges.$post({ json: { ...terms, groupId, deadline } });
    });
  }
}
