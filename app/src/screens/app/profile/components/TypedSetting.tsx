import type { LucideIcon } from 'lucide-react-native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { RenameSheet } from '@/components/RenameSheet';
import { Row } from '@/components/Row';

type SheetFields<Value> = Omit<ComponentProps<typeof RenameSheet<Value>>, 'isOpen' | 'onClose'>;

interface TypedSettingProps<Value> extends SheetFields<Value> {
  icon: LucideIcon;
  value?: string;
  /** In place of `value`, for one that may be too long to sit beside the title. */
  detail?: string;
}

/** A row that opens a sheet with one field. */
export function TypedSetting<Value>({
  icon,
  value,
  detail,
  ...sheet
}: TypedSettingProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={sheet.title}
        value={value}
        detail={detail}
        onPress={() => setIsOpen(true)}
      />
      <RenameSheet {...sheet} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
