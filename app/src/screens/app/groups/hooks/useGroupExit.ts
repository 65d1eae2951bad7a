import { StackActions, useNavigation } from '@react-navigation/native';
import type { Group } from '@wayfellow/server/schemas/group.schema';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/Confirm';
import { useToasts } from '@/components/useToasts';
import { useAttempt } from '@/lib/useAttempt';
import { useAccount } from '@/stores/account.store';
import type { MenuAction } from '../menu-action';
import { useIsLastAdmin } from './useIsLastAdmin';

/** My way out of a group: leaving it, or deleting it when nobody else is left. */
export function useGroupExit(group: Group, onChooseAdmin: () => void): MenuAction {
  const { id, name, visibility, memberCount } = group;
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const { groups } = useAccount();
  const isLastAdmin = useIsLastAdmin(id);
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToasts();

  function closeGroup(farewell: string): void {
    if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
    toast.success(farewell);
  }

  async function leave(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('leave.title', { name }),
      message: t(`leave.message.${visibility}`),
      confirmLabel: t('leave.action'),
    });
    if (!isConfirmed) return;
    await groups.leave(id);
    closeGroup(t('leave.done', { name }));
  }

  async function deleteGroup(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: t('delete.action'),
    });
    if (!isConfirmed) return;
    await groups.delete(id);
    closeGroup(t('delete.done'));
  }

  async function askForSuccessor(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('lastAdmin.title'),
      message: t('lastAdmin.message'),
      confirmLabel: t('lastAdmin.action'),
      variant: 'primary',
    });
    if (isConfirmed) onChooseAdmin();
  }

  if (memberCount === 1) {
    return {
      label: t('delete.action'),
      icon: Trash,
      tone: 'danger',
      onPress: () => attempt(deleteGroup),
    };
  }
  return {
    label: t('leave.action'),
    icon: LogOut,
    tone: 'danger',
    onPress: () => attempt(isLastAdmin ? askForSuccessor : leave),
  };
}
