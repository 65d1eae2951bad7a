import type { Group, Member } from '@wayfellow/server/schemas/group.schema';
import type { ReactNode } from 'react';
import { ActionSheet } from '@/components/ActionSheet';
import type { ReportTarget } from '@/components/ReportSheet';
import { nameOf } from '@/lib/name-of';
import { useAccount } from '@/stores/account.store';
import { usePersonActions } from '../../chat/hooks/usePersonActions';
import { useAdminActions } from '../hooks/useAdminActions';

interface MemberMenuProps {
  group: Group;
  member: Member;
  onReport(target: ReportTarget): void;
  onClose(): void;
}

export function MemberMenu({ group, member, onReport, onClose }: MemberMenuProps): ReactNode {
  const adminActions = useAdminActions(group, member);
  const actionsOn = usePersonActions(onReport);
  const isMe = member.userId === useAccount().id;
  const name = nameOf(member);
  const actions = [...adminActions, ...(isMe ? [] : actionsOn({ id: member.userId, name }))];
  return <ActionSheet isOpen onClose={onClose} title={name} actions={actions} />;
}
