import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/stores/device.store';
import { Notice } from './Notice';

interface OfflineNoticeProps {
  /** What being offline means on this screen. By default, that it may be out of date. */
  message?: string;
}

/** Draws nothing while the phone is online. */
export function OfflineNotice({ message }: OfflineNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <Notice
      tone="muted"
      icon={WifiOff}
      title={t('offline.title')}
      message={message ?? t('offline.stale')}
    />
  );
}
