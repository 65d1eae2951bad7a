import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import type { EventListName } from '@/stores/events.store';

export function NoEvents({ list }: { list: EventListName }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const create = { label: t('form.newTitle'), onPress: () => navigation.navigate('NewEvent') };
  return (
    <EmptyState
      icon={Flag}
      title={t(`list.none.${list}.title`)}
      message={t(`list.none.${list}.message`)}
      action={list === 'organised' ? create : undefined}
    />
  );
}
