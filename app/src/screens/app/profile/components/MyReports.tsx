import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { SectionTitle } from '@/components/SectionTitle';
import { useAttempt } from '@/lib/useAttempt';
import { useIsOnline } from '@/stores/device.store';
import { useFiledReports, useQueuedReports } from '@/stores/reports.store';
import { FiledReportCard, QueuedReportCard } from './ReportCards';

/** Newest first, so those that are still on the phone lead. */
export function MyReports(): ReactNode {
  const { t } = useTranslation('profile');
  const attempt = useAttempt();
  const isOnline = useIsOnline();
  const queued = [...useQueuedReports()].reverse();
  const query = useFiledReports();
  const filed = query.data?.pages.flatMap((page) => page.items) ?? [];
  const hasAny = queued.length + filed.length > 0;

  const invitation = !hasAny && (
    <EmptyState
      icon={LifeBuoy}
      title={t('support.emptyTitle')}
      message={t('support.emptyMessage')}
    />
  );

  return (
    <>
      {hasAny && <SectionTitle title={t('support.mine')} />}
      {queued.map((report) => (
        <QueuedReportCard key={report.clientId} report={report} />
      ))}
      {filed.map((report) => (
        <FiledReportCard key={report.id} report={report} />
      ))}
      {isOnline ? <QueryView query={query}>{() => invitation}</QueryView> : invitation}
      {query.hasNextPage && (
        <Button
          label={t('support.older')}
          variant="ghost"
          isBusy={query.isFetchingNextPage}
          onPress={() => attempt(() => query.fetchNextPage({ throwOnError: true }))}
        />
      )}
    </>
  );
}
