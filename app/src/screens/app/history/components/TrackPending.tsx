import type { UseQueryResult } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '@/components/LoadingState';
import { Notice } from '@/components/Notice';
import { describeFailure } from '@/lib/describe-failure';
import { useIsOnline } from '@/stores/device.store';

/** Stands where the splits and charts go, until a restored session's track has been downloaded. */
export function TrackPending({ track }: { track: UseQueryResult }): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const isOnline = useIsOnline();
  const title = t('detail.notDownloaded.title');

  if (!isOnline) {
    return (
      <Notice
        tone="muted"
        icon={CloudDownload}
        title={title}
        message={t('detail.notDownloaded.offline')}
      />
    );
  }
  if (track.error === null || track.isFetching) return <LoadingState />;
  return (
    <Notice
      tone="warning"
      icon={CloudDownload}
      title={title}
      message={describeFailure(track.error)}
      action={{ label: t('common:retry'), onPress: track.refetch }}
    />
  );
}
