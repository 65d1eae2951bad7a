import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/Confirm';
import { useToasts } from '@/components/useToasts';
import { useAttempt } from '@/lib/useAttempt';
import { useCancelChallenge, type Challenge } from '@/stores/challenges.store';

export function CancelChallengeButton({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation('challenges');
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToasts();
  const cancel = useCancelChallenge();

  async function askAndCancel(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('cancel.title'),
      message: t(`cancel.${challenge.scope}`),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
    });
    if (!isConfirmed) return;

    await cancel.mutateAsync(challenge.id);
    toast.success(t('cancel.done'));
  }

  return (
    <Button
      label={t('cancel.action')}
      variant="dangerSoft"
      icon={Ban}
      isBusy={cancel.isPending}
      onPress={() => attempt(askAndCancel)}
    />
  );
}
