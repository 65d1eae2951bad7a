import { useLayoutEffect, useState } from 'react';
import { Uniwind } from 'uniwind';
import type { KeyValueStore } from '@/device/storage';
import { useWayfellow } from './wayfellow.store';

// The phone's choice, not the account's, so that Welcome has it too.
const THEME_KEY = 'theme';

export const THEMES = ['system', 'dark', 'light'] as const;
type Theme = (typeof THEMES)[number];

function keptTheme(preferences: KeyValueStore): Theme {
  return THEMES.find((theme) => theme === preferences.getItem(THEME_KEY)) ?? 'system';
}

/** For the app's root. A layout effect runs before the first paint. */
export function useThemeAtLaunch(preferences: KeyValueStore): void {
  useLayoutEffect(() => Uniwind.setTheme(keptTheme(preferences)), [preferences]);
}

/** Uniwind tells the system too, so the status bar, keyboard, pickers and map follow. */
export function useThemeSetting(): { theme: Theme; chooseTheme(theme: Theme): void } {
  const { preferences } = useWayfellow().device;
  const [theme, setTheme] = useState(() => keptTheme(preferences));
  return {
    theme,
    chooseTheme(chosen) {
      preferences.setItem(THEME_KEY, chosen);
      Uniwind.setTheme(chosen);
      setTheme(chosen);
    },
  };
}
