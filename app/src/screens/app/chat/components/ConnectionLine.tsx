import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/Tag';
import { useIsOnline } from '@/stores/device.store';
import { useSocketState } from '@/stores/socket.store';

/** Draws nothing while messages flow, or during a first try to connect. */
export function ConnectionLine(): ReactNode {
  const { t } = useTranslation('chat');
  const isOnline = useIsOnline();
  const socketState = useSocketState();
  if (isOnline && socketState !== 'reconnecting') return null;

  return (
    <View accessible role="alert" aria-live="polite" className="flex-row justify-center px-4 pt-2">
      {isOnline ? (
        <Tag icon={RefreshCw} tone="warning" label={t('status.reconnecting')} />
      ) : (
        <Tag icon={WifiOff} label={t('status.offline')} />
      )}
    </View>
  );
}
