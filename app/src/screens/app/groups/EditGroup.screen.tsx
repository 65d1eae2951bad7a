import type { GroupFields } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToasts } from '@/components/useToasts';
import type { ScreenProps } from '@/navigation/screens';
import { useAccount } from '@/stores/account.store';
import { GroupForm } from './components/GroupForm';

export function EditGroupScreen({ navigation, route }: ScreenProps<'EditGroup'>): ReactNode {
  const { id, fields } = route.params;
  const { t } = useTranslation(['groups', 'common']);
  const { groups } = useAccount();
  const toast = useToasts();

  async function save(edited: GroupFields): Promise<void> {
    await groups.edit(id, edited);
    toast.success(t('form.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return <GroupForm saved={fields} submitLabel={t('common:save')} onSubmit={save} />;
}
