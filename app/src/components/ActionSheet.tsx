import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './action';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';
import type { Tone } from './tone';

interface ActionSheetProps extends SheetProps {
  actions: (Action & { icon: LucideIcon; tone?: Tone })[];
}

/** A list of things to do. Choosing one closes the sheet. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <View className="-mx-4">
        {actions.map(({ label, icon, tone, onPress }) => (
          <Row
            key={label}
            title={label}
            icon={icon}
            tone={tone}
            trailing={null}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
