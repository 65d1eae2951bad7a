import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface PageProps {
  children: ReactNode;
  /** The page's main actions, which stay within a thumb's reach. */
  footer?: ReactNode;
}

/** The room at the end lets the last card scroll clear of the raised Start button. */
export const PAGE_PADDING = { padding: 16, paddingBottom: 40 };

export const PAGE_CONTENT = { ...PAGE_PADDING, flexGrow: 1, gap: 16 };

/** The height of the home bar, or none in a tab, where the tab bar covers it. */
export function useHomeBarInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInTab ? 0 : bottom;
}
