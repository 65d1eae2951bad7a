import type { ReactNode } from 'react';
import type { DateInputProps } from '@/device/views';
import { useWayfellow } from '@/stores/wayfellow.store';
import { Field } from './Field';

interface DateFieldProps extends DateInputProps {
  hint?: string;
  error?: string;
}

export function DateField({ hint, error, ...input }: DateFieldProps): ReactNode {
  const { DateInput } = useWayfellow().device.views;
  return (
    <Field label={input.label} hint={hint} error={error}>
      <DateInput {...input} />
    </Field>
  );
}
