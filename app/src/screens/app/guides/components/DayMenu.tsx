import { readMeal } from '@wayfellow/core';
import Apple from 'lucide-react-native/icons/apple';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconDisc } from '@/components/IconDisc';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';

/** By the names that staff give meals. */
const MEAL_ICONS = new Map([
  ['breakfast', EggFried],
  ['lunch', Sandwich],
  ['snack', Apple],
  ['dinner', CookingPot],
]);

export function DayMenu({ meals }: { meals: string[] }): ReactNode {
  return (
    <RowGroup>
      {meals.map(readMeal).map(({ name, food }, index) => (
        <View key={index} accessible className="flex-row items-center gap-3 p-4">
          <IconDisc icon={MEAL_ICONS.get(name?.toLowerCase() ?? '') ?? Utensils} />
          <View className="flex-1 gap-0.5">
            {name !== null && <Text variant="label">{name}</Text>}
            <Text className="font-medium">{food}</Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
