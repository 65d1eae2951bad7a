import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { useUnsyncedCount } from '@/stores/account.store';
import { useSignOut } from '../hooks/useSignOut';
import { SettingsGroup } from './SettingsGroup';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const unsyncedCount = useUnsyncedCount();
  const signOut = useSignOut();
  return (
    <SettingsGroup title={t('groups.account')}>
      {unsyncedCount === 0 ? (
        <Row icon={CloudCheck} title={t('synced')} tone="muted" />
      ) : (
        <Row icon={CloudUpload} title={t('unsynced', { count: unsyncedCount })} tone="warning" />
      )}
      <Row icon={LogOut} title={t('signOut.action')} trailing={null} onPress={signOut} />
      <Row
        icon={Trash}
        title={t('deletion.title')}
        tone="danger"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsGroup>
  );
}
