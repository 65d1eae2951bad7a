import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/ActionTile';

export function BadgesTile(): ReactNode {
  const { t } = useTranslation('habits');
  const navigation = useNavigation();
  return (
    <ActionTile
      icon={Award}
      label={t('badges.title')}
      onPress={() => navigation.navigate('Badges')}
    />
  );
}
