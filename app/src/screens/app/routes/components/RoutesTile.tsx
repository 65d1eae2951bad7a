import { useNavigation } from '@react-navigation/native';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/ActionTile';

export function RoutesTile(): ReactNode {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  return (
    <ActionTile icon={RouteIcon} label={t('title')} onPress={() => navigation.navigate('Routes')} />
  );
}
