import { useWindowDimensions } from 'react-native';

const MIN_ROOMY_WIDTH = 240;

/** Whether the text is so large for the screen that its words need the room of icons beside them. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROOMY_WIDTH;
}
