import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { RenameSheet } from '@/components/RenameSheet';
import { Row } from '@/components/Row';

type SheetFields<Value> = Omit<ComponentProps<typeof RenameSheet<Value>>, 'isOpen' | 'onClose'>;

interface TypedSettingProps<Value> extends SheetFields<Value> {
  icon: LucideIcon;
  /** What the row shows, where that differs from what the field starts with. */
  shownValue?: string;
}

/** A row that opens a sheet with one field. */
export function TypedSetting<Value>({
  icon,
  shownValue,
  ...sheet
}: TypedSettingProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={sheet.title}
        value={shownValue ?? sheet.initialValue}
        onPress={() => setIsOpen(true)}
      />
      <RenameSheet {...sheet} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
