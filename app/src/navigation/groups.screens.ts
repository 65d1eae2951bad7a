import type { GroupFields } from '@wayfellow/core';
import type { GroupTab } from '@/screens/app/groups/components/GroupTabs';
import { EditGroupScreen } from '@/screens/app/groups/EditGroup.screen';
import { GroupScreen } from '@/screens/app/groups/Group.screen';
import { NewGroupScreen } from '@/screens/app/groups/NewGroup.screen';
import { InviteScreen } from '@/screens/app/invites/Invite.screen';
import { JoinScreen } from '@/screens/app/invites/Join.screen';
import type { ScreenTable } from './screen-table';

export type GroupsParams = {
  Group: { id: string; tab?: GroupTab };
  NewGroup: undefined;
  EditGroup: { id: string; fields: GroupFields };
  /** Without a group, it invites friends to the app. */
  Invite: { groupId: string; groupName: string } | undefined;
  Join: { code: string };
};

export const groupsScreens: ScreenTable<GroupsParams> = {
  Group: { component: GroupScreen, title: (t) => t('groups:group') },
  NewGroup: { component: NewGroupScreen, title: (t) => t('groups:form.newTitle') },
  EditGroup: { component: EditGroupScreen, title: (t) => t('groups:form.editTitle') },
  Invite: { component: InviteScreen, title: (t) => t('invites:title') },
  Join: { component: JoinScreen, title: (t) => t('invites:join.title') },
};
