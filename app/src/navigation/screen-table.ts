import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { i18n } from 'i18next';
import type { ComponentType } from 'react';
import type { ScreenName, ScreenProps } from './screens';

export interface ScreenEntry<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  title(t: i18n['t']): string;
  options?: NativeStackNavigationOptions;
}

/** A feature's screens: one entry for each name in its param list. */
export type ScreenTable<Params> = { [Name in keyof Params & ScreenName]: ScreenEntry<Name> };
