import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { Field } from './Field';
import { useToneColor } from './tone';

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
  const placeholderColor = useToneColor('muted');
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        placeholderTextColor={placeholderColor}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-2xl border-2 bg-default px-3.5 font-normal text-[16px] text-foreground outline-0',
          error ? 'border-danger-ink' : 'border-transparent focus:border-accent-ink',
          inputProps.multiline ? 'min-h-28 py-3' : 'min-h-13',
        )}
        {...inputProps}
      />
    </Field>
  );
}
