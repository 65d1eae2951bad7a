import { effortAt, type ChallengeDraft } from '@wayfellow/core';
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/DateField';
import { FormField } from '@/components/FormField';
import { SelectField } from '@/components/SelectField';
import { useUser } from '@/stores/account.store';
import { CUSTOM_DISTANCE, isDistanceTyped, usualDistancesM } from '../challenge-form';
import type { TypedChallenge } from '../challenge-form';
import { useChallengeText } from '../hooks/useChallengeText';

interface FieldsProps {
  control: Control<TypedChallenge, unknown, ChallengeDraft>;
}

/** How much, and by when. Each kind of challenge asks in its own way. */
export function TargetFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation('challenges');
  const { units } = useUser();
  const [kind, usualDistance] = useWatch({ control, name: ['kind', 'usualDistance'] });
  const deadline = useController({ control, name: 'deadline' });

  if (kind === 'consistency') {
    return (
      <>
        <FormField
          control={control}
          name="targetValue"
          label={t('form.sessions')}
          inputMode="numeric"
        />
        <FormField
          control={control}
          name="weeks"
          label={t('form.weeks')}
          hint={t('form.weeksHint')}
          inputMode="numeric"
        />
      </>
    );
  }
  return (
    <>
      {kind === 'personalBest' && <UsualDistanceField control={control} />}
      {isDistanceTyped({ kind, usualDistance }) && (
        <FormField
          control={control}
          name="targetValue"
          label={t(`form.distance.${units}`)}
          inputMode="decimal"
        />
      )}
      <DateField
        label={t('form.deadline')}
        mode="date"
        value={deadline.field.value}
        onChange={deadline.field.onChange}
        hint={t('form.deadlineHint')}
        error={deadline.fieldState.error?.message}
      />
    </>
  );
}

function UsualDistanceField({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation('challenges');
  const text = useChallengeText();
  const { units } = useUser();
  const activityType = useWatch({ control, name: 'activityType' });
  const { value, onChange } = useController({ control, name: 'usualDistance' }).field;

  // A choice made for another activity stays on offer.
  const chosenM = value === CUSTOM_DISTANCE ? [] : [Number(value)];
  const options = [...new Set([...usualDistancesM(activityType, units), ...chosenM])]
    .sort((a, b) => a - b)
    .map((distanceM) => {
      const effort = effortAt(distanceM);
      const label = effort ? t(`form.efforts.${effort}`) : text.target(distanceM);
      return { value: String(distanceM), label };
    });

  return (
    <SelectField
      label={t('form.effort')}
      options={[...options, { value: CUSTOM_DISTANCE, label: t('form.custom') }]}
      value={value}
      onChange={onChange}
    />
  );
}
