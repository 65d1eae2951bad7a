import type { ActivityType } from '@wayfellow/core';
import { SessionDetailScreen } from '@/screens/app/history/SessionDetail.screen';
import { PickerScreen } from '@/screens/app/record/Picker.screen';
import { RecordScreen } from '@/screens/app/record/Record.screen';
import { SummaryScreen } from '@/screens/app/record/Summary.screen';
import type { Aim } from '@/services/recorder/recording';
import type { ScreenTable } from './screen-table';

export type SessionsParams = {
  Picker: ({ type?: ActivityType } & Partial<Aim>) | undefined;
  Record: undefined;
  Summary: undefined;
  SessionDetail: { id: string };
};

export const sessionsScreens: ScreenTable<SessionsParams> = {
  Picker: { component: PickerScreen, title: (t) => t('record:picker.title') },
  Record: {
    component: RecordScreen,
    title: (t) => t('record:live.recording'),
    options: { headerShown: false },
  },
  Summary: { component: SummaryScreen, title: (t) => t('record:summary.title') },
  SessionDetail: { component: SessionDetailScreen, title: (t) => t('history:detail.title') },
};
