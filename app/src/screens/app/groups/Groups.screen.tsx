import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedPage } from '@/layouts/SegmentedPage';
import { MyGroups } from './components/MyGroups';
import { NearbyGroups } from './components/NearbyGroups';

const LISTS = ['mine', 'nearby'] as const;

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation('groups');
  const [list, setList] = useState<(typeof LISTS)[number]>('mine');
  return (
    <SegmentedPage
      title={t('title')}
      label={t('lists.label')}
      options={LISTS.map((value) => ({ value, label: t(`lists.${value}`) }))}
      value={list}
      onChange={setList}
    >
      {list === 'mine' ? <MyGroups onFindNearby={() => setList('nearby')} /> : <NearbyGroups />}
    </SegmentedPage>
  );
}
