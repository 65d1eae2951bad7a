import { useMutation } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SyncState } from '@/database/outbox.table';
import { useAccount } from '@/stores/account.store';
import { Button } from './Button';
import { Text } from './Text';
import { useToasts } from './useToasts';

interface GpxButtonProps {
  from: 'sessions' | 'routes';
  item: { id: string; syncState: SyncState };
}

/** The server makes the file, and the phone's browser saves it. */
export function GpxButton({ from, item: { id, syncState } }: GpxButtonProps): ReactNode {
  const { t } = useTranslation('profile');
  const { api, device } = useAccount();
  const toast = useToasts();
  const download = useMutation({
    async mutationFn() {
      const link = await parseResponse(api[from][':id']['gpx-link'].$post({ param: { id } }));
      await device.links.openUrl(link.url);
    },
    onError: toast.failure,
  });
  const isSynced = syncState === 'synced';

  return (
    <View className="gap-2">
      <Button
        label={t('download.gpx')}
        icon={Download}
        variant="secondary"
        isDisabled={!isSynced}
        isBusy={download.isPending}
        onPress={download.mutate}
      />
      {!isSynced && (
        <Text variant="detail" className="text-center">
          {t('download.gpxOnceSynced')}
        </Text>
      )}
    </View>
  );
}
