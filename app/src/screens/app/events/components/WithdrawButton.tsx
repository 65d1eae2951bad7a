import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/Confirm';
import { useToasts } from '@/components/useToasts';
import { useAccount } from '@/stores/account.store';

interface WithdrawButtonProps {
  eventId: string;
  canRegisterAgain: boolean;
}

export function WithdrawButton({ eventId, canRegisterAgain }: WithdrawButtonProps): ReactNode {
  const { t } = useTranslation('events');
  const { events } = useAccount();
  const confirm = useConfirm();
  const toast = useToasts();
  const withdraw = useMutation({
    mutationFn: () => events.withdraw(eventId),
    onSuccess: () => toast.success(t('entry.withdrawn')),
    onError: toast.failure,
  });

  async function askAndWithdraw(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('entry.withdrawTitle'),
      message: t(canRegisterAgain ? 'entry.canReturn' : 'entry.cannotReturn'),
      confirmLabel: t('entry.withdraw'),
      cancelLabel: t('entry.stay'),
    });
    if (isConfirmed) withdraw.mutate();
  }

  return (
    <Button
      label={t('entry.withdraw')}
      variant="dangerSoft"
      isBusy={withdraw.isPending}
      onPress={askAndWithdraw}
    />
  );
}
