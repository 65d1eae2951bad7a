import type { ActivityType } from '@wayfellow/core';
import { BadgesScreen } from '@/screens/app/badges/Badges.screen';
import { PersonalRecordsScreen } from '@/screens/app/personal-records/PersonalRecords.screen';
import type { ScreenTable } from './screen-table';

export type HabitsParams = {
  Badges: undefined;
  PersonalRecords: { type: ActivityType };
};

export const habitsScreens: ScreenTable<HabitsParams> = {
  Badges: { component: BadgesScreen, title: (t) => t('habits:badges.title') },
  PersonalRecords: { component: PersonalRecordsScreen, title: (t) => t('habits:records.title') },
};
