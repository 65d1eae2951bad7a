import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/Confirm';
import { useToasts } from '@/components/useToasts';
import { useAccount } from '@/stores/account.store';
import { STEPS, type StepName } from '../organiser-steps';

interface StepButtonProps {
  eventId: string;
  step: StepName;
  size?: 'md' | 'lg';
}

/** Takes one of an organiser's steps, after saying what it will do to entrants. */
export function StepButton({ eventId, step, size }: StepButtonProps): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { events } = useAccount();
  const confirm = useConfirm();
  const toast = useToasts();
  const { icon, variant, take } = STEPS[step];
  const label = t(`steps.${step}.label`);

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await take(events, eventId);
      toast.success(t(`steps.${step}.done`));
      if (step === 'delete') navigation.dispatch(StackActions.popToTop());
    },
    onError: toast.failure,
  });

  async function askAndTake(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`steps.${step}.question`),
      message: t(`steps.${step}.effect`),
      confirmLabel: label,
      cancelLabel: t('manage.keep'),
      variant: variant === 'dangerSoft' ? 'danger' : 'primary',
    });
    if (isConfirmed) mutate();
  }

  return (
    <Button
      label={label}
      icon={icon}
      variant={variant}
      size={size}
      isBusy={isPending}
      onPress={askAndTake}
    />
  );
}
