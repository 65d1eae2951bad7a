import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/Confirm';
import { useToasts } from '@/components/useToasts';
import { useWayfellow } from '@/stores/wayfellow.store';

export function useDeleteAccount(): { askToDelete(): Promise<void>; isDeleting: boolean } {
  const { t } = useTranslation('profile');
  const { auth } = useWayfellow();
  const confirm = useConfirm();
  const toast = useToasts();
  const [isDeleting, setIsDeleting] = useState(false);

  async function askToDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.question'),
      message: t('deletion.consequence'),
      confirmLabel: t('deletion.confirm'),
    });
    if (!isConfirmed) return;

    setIsDeleting(true);
    await auth.deleteAccount().then(() => toast.success(t('deletion.done')), toast.failure);
    setIsDeleting(false);
  }

  return { askToDelete, isDeleting };
}
