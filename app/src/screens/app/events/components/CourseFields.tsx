import { ACTIVITY_TYPES } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/Field';
import { FormField } from '@/components/FormField';
import { Segments } from '@/components/Segments';
import { SelectField } from '@/components/SelectField';
import { useUser } from '@/stores/account.store';
import { DISTANCE_CHOICES, type TypedEvent } from '../event-form';

/** The activity and the distance. */
export function CourseFields({ control }: { control: Control<TypedEvent> }): ReactNode {
  const { t } = useTranslation(['events', 'activity']);
  const { units } = useUser();
  const activityType = useController({ control, name: 'activityType' }).field;
  const distance = useController({ control, name: 'distance' }).field;
  return (
    <>
      <Field label={t('form.activity')}>
        <Segments
          label={t('form.activity')}
          options={ACTIVITY_TYPES.map((value) => ({ value, label: t(`activity:type.${value}`) }))}
          value={activityType.value}
          onChange={activityType.onChange}
        />
      </Field>
      <SelectField
        label={t('form.distance')}
        options={DISTANCE_CHOICES.map((value) => ({ value, label: t(`form.distances.${value}`) }))}
        value={distance.value}
        onChange={distance.onChange}
      />
      {distance.value === 'other' && (
        <FormField
          control={control}
          name="otherDistance"
          label={t(`form.otherDistance.${units}`)}
          inputMode="decimal"
        />
      )}
    </>
  );
}
