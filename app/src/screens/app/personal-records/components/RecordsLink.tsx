import { useNavigation } from '@react-navigation/native';
import type { ActivityType } from '@wayfellow/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

export function RecordsLink({ type }: { type: ActivityType }): ReactNode {
  const { t } = useTranslation('habits');
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        leading={<IconDisc icon={Trophy} tone="warning" />}
        title={t('records.title')}
        detail={t('records.teaser')}
        onPress={() => navigation.navigate('PersonalRecords', { type })}
      />
    </RowGroup>
  );
}
