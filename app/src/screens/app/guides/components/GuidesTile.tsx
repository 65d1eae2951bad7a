import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/ActionTile';

export function GuidesTile(): ReactNode {
  const { t } = useTranslation('guides');
  const navigation = useNavigation();
  return (
    <ActionTile icon={BookOpen} label={t('title')} onPress={() => navigation.navigate('Guides')} />
  );
}
