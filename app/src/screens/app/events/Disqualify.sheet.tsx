import { zodResolver } from '@hookform/resolvers/zod';
import { disqualificationReasonSchema } from '@wayfellow/core';
import type { Entrant } from '@wayfellow/server/schemas/event.schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormField } from '@/components/FormField';
import { FormSheet } from '@/components/FormSheet';
import { useToasts } from '@/components/useToasts';
import { nameOf } from '@/lib/name-of';
import { useAccount } from '@/stores/account.store';

const reasonFormSchema = z.object({ reason: disqualificationReasonSchema });

interface DisqualifySheetProps {
  eventId: string;
  entrant: Pick<Entrant, 'userId' | 'displayName'>;
  onClose(): void;
}

export function DisqualifySheet({ eventId, entrant, onClose }: DisqualifySheetProps): ReactNode {
  const { t } = useTranslation('events');
  const { events } = useAccount();
  const toast = useToasts();
  const form = useForm({ resolver: zodResolver(reasonFormSchema), defaultValues: { reason: '' } });
  const name = nameOf(entrant);

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      title={t('disqualify.title', { name })}
      description={t('disqualify.about')}
      form={form}
      submitLabel={t('disqualify.action')}
      onSubmit={async ({ reason }) => {
        await events.disqualify(eventId, entrant.userId, reason);
        toast.success(t('disqualify.done', { name }));
      }}
    >
      <FormField control={form.control} name="reason" label={t('disqualify.reason')} autoFocus />
    </FormSheet>
  );
}
