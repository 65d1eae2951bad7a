import { useMutation } from '@tanstack/react-query';
import type { EventState } from '@wayfellow/core';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useToasts } from '@/components/useToasts';
import { useAccount } from '@/stores/account.store';

interface RegisterButtonProps extends Pick<ComponentProps<typeof Button>, 'size' | 'variant'> {
  eventId: string;
}

export function canRegister(event: EventView, state: EventState): boolean {
  return state === 'open' && event.registrationOpen && event.registration === null;
}

export function RegisterButton({ eventId, ...look }: RegisterButtonProps): ReactNode {
  const { t } = useTranslation('events');
  const { events } = useAccount();
  const toast = useToasts();
  const { mutate, isPending } = useMutation({
    mutationFn: () => events.register(eventId),
    onSuccess: () => toast.success(t('entry.registered')),
    onError: toast.failure,
  });
  return <Button {...look} label={t('entry.register')} isBusy={isPending} onPress={mutate} />;
}
