import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { SettingsGroup } from './SettingsGroup';

export function PeopleLinks(): ReactNode {
  const { t } = useTranslation(['profile', 'moderation']);
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('groups.people')}>
      <Row icon={UserPlus} title={t('invite')} onPress={() => navigation.navigate('Invite')} />
      <Row
        icon={Ban}
        title={t('moderation:blocked.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </SettingsGroup>
  );
}
