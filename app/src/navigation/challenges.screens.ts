import type { ChallengeKind } from '@wayfellow/core';
import { ChallengeDetailScreen } from '@/screens/app/challenges/ChallengeDetail.screen';
import { EndedChallengesScreen } from '@/screens/app/challenges/EndedChallenges.screen';
import { NewChallengeScreen } from '@/screens/app/challenges/NewChallenge.screen';
import type { ScreenTable } from './screen-table';

export type ChallengesParams = {
  NewChallenge: { kind: ChallengeKind; groupId?: string };
  ChallengeDetail: { id: string };
  EndedChallenges: { groupId?: string };
};

export const challengesScreens: ScreenTable<ChallengesParams> = {
  NewChallenge: { component: NewChallengeScreen, title: (t) => t('challenges:form.title') },
  ChallengeDetail: { component: ChallengeDetailScreen, title: (t) => t('challenges:detail.title') },
  EndedChallenges: { component: EndedChallengesScreen, title: (t) => t('challenges:ended.title') },
};
