import { sessionTitleSchema } from '@wayfellow/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RenameAndDelete } from '@/components/RenameAndDelete';
import { RenameSheet } from '@/components/RenameSheet';
import type { SavedSession } from '@/database/sessions.table';
import { useAccount } from '@/stores/account.store';

/** Rename and Delete, in the screen's header. */
export function SessionActions({ session }: { session: SavedSession }): ReactNode {
  const { t } = useTranslation('history');
  const { sessions } = useAccount();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <RenameAndDelete
        deleteWords={t('detail.delete', { returnObjects: true })}
        onRename={() => setIsRenaming(true)}
        onDelete={() => sessions.remove(session.id)}
      />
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
