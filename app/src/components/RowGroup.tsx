import { Surface } from 'heroui-native/surface';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** A card of rows with a hairline between each two. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Surface className="p-0">
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <View className="mx-4 h-px bg-border" />}
          {row}
        </>
      ))}
    </Surface>
  );
}
