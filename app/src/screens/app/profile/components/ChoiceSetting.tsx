import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { ChoiceProps } from '@/components/choice';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useAttempt } from '@/lib/useAttempt';

interface ChoiceSettingProps<Value extends string> extends ChoiceProps<Value> {
  icon: LucideIcon;
  options: { value: Value; label: string; detail?: string; icon?: LucideIcon }[];
}

/** A row that opens a sheet of options. Choosing one closes the sheet. */
export function ChoiceSetting<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: ChoiceSettingProps<Value>): ReactNode {
  const attempt = useAttempt();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function choose(choice: Value): void {
    setIsOpen(false);
    if (choice !== value) void attempt(() => onChange(choice));
  }

  return (
    <>
      <Row icon={icon} title={label} value={chosen?.label} onPress={() => setIsOpen(true)} />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={label} className="-mx-4">
          {options.map((option) => (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={option === chosen}
              onPress={() => choose(option.value)}
              className="active:bg-default"
            >
              <Row
                icon={option.icon}
                title={option.label}
                detail={option.detail}
                trailing={option === chosen && <Icon icon={Check} tone="accent" />}
              />
            </Pressable>
          ))}
        </View>
      </Sheet>
    </>
  );
}
