import Ban from 'lucide-react-native/icons/ban';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import type { ReportTarget } from '@/components/ReportSheet';
import type { MenuAction } from '@/screens/app/groups/menu-action';
import { useBlocking, type Person } from '@/stores/blocks.store';

/** A menu's entries for reporting someone, and for blocking or unblocking them. */
export function usePersonActions(
  onReport: (target: ReportTarget) => void,
): (person: Person) => MenuAction[] {
  const { t } = useTranslation('moderation');
  const { isBlocked, block, unblock } = useBlocking();

  return (person) => {
    const { id, name } = person;
    return [
      {
        label: t('report.title.user', { name }),
        icon: ShieldAlert,
        onPress: () => onReport({ type: 'user', id, name }),
      },
      isBlocked(id)
        ? { label: t('block.undo', { name }), icon: UserCheck, onPress: () => unblock(person) }
        : {
            label: t('block.action', { name }),
            icon: Ban,
            tone: 'danger',
            onPress: () => block(person),
          },
    ];
  };
}
