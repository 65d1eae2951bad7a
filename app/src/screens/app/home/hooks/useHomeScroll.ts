import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useRecordingState } from '@/stores/recorder.store';

/** Takes Home to its top when its tab is pressed again, and when a recording begins or ends. */
export function useHomeScroll(): RefObject<ScrollView | null> {
  const page = useRef<ScrollView>(null);
  const hasRecording = useRecordingState() !== null;
  useScrollToTop(page);

  // The running session shows at the top, and then any badge that it earned.
  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [hasRecording]);

  return page;
}
