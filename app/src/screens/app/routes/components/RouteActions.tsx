import { routeNameSchema } from '@wayfellow/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RenameAndDelete } from '@/components/RenameAndDelete';
import { RenameSheet } from '@/components/RenameSheet';
import type { SavedRoute } from '@/database/routes.table';
import { useAccount } from '@/stores/account.store';

/** Rename and Delete, in the screen's header. */
export function RouteActions({ route: { id, name } }: { route: SavedRoute }): ReactNode {
  const { t } = useTranslation('routes');
  const { routes } = useAccount();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <RenameAndDelete
        deleteWords={t('detail.delete', { returnObjects: true })}
        onRename={() => setIsRenaming(true)}
        onDelete={() => routes.remove(id)}
      />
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
