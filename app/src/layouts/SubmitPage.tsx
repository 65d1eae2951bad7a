import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '@/components/Button';
import { useConfirmDiscard } from '@/components/Confirm';
import { Notice } from '@/components/Notice';
import { useSubmit } from '@/components/useSubmit';
import { FormPage } from './FormPage';

interface SubmitPageProps<Typed extends FieldValues, Parsed> {
  form: UseFormReturn<Typed, unknown, Parsed>;
  submitLabel: string;
  /** Shown above the button, for an error that may be scrolled out of sight. */
  problem?: string;
  onSubmit(values: Parsed): Promise<void>;
  children: ReactNode;
}

/** A form with one button. It shows why a save failed, and asks before changes are left behind. */
export function SubmitPage<Typed extends FieldValues, Parsed>({
  form,
  submitLabel,
  problem,
  onSubmit,
  children,
}: SubmitPageProps<Typed, Parsed>): ReactNode {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });
  const { submit, isSubmitting, failure } = useSubmit(form, onSubmit);
  const message = problem ?? failure;

  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  const footer = (
    <>
      {message !== undefined && <Notice tone="danger" message={message} />}
      <Button label={submitLabel} size="lg" isBusy={isSubmitting} onPress={submit} />
    </>
  );

  return <FormPage footer={footer}>{children}</FormPage>;
}
