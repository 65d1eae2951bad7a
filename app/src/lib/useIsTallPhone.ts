import { useSafeAreaFrame } from 'react-native-safe-area-context';

const TALL_PHONE_HEIGHT = 700;

export function useIsTallPhone(): boolean {
  return useSafeAreaFrame().height >= TALL_PHONE_HEIGHT;
}
