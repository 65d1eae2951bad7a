import { useNavigation } from '@react-navigation/native';
import { sessionTitleSchema } from '@wayfellow/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/Confirm';
import { IconButton } from '@/components/IconButton';
import { RenameSheet } from '@/components/RenameSheet';
import { useToasts } from '@/components/useToasts';
import type { SavedSession } from '@/database/sessions.table';
import { HeaderActions } from '@/layouts/HeaderActions';
import { useAttempt } from '@/lib/useAttempt';
import { useAccount } from '@/stores/account.store';

/** Rename and Delete, in the screen's header. */
export function SessionActions({ session }: { session: SavedSession }): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const navigation = useNavigation();
  const { sessions } = useAccount();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToasts();
  const [isRenaming, setIsRenaming] = useState(false);

  async function remove(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('detail.delete.title'),
      message: t('detail.delete.message'),
      confirmLabel: t('detail.delete.confirm'),
    });
    if (!isConfirmed) return;
    sessions.remove(session.id);
    navigation.goBack();
    toast.success(t('detail.delete.done'));
  }

  return (
    <>
      <HeaderActions>
        <IconButton icon={Pencil} label={t('common:rename')} onPress={() => setIsRenaming(true)} />
        <IconButton
          icon={Trash}
          tone="danger"
          label={t('common:delete')}
          onPress={() => attempt(remove)}
        />
      </HeaderActions>
      <RenameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={t('detail.rename.title')}
        label={t('detail.rename.field')}
        hint={t('detail.rename.hint')}
        initialValue={session.title ?? ''}
        schema={sessionTitleSchema}
        onSave={(title) => sessions.rename(session.id, title)}
      />
    </>
  );
}
