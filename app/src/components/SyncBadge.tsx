import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncState } from '@/database/outbox.table';
import { useAttempt } from '@/lib/useAttempt';
import { Notice } from './Notice';
import { Tag } from './Tag';

interface SyncBadgeProps {
  item: { syncState: SyncState; syncError: string | null };
  onRetry(): void;
}

/** Says that the server doesn't have an item yet, or why it refused it. A synced item has none. */
export function SyncBadge({ item, onRetry }: SyncBadgeProps): ReactNode {
  const { t } = useTranslation(['activity', 'common']);
  const attempt = useAttempt();

  if (item.syncState === 'synced') return null;
  if (item.syncState !== 'failed') {
    return <Tag tone="warning" icon={CloudUpload} label={t('sync.waiting')} />;
  }
  return (
    <Notice
      tone="danger"
      icon={CloudAlert}
      title={t('sync.failed')}
      message={item.syncError ?? ''}
      action={{ label: t('common:retry'), onPress: () => attempt(onRetry) }}
    />
  );
}
