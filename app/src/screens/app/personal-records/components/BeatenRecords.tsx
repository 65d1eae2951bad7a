import type { ActivityType, SessionFigures } from '@wayfellow/core';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import { useAccount } from '@/stores/account.store';
import { useRecordValue } from '../hooks/useRecordValue';

interface BeatenRecordsProps {
  type: ActivityType;
  figures: SessionFigures;
}

export function BeatenRecords({ type, figures }: BeatenRecordsProps): ReactNode {
  const { t } = useTranslation('habits');
  const { records } = useAccount().habits;
  const valueOf = useRecordValue();
  // Asked once, since after Save the session would be compared with itself.
  const [beaten] = useState(() => records.beatenBy(type, figures));
  if (beaten.length === 0) return null;

  return (
    <Card className="gap-2">
      <View className="mb-1 flex-row items-center gap-3">
        <IconDisc icon={Trophy} tone="warning" size={36} />
        <Text variant="cardTitle" role="heading" className="flex-1">
          {t('records.beaten', { count: beaten.length })}
        </Text>
      </View>
      {beaten.map(({ name, oldValue, newValue }) => (
        <View key={name} accessible className="flex-row flex-wrap items-baseline gap-x-3">
          <Text className="grow">{t(`records.name.${name}`)}</Text>
          <Text variant="caption">
            {oldValue === undefined
              ? t('records.first')
              : t('records.was', { value: valueOf(name, oldValue).value })}
          </Text>
          <Text variant="strong" className="tabular-nums">
            {valueOf(name, newValue).text}
          </Text>
        </View>
      ))}
    </Card>
  );
}
