import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MapCard } from '@/components/MapCard';
import { FixedPage } from '@/layouts/FixedPage';
import type { ScreenProps } from '@/navigation/screens';
import { useRecording } from '@/stores/recorder.store';
import { LiveFigures } from './components/LiveFigures';
import { PausedBanner } from './components/PausedBanner';
import { RecordControls } from './components/RecordControls';
import { RecordStatus } from './components/RecordStatus';
import { RecordWarnings } from './components/RecordWarnings';

/** Going back leaves the recording running. */
export function RecordScreen({ navigation }: ScreenProps<'Record'>): ReactNode {
  const recording = useRecording();
  const isPaused = recording?.state === 'paused';
  const isFinished = recording?.state === 'finished';

  // Finish and the time limit both lead here.
  useEffect(() => {
    if (isFinished) navigation.replace('Summary');
  }, [isFinished, navigation]);

  if (!recording) return null;

  const { lines, tail, lastFix } = recording;
  // Until the first steps make a line, the map shows where the mover stands.
  const isAtStart = lastFix !== null && lines.length === 0 && tail.length === 0;

  return (
    <FixedPage footer={<RecordControls isPaused={isPaused} />}>
      <RecordStatus type={recording.type} signal={recording.signal} />
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-2 px-4">
        <RecordWarnings isStorageFull={recording.isStorageFull} />
        {/* The map takes whatever height the rest leaves. */}
        <View className="min-h-32 flex-1">
          <MapCard isLive lines={lines} tail={isAtStart ? [[lastFix]] : tail} className="flex-1" />
          {isPaused && <PausedBanner />}
        </View>
        <LiveFigures recording={recording} />
      </ScrollView>
    </FixedPage>
  );
}
