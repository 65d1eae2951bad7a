import { zodResolver } from '@hookform/resolvers/zod';
import { groupFieldsSchema, type GroupFields } from '@wayfellow/core';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/Field';
import { FormField } from '@/components/FormField';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Segments } from '@/components/Segments';
import { SubmitPage } from '@/layouts/SubmitPage';
import { groupFormSchema, type GroupFormValues } from '../group-form.schema';
import { useWhereabouts } from '../hooks/useWhereabouts';
import { HomePointField } from './HomePointField';

const VISIBILITIES = groupFieldsSchema.shape.visibility.options;

interface GroupFormProps {
  /** Left out for a new group. */
  saved?: GroupFields;
  submitLabel: string;
  onSubmit(fields: GroupFields): Promise<void>;
}

export function GroupForm({ saved, submitLabel, onSubmit }: GroupFormProps): ReactNode {
  const { t } = useTranslation('groups');
  const here = useWhereabouts().data?.point;
  const form = useForm<GroupFormValues, unknown, GroupFields>({
    resolver: zodResolver(groupFormSchema),
    defaultValues: {
      name: saved?.name ?? '',
      description: saved?.description ?? '',
      visibility: saved?.visibility ?? 'public',
      home: saved && { lat: saved.homeLat, lng: saved.homeLng },
    },
  });
  const { control } = form;
  const visibility = useController({ control, name: 'visibility' }).field;
  const home = useController({ control, name: 'home' });
  // The map can't take focus as a text field does, so its own error may be out of sight.
  const problem = home.fieldState.invalid ? t('home.missing') : undefined;

  useEffect(() => {
    if (here && !form.getValues('home')) form.resetField('home', { defaultValue: here });
  }, [form, here]);

  return (
    <SubmitPage form={form} submitLabel={submitLabel} problem={problem} onSubmit={onSubmit}>
      <OfflineNotice message={t('form.offline')} />
      <FormField control={control} name="name" label={t('form.name')} autoCapitalize="words" />
      <FormField
        control={control}
        name="description"
        label={t('form.description')}
        hint={t('form.descriptionHint')}
        multiline
      />
      <Field label={t('form.visibility')} hint={t(`form.visibilityHint.${visibility.value}`)}>
        <Segments
          label={t('form.visibility')}
          options={VISIBILITIES.map((value) => ({ value, label: t(`visibility.${value}`) }))}
          value={visibility.value}
          onChange={visibility.onChange}
        />
      </Field>
      <HomePointField
        point={home.field.value}
        error={home.fieldState.error?.message}
        onChange={home.field.onChange}
      />
    </SubmitPage>
  );
}
