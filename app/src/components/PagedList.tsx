import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PAGE_PADDING } from '@/layouts/page';
import { describeFailure } from '@/lib/describe-failure';
import { LoadingState } from './LoadingState';
import { Notice } from './Notice';
import { QueryView } from './QueryView';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
}

function Gap(): ReactNode {
  return <View className="h-3" />;
}

/** The pages of an `{ items, next }` query, with pull to refresh. It fills a FixedPage. */
export function PagedList<Item>({
  query,
  keyOf,
  renderItem,
  header,
  empty,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  // Not the query's own flag, which would also show the spinner for a refetch in the background.
  const [isPulled, setIsPulled] = useState(false);

  async function refresh(): Promise<void> {
    setIsPulled(true);
    await query.refetch();
    setIsPulled(false);
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  const failure = query.isError && !query.isFetching && (
    <View className="pt-3">
      <Notice
        tone="warning"
        message={describeFailure(query.error)}
        action={{ label: t('retry'), onPress: query.isFetchNextPageError ? loadMore : refresh }}
      />
    </View>
  );

  return (
    <QueryView query={query}>
      {({ pages }) => (
        <FlashList
          data={pages.flatMap((page) => page.items)}
          keyExtractor={keyOf}
          renderItem={({ item }) => renderItem(item)}
          ItemSeparatorComponent={Gap}
          ListHeaderComponent={header && <View className="gap-4 pb-4">{header}</View>}
          ListEmptyComponent={empty}
          ListFooterComponent={<>{query.isFetchingNextPage ? <LoadingState /> : failure}</>}
          onEndReached={query.isFetchNextPageError ? undefined : loadMore}
          refreshing={isPulled && !query.isPaused}
          onRefresh={refresh}
          // FlashList would otherwise follow the top row down when a new one goes above it.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={PAGE_PADDING}
        />
      )}
    </QueryView>
  );
}
