import type { GroupFields } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/navigation/screens';
import { useAccount } from '@/stores/account.store';
import { GroupForm } from './components/GroupForm';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactNode {
  const { t } = useTranslation('groups');
  const { groups } = useAccount();

  async function create(fields: GroupFields): Promise<void> {
    const { id } = await groups.create(fields);
    // Members, because inviting people is what a new group needs first.
    if (navigation.isFocused()) navigation.replace('Group', { id, tab: 'members' });
  }

  return <GroupForm submitLabel={t('form.create')} onSubmit={create} />;
}
