import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { ACTIVITY_TYPES } from '@wayfellow/core';
import History from 'lucide-react-native/icons/history';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTIVITY_ICONS } from '@/components/activity-icons';
import { EmptyState } from '@/components/EmptyState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { SectionTitle } from '@/components/SectionTitle';
import { Segments } from '@/components/Segments';
import { SessionRow } from '@/components/SessionRow';
import { Text } from '@/components/Text';
import type { SavedSession } from '@/database/sessions.table';
import { FixedPage } from '@/layouts/FixedPage';
import { PAGE_PADDING } from '@/layouts/page';
import { useFormat } from '@/lib/useFormat';
import { useAccount } from '@/stores/account.store';
import { useSessionPages } from '@/stores/sessions.store';
import { RecordsLink } from '../personal-records/components/RecordsLink';
import { TotalsCard } from './components/TotalsCard';
import { WeeksCard } from './components/WeeksCard';

const FILTERS = ['all', ...ACTIVITY_TYPES] as const;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const { sync } = useAccount();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const type = filter === 'all' ? null : filter;
  const { sessions, loadMore } = useSessionPages(type);
  const list = useRef<FlashListRef<SavedSession>>(null);
  useScrollToTop(list);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await sync.syncNow();
    setIsRefreshing(false);
  }

  const header = (
    <View className="gap-3">
      <Text variant="title" role="heading" className="px-1">
        {t('title')}
      </Text>
      <OfflineNotice message={t('offline')} />
      <Segments
        label={t('filter.label')}
        options={FILTERS.map((value) => ({ value, label: t(`filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {sessions.length > 0 && <WeeksCard type={type} />}
      {sessions.length > 0 && <TotalsCard type={type} />}
      {sessions[0] && <RecordsLink type={sessions[0].type} />}
    </View>
  );

  const empty = (
    <EmptyState
      icon={type ? ACTIVITY_ICONS[type] : History}
      title={t(`empty.${filter}`)}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.navigate('Picker', { type: type ?? undefined }),
      }}
    />
  );

  return (
    <FixedPage>
      <FlashList
        ref={list}
        data={sessions}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => <DatedRow session={item} above={sessions[index - 1]} />}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        onEndReached={loadMore}
        refreshing={isRefreshing}
        onRefresh={refresh}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={PAGE_PADDING}
      />
    </FixedPage>
  );
}

/** A session, under its month's name if it is the first of that month in the list. */
function DatedRow({ session, above }: { session: SavedSession; above?: SavedSession }): ReactNode {
  const format = useFormat();
  const opensMonth = !above || monthOf(above) !== monthOf(session);
  return (
    <View className="gap-3 pt-3">
      {opensMonth && <SectionTitle title={format.month(session.localDate)} />}
      <SessionRow session={session} />
    </View>
  );
}

function monthOf({ localDate }: SavedSession): string {
  return localDate.slice(0, 'yyyy-mm'.length);
}
