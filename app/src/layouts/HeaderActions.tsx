import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';

/** Puts its children at the right of the screen's header, wherever it is rendered. */
export function HeaderActions({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => children });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, children]);
  return null;
}
