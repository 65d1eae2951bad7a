import { ACTIVITY_TYPES, EFFORT_NAMES } from '@wayfellow/core';
import { clsx } from 'clsx';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { ScrollPage } from '@/layouts/ScrollPage';
import { useIsCramped } from '@/lib/useIsCramped';
import type { ScreenProps } from '@/navigation/screens';
import { usePersonalRecords } from '@/stores/habits.store';
import { FastestRow } from './components/FastestRow';
import { RecordTile } from './components/RecordTile';

export function PersonalRecordsScreen({
  navigation,
  route,
}: ScreenProps<'PersonalRecords'>): ReactNode {
  const { t } = useTranslation(['habits', 'activity']);
  const { type } = route.params;
  const records = usePersonalRecords(type);
  const isCramped = useIsCramped();

  return (
    <ScrollPage>
      <Segments
        label={t('records.activity')}
        options={ACTIVITY_TYPES.map((value) => ({ value, label: t(`activity:type.${value}`) }))}
        value={type}
        onChange={(type) => navigation.setParams({ type })}
      />
      {records.longest ? (
        <View className="gap-3">
          <View className={clsx('gap-3', !isCramped && 'flex-row')}>
            <RecordTile name="longest" best={records.longest} />
            <RecordTile name="climb" best={records.climb} />
          </View>
          <SectionTitle title={t('records.fastest')} />
          <RowGroup>
            {EFFORT_NAMES.map((name) => (
              <FastestRow key={name} type={type} name={name} best={records[name]} />
            ))}
          </RowGroup>
          <Text variant="caption" className="px-4">
            {t('records.fastestNote')}
          </Text>
        </View>
      ) : (
        <EmptyState
          icon={Trophy}
          title={t(`records.empty.${type}`)}
          message={t('records.empty.message')}
          action={{
            label: t('records.empty.action'),
            onPress: () => navigation.navigate('Picker', { type }),
          }}
        />
      )}
    </ScrollPage>
  );
}
