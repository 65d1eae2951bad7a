import { useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { describeFailure } from '@/lib/describe-failure';

interface Submission {
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** Why the last try failed, as a sentence, until the next try or a reset. */
  failure: string | undefined;
}

/** Validates a form, then hands its parsed values to `onSubmit`, which may throw. */
export function useSubmit<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  onSubmit: (values: Parsed) => unknown,
): Submission {
  const { isSubmitting, isSubmitted } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<string>();

  async function send(values: Parsed): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      // On a small phone the keyboard would cover the reason.
      Keyboard.dismiss();
      setFailure(describeFailure(error));
    }
  }

  async function submit(): Promise<void> {
    // The keyboard's return key still works while the button is busy.
    if (isSubmitting) return;
    setFailure(undefined);
    await form.handleSubmit(send)();
  }

  return { submit, isSubmitting, failure: isSubmitted ? failure : undefined };
}
