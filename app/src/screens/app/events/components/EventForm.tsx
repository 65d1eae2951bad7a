import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { canEditEvent, type EventState } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { useConfirmDiscard } from '@/components/Confirm';
import { FormField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { useSubmit } from '@/components/useSubmit';
import { FormPage } from '@/layouts/FormPage';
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
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { units } = useUser();
  const now = useNow();
  const form = useForm({
    resolver: zodResolver(eventFormSchema(units, state, now)),
    defaultValues,
  });
  const { control } = form;
  const { submit, isSubmitting, failure } = useSubmit(form, onSubmit);

  usePreventRemove(form.formState.isDirty && !isSubmitting, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  const footer = (
    <>
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      <Button label={submitLabel} size="lg" isBusy={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <FormPage footer={footer}>
      <OfflineNotice message={t('manage.offline')} />
      {state !== 'draft' && <Notice message={t(`form.about.${state}`)} />}
      <FormField control={control} name="name" label={t('form.name')} autoCapitalize="words" />
      {canEditEvent(state, 'liveEnd') && (
        <WindowFields control={control} canMoveStart={canEditEvent(state, 'liveStart')} />
      )}
      {canEditEvent(state, 'distanceM') && <CourseFields control={control} />}
    </FormPage>
  );
}
