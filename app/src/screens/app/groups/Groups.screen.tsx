import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { FixedPage } from '@/layouts/FixedPage';
import { MyGroups } from './components/MyGroups';
import { NearbyGroups } from './components/NearbyGroups';

const LISTS = ['mine', 'nearby'] as const;

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation('groups');
  const [list, setList] = useState<(typeof LISTS)[number]>('mine');
  return (
    <FixedPage>
      <View className="gap-3 px-4 pt-4">
        <Text variant="title" role="heading" className="px-1">
          {t('title')}
        </Text>
        <Segments
          label={t('lists.label')}
          options={LISTS.map((value) => ({ value, label: t(`lists.${value}`) }))}
          value={list}
          onChange={setList}
        />
      </View>
      {list === 'mine' ? <MyGroups onFindNearby={() => setList('nearby')} /> : <NearbyGroups />}
    </FixedPage>
  );
}
