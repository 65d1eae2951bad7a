import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { ExportRow } from './ExportRow';
import { SettingsGroup } from './SettingsGroup';

export function HelpLinks(): ReactNode {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('groups.help')}>
      <Row
        icon={LifeBuoy}
        title={t('support.title')}
        onPress={() => navigation.navigate('Support')}
      />
      <Row
        icon={ShieldCheck}
        title={t('privacy.title')}
        detail={t('privacy.summary')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ExportRow />
    </SettingsGroup>
  );
}
