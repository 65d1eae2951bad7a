import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import RouteIcon from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ActionSheet';
import { ReportSheet, type ReportTarget } from '@/components/ReportSheet';
import { useToasts } from '@/components/useToasts';
import type { Message } from '@/database/messages.table';
import { useFormat } from '@/lib/useFormat';
import type { MenuAction } from '@/screens/app/groups/menu-action';
import { useAccount } from '@/stores/account.store';
import { authorNameOf } from '../author-name';
import { usePersonActions } from '../hooks/usePersonActions';

interface MessageMenuProps {
  /** The menu is open while there is one. A report that it starts outlasts it. */
  message: Message | null;
  onClose(): void;
}

export function MessageMenu({ message, onClose }: MessageMenuProps): ReactNode {
  const { t } = useTranslation('chat');
  const { id: myId, device } = useAccount();
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToasts();
  const [reported, setReported] = useState<ReportTarget | null>(null);
  const actionsOn = usePersonActions(setReported);

  function copy(text: string): Promise<void> {
    return device.sharing.copy(text).then(() => toast.success(t('menu.copied')), toast.failure);
  }

  function actionsFor(chosen: Message): MenuAction[] {
    const { id, authorId, text, routeId } = chosen;
    const name = authorNameOf(chosen);
    const actions: MenuAction[] = [];
    if (routeId !== null) {
      actions.push({
        label: t('menu.openRoute'),
        icon: RouteIcon,
        onPress: () => navigation.navigate('SharedRoute', { id: routeId }),
      });
    }
    if (text !== '') actions.push({ label: t('menu.copy'), icon: Copy, onPress: () => copy(text) });
    if (authorId === myId) return actions;

    actions.push({
      label: t('menu.report'),
      icon: Flag,
      onPress: () => setReported({ type: 'message', id, name }),
    });
    if (authorId !== null) actions.push(...actionsOn({ id: authorId, name }));
    return actions;
  }

  return (
    <>
      {message && (
        <ActionSheet
          isOpen
          onClose={onClose}
          title={message.authorId === myId ? t('me') : authorNameOf(message)}
          description={format.dayAndTime(Date.parse(message.sentAt))}
          actions={actionsFor(message)}
        />
      )}
      <ReportSheet target={reported} onClose={() => setReported(null)} />
    </>
  );
}
