import { BlockedUsersScreen } from '@/screens/app/chat/BlockedUsers.screen';
import type { ScreenTable } from './screen-table';

export type ChatParams = {
  BlockedUsers: undefined;
};

export const chatScreens: ScreenTable<ChatParams> = {
  BlockedUsers: { component: BlockedUsersScreen, title: (t) => t('moderation:blocked.title') },
};
