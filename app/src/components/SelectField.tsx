import { useThemeColor } from 'heroui-native/hooks';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Dropdown } from 'react-native-element-dropdown';
import { useResolveClassNames } from 'uniwind';
import type { ChoiceProps } from './choice';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Row';

interface SelectFieldProps<Value extends string> extends ChoiceProps<Value> {
  hint?: string;
  error?: string;
}

export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
  hint,
  error,
}: SelectFieldProps<Value>): ReactNode {
  const [field, overlay, border] = useThemeColor(['default', 'overlay', 'border']);
  const textStyle = useResolveClassNames('font-normal text-base text-foreground');
  const chosen = options.find((option) => option.value === value);
  return (
    <Field label={label} hint={hint} error={error}>
      <Dropdown
        data={options}
        labelField="label"
        valueField="value"
        value={value}
        onChange={(option: { value: Value }) => onChange(option.value)}
        accessibilityLabel={chosen ? `${label}: ${chosen.label}` : label}
        placeholder=""
        autoScroll={false}
        renderRightIcon={() => <Icon icon={ChevronDown} tone="muted" />}
        renderItem={(option: { label: string }, isSelected) => (
          <Row title={option.label} trailing={isSelected && <Icon icon={Check} tone="accent" />} />
        )}
        activeColor={field}
        selectedTextStyle={textStyle}
        style={{ minHeight: 52, paddingHorizontal: 16, borderRadius: 16, backgroundColor: field }}
        containerStyle={{
          overflow: 'hidden',
          borderRadius: 16,
          borderColor: border,
          backgroundColor: overlay,
        }}
      />
    </Field>
  );
}
