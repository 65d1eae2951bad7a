import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { describeFailure } from '@/lib/describe-failure';
import { useIsOnline } from '@/stores/device.store';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; isFetching: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows a query's data, however stale. With none, shows that it is offline, failed or loading. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="muted"
        title={t('offline.title')}
        message={t('offline.nothingSaved')}
      />
    );
  }
  if (query.error === null || query.isFetching) return <LoadingState />;
  // Large text can push Retry off a page that has no scrolling of its own.
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('failure.title')}
        message={describeFailure(query.error)}
        action={{ label: t('retry'), onPress: query.refetch }}
      />
    </ScrollView>
  );
}
