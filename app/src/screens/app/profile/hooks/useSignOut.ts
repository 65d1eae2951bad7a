import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/Confirm';
import { useToasts } from '@/components/useToasts';
import { useUnsyncedCount } from '@/stores/account.store';
import { useRecordingState } from '@/stores/recorder.store';
import { useWayfellow } from '@/stores/wayfellow.store';

/** Asks first, and says what would be left waiting on this phone. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('profile');
  const { auth } = useWayfellow();
  const confirm = useConfirm();
  const toast = useToasts();
  const unsyncedCount = useUnsyncedCount();
  const recordingState = useRecordingState();

  return async () => {
    const warnings = [];
    if (unsyncedCount > 0) warnings.push(t('signOut.unsynced', { count: unsyncedCount }));
    if (recordingState !== null) warnings.push(t('signOut.recording'));

    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: warnings.length > 0 ? warnings.join('\n\n') : t('signOut.message'),
      confirmLabel: warnings.length > 0 ? t('signOut.anyway') : t('signOut.action'),
    });
    if (isConfirmed) await auth.signOut().catch(toast.failure);
  };
}
