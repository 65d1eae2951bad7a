import type { PropsWithChildren, ReactNode } from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export type Options<Value> = [value: Value, text: string][];

export function Panel({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Toggle({ label, value, onChange }: FieldProps<boolean>): ReactNode {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

export function Choice<Value>(props: FieldProps<Value> & { options: Options<Value> }): ReactNode {
  const { label, value, options, onChange } = props;

  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={String(value)}
        onChange={({ target }) => {
          const chosen = options[target.selectedIndex];
          if (chosen) onChange(chosen[0]);
        }}
      >
        {options.map(([option, text]) => (
          <option key={text} value={String(option)}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
