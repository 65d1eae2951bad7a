import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { LIMITED_TEXT_SCALE, Text } from './Text';

/** Shows the chosen option, and opens a sheet of the others. */
export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;

  function choose(option: Value): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${chosen}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-border pr-3 pl-4 active:opacity-60"
      >
        <Text maxFontSizeMultiplier={LIMITED_TEXT_SCALE} className="font-semibold text-sm">
          {chosen}
        </Text>
        <Icon icon={ChevronDown} size={16} tone="muted" />
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <View className="-mx-4">
          {options.map((option) => (
            <Row
              key={option.value}
              title={option.label}
              trailing={option.value === value && <Icon icon={Check} tone="accent" />}
              onPress={() => choose(option.value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
