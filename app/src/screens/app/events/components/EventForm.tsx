import { zodResolver } from '@hookform/resolvers/zod';
import { canEditEvent, type EventState } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { SubmitPage } from '@/layouts/SubmitPage';
import { useNow } from '@/lib/useNow';
import { useUser } from '@/stores/account.store';
import { eventFormSchema, type TypedEvent } from '../event-form';
import { CourseFields } from './CourseFields';
import { WindowFields } from './WindowFields';

interface EventFormProps {
  state: EventState;
  defaultValues: TypedEvent;
  submitLabel: string;
  onSubmit(typed: TypedEvent): Promise<void>;
}

export function EventForm({
  state,
  defaultValues,
  submitLabel,
  onSubmit,
}: EventFormProps): ReactNode {
  const { t } = useTranslation('events');
  const { units } = useUser();
  const now = useNow();
  const form = useForm({
    resolver: zodResolver(eventFormSchema(units, state, now)),
    defaultValues,
  });
  const { control } = form;

  return (
    <SubmitPage form={form} submitLabel={submitLabel} onSubmit={onSubmit}>
      <OfflineNotice message={t('manage.offline')} />
      {state !== 'draft' && <Notice message={t(`form.about.${state}`)} />}
      <FormField control={control} name="name" label={t('form.name')} autoCapitalize="words" />
      {canEditEvent(state, 'liveEnd') && (
        <WindowFields control={control} canMoveStart={canEditEvent(state, 'liveStart')} />
      )}
      {canEditEvent(state, 'distanceM') && <CourseFields control={control} />}
    </SubmitPage>
  );
}
