import type { Group, Member } from '@wayfellow/server/schemas/group.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ActionSheet';
import { useAdminActions } from '../hooks/useAdminActions';

interface MemberMenuProps {
  group: Group;
  member: Member;
  onClose(): void;
}

export function MemberMenu({ group, member, onClose }: MemberMenuProps): ReactNode {
  const { t } = useTranslation('groups');
  const adminActions = useAdminActions(group, member);
  const name = member.displayName ?? t('member.unnamed');
  return <ActionSheet isOpen onClose={onClose} title={name} actions={adminActions} />;
}
