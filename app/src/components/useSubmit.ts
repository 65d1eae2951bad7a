import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { describeFailure } from '@/lib/describe-failure';

interface Submission {
  submit(): Promise<void>;
  isSubmitting: boolean;
  /** Why the last try failed, as a sentence. What was typed stays in the form. */
  failure: string | undefined;
}

/** Validates a form, then hands its parsed values to `onSubmit`, which may throw. */
export function useSubmit<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  onSubmit: (values: Parsed) => unknown,
): Submission {
  const { isSubmitting, errors } = useFormState({ control: form.control });

  async function send(values: Parsed): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', { message: describeFailure(error) });
    }
  }

  async function submit(): Promise<void> {
    // The keyboard's return key still works while the button is busy.
    if (!isSubmitting) await form.handleSubmit(send)();
  }

  return { submit, isSubmitting, failure: errors.root?.message };
}
