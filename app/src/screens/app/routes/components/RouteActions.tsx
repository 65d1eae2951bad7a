import { useNavigation } from '@react-navigation/native';
import { routeNameSchema } from '@wayfellow/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/Confirm';
import { IconButton } from '@/components/IconButton';
import { RenameSheet } from '@/components/RenameSheet';
import { useToasts } from '@/components/useToasts';
import type { SavedRoute } from '@/database/routes.table';
import { HeaderActions } from '@/layouts/HeaderActions';
import { useAttempt } from '@/lib/useAttempt';
import { useAccount } from '@/stores/account.store';

/** Rename and Delete, in the screen's header. */
export function RouteActions({ route: { id, name } }: { route: SavedRoute }): ReactNode {
  const { t } = useTranslation(['routes', 'common']);
  const navigation = useNavigation();
  const { routes } = useAccount();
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
    routes.remove(id);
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
        title={t('detail.rename')}
        label={t('name')}
        initialValue={name}
        schema={routeNameSchema}
        onSave={(newName) => routes.rename(id, newName)}
      />
    </>
  );
}
