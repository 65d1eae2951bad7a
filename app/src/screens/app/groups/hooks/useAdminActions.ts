import type { Group, Member } from '@wayfellow/server/schemas/group.schema';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/Confirm';
import { useToasts } from '@/components/useToasts';
import { nameOf } from '@/lib/name-of';
import { useAttempt } from '@/lib/useAttempt';
import { useAccount } from '@/stores/account.store';
import type { MenuAction } from '../menu-action';

const ICONS = { promote: ShieldCheck, demote: ShieldOff, stepDown: ShieldOff, remove: UserMinus };

type Change = keyof typeof ICONS;

/** What I can do to a member as the group's admin. Each asks first. */
export function useAdminActions(group: Group, member: Member): MenuAction[] {
  const { t } = useTranslation('groups');
  const { id: myId, groups } = useAccount();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToasts();
  const name = nameOf(member);

  function allowedChanges(): Change[] {
    if (group.myRole !== 'admin') return [];
    if (member.userId === myId) return ['stepDown'];
    return [member.role === 'admin' ? 'demote' : 'promote', 'remove'];
  }

  async function make(change: Change): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`member.${change}.title`, { name }),
      message: t(`member.${change}.message`),
      confirmLabel: t(`member.${change}.action`),
      variant: change === 'promote' ? 'primary' : 'danger',
    });
    if (!isConfirmed) return;

    if (change === 'remove') await groups.removeMember(group.id, member.userId);
    else await groups.setRole(group.id, member.userId, change === 'promote' ? 'admin' : 'member');
    toast.success(t(`member.${change}.done`, { name }));
  }

  return allowedChanges().map((change) => ({
    label: t(`member.${change}.action`),
    icon: ICONS[change],
    tone: change === 'remove' ? 'danger' : 'default',
    onPress: () => attempt(() => make(change)),
  }));
}
