import { useNavigation } from '@react-navigation/native';
import type { Group } from '@wayfellow/server/schemas/group.schema';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionSheet } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { ReportSheet, type ReportTarget } from '@/components/ReportSheet';
import { HeaderActions } from '@/layouts/HeaderActions';
import { useGroupExit } from '../hooks/useGroupExit';
import type { MenuAction } from '../menu-action';

interface GroupMenuProps {
  group: Group;
  /** The last admin wants to leave, and has to promote someone first. */
  onChooseAdmin(): void;
}

export function GroupMenu({ group, onChooseAdmin }: GroupMenuProps): ReactNode {
  const { id, name, myRole, memberCount } = group;
  const { t } = useTranslation(['groups', 'moderation']);
  const navigation = useNavigation();
  const exit = useGroupExit(group, onChooseAdmin);
  const [isOpen, setIsOpen] = useState(false);
  const [reported, setReported] = useState<ReportTarget | null>(null);

  const adminActions: MenuAction[] = [
    {
      label: t('menu.invite'),
      icon: UserPlus,
      onPress: () => navigation.navigate('Invite', { groupId: id, groupName: name }),
    },
    {
      label: t('form.editTitle'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditGroup', { id, fields: group }),
    },
  ];
  const report: MenuAction = {
    label: t('moderation:report.group'),
    icon: Flag,
    onPress: () => setReported({ type: 'group', id, name }),
  };

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <HeaderActions>
        <IconButton icon={Ellipsis} label={t('menu.label')} onPress={open} />
      </HeaderActions>
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={name}
        description={t('memberCount', { count: memberCount })}
        actions={[...(myRole === 'admin' ? adminActions : []), report, exit]}
      />
      <ReportSheet target={reported} onClose={() => setReported(null)} />
    </>
  );
}
