import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetHost } from '@/components/Sheet';
import { TitleSlab } from './components/TitleSlab';
import type { ScreenEntry } from './screen-table';
import type { ScreenName, StackParams } from './screens';

const Stack = createNativeStackNavigator<StackParams>();

type RootStack = typeof Stack;

// Types useNavigation() everywhere.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

interface StackNavigatorProps {
  screens: { [Name in ScreenName]?: ScreenEntry<Name> };
  /** The screens that are open at first, from the bottom up. */
  openAtFirst: ScreenName[];
}

export function StackNavigator({ screens, openAtFirst }: StackNavigatorProps): ReactNode {
  const { i18n } = useTranslation();
  const background = useThemeColor('background');
  const names = Object.keys(screens).filter((name): name is ScreenName => name in screens);

  function declareScreen<Name extends ScreenName>(name: Name): ReactNode {
    const entry = screens[name];
    return (
      entry && (
        <Stack.Screen
          key={name}
          name={name}
          component={entry.component}
          options={{ title: entry.title(i18n.t), ...entry.options }}
        />
      )
    );
  }

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      initialState={{ routes: openAtFirst.map((name) => ({ name })) }}
    >
      <Stack.Navigator screenOptions={{ header: (props) => <TitleSlab {...props} /> }}>
        {names.map(declareScreen)}
      </Stack.Navigator>
      <SheetHost />
    </NavigationContainer>
  );
}
