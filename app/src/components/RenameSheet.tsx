import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { z } from 'zod';
import { FormField } from './FormField';
import { FormSheet } from './FormSheet';
import type { SheetProps } from './Sheet';

interface RenameSheetProps<Value> extends SheetProps {
  label: string;
  hint?: string;
  inputMode?: TextInputProps['inputMode'];
  initialValue: string;
  /** Reads the typed text. */
  schema: z.ZodType<Value>;
  onSave(value: Value): unknown;
}

/** A sheet with one field, which starts from `initialValue` each time that it opens. */
export function RenameSheet<Value>(props: RenameSheetProps<Value>): ReactNode {
  return props.isOpen && <RenameForm {...props} />;
}

function RenameForm<Value>({
  label,
  hint,
  inputMode,
  initialValue,
  schema,
  onSave,
  ...sheet
}: RenameSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(z.object({ text: z.preprocess((typed: string) => typed, schema) })),
    defaultValues: { text: initialValue },
  });
  return (
    <FormSheet {...sheet} form={form} submitLabel={t('save')} onSubmit={({ text }) => onSave(text)}>
      <FormField
        control={form.control}
        name="text"
        label={label}
        hint={hint}
        inputMode={inputMode}
        autoFocus
      />
    </FormSheet>
  );
}
