import { clsx } from 'clsx';
import { Input } from 'heroui-native/input';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Field } from './Field';

interface FormFieldProps<Typed extends FieldValues, Parsed> extends TextInputProps {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
  label: string;
  hint?: string;
}

export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FormFieldProps<Typed, Parsed>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Input
        ref={ref}
        variant="secondary"
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        isInvalid={error !== undefined}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-2xl px-4 text-[16px]',
          inputProps.multiline ? 'min-h-28 py-3' : 'min-h-13',
        )}
        {...inputProps}
      />
    </Field>
  );
}
