import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from './Button';
import { useConfirmDiscard } from './Confirm';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';
import { useSubmit } from './useSubmit';

interface FormSheetProps<Typed extends FieldValues, Parsed> extends SheetProps {
  form: UseFormReturn<Typed, unknown, Parsed>;
  submitLabel: string;
  /** The sheet closes when this succeeds, and shows why when it throws. */
  onSubmit(values: Parsed): unknown;
  children: ReactNode;
}

export function FormSheet<Typed extends FieldValues, Parsed>({
  form,
  submitLabel,
  onSubmit,
  onClose,
  children,
  ...sheet
}: FormSheetProps<Typed, Parsed>): ReactNode {
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });

  function close(): void {
    onClose();
    form.reset();
  }

  async function askToClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) close();
  }

  const { submit, isSubmitting, failure } = useSubmit(form, async (values) => {
    await onSubmit(values);
    close();
  });

  return (
    <Sheet {...sheet} onClose={askToClose} isSwipeable={!isDirty}>
      {children}
      {failure !== undefined && <Notice tone="danger" message={failure} />}
      <Button label={submitLabel} size="lg" isBusy={isSubmitting} onPress={submit} />
    </Sheet>
  );
}
