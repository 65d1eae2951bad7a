import { useMutation } from '@tanstack/react-query';
import { parseResponse } from 'hono/client';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/Confirm';
import { useToasts } from '@/components/useToasts';
import { useAccount } from '@/stores/account.store';

/** Syncs first, since the server makes the zip. The phone's browser saves it. */
export function useAccountExport(): { startExport(): void; isStarting: boolean } {
  const { t } = useTranslation('profile');
  const { api, device, outbox, sync } = useAccount();
  const confirm = useConfirm();
  const toast = useToasts();

  async function acceptsWhatIsMissing(): Promise<boolean> {
    const count = outbox.unsyncedCount();
    // Offline there will be no export to ask about.
    if (count === 0 || !device.network.isOnline()) return true;
    return confirm({
      title: t('download.incompleteTitle'),
      message: t('download.incomplete', { count }),
      confirmLabel: t('download.anyway'),
      variant: 'primary',
    });
  }

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await sync.syncNow();
      if (!(await acceptsWhatIsMissing())) return;
      const link = await parseResponse(api.me['export-link'].$post());
      await device.links.openUrl(link.url);
    },
    onError: toast.failure,
  });
  return { startExport: mutate, isStarting: isPending };
}
