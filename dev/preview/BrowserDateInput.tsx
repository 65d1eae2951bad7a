import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import type { DateInputProps } from '@/device/views';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateInput({ label, mode, value, onChange }: DateInputProps): ReactNode {
  const { type, pattern } = INPUTS[mode];

  return (
    <input
      aria-label={label}
      className="h-12 rounded-2xl bg-default px-3 font-normal text-base text-foreground scheme-light-dark"
      type={type}
      value={format(value, pattern)}
      onChange={(event) => {
        const picked = parseISO(event.target.value);
        if (isValid(picked)) onChange(picked);
      }}
    />
  );
}
