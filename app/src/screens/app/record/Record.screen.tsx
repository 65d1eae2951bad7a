import { MAX_GUIDE_POINTS } from '@wayfellow/core';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { MapCard } from '@/components/MapCard';
import { FixedPage } from '@/layouts/FixedPage';
import { useIsTallPhone } from '@/lib/useIsTallPhone';
import type { ScreenProps } from '@/navigation/screens';
import { useRecording } from '@/stores/recorder.store';
import { useRouteLines } from '@/stores/routes.store';
import { EventProgress } from '../events/components/EventProgress';
import { LiveStep } from '../guides/components/LiveStep';
import { RouteStatus } from '../routes/components/RouteStatus';
import { LiveFigures } from './components/LiveFigures';
import { RecordControls } from './components/RecordControls';
import { RecordStatus } from './components/RecordStatus';
import { RecordWarnings } from './components/RecordWarnings';

/** Going back leaves the recording running. */
export function RecordScreen({ navigation }: ScreenProps<'Record'>): ReactNode {
  const recording = useRecording();
  const guide = useRouteLines(recording?.routeId ?? null, MAX_GUIDE_POINTS);
  const isTall = useIsTallPhone();
  const isFinished = recording?.state === 'finished';

  // Finish and the time limit both lead here.
  useEffect(() => {
    if (isFinished) navigation.replace('Summary');
  }, [isFinished, navigation]);

  if (!recording) return null;

  const { lines, tail, lastFix } = recording;
  // Until the first steps make a line, the map shows where the mover stands.
  const isAtStart = lastFix !== null && lines.length === 0 && tail.length === 0;
  // On a short phone a workout's step takes the map's place, and the map is a scroll away.
  const isMapLast = !isTall && recording.workoutId !== null;
  const map = (
    <MapCard
      isLive
      lines={lines}
      guide={guide}
      tail={isAtStart ? [[lastFix]] : tail}
      className={isMapLast ? 'h-56' : 'min-h-20 flex-1'}
    />
  );

  return (
    <FixedPage footer={<RecordControls isPaused={recording.state === 'paused'} />}>
      <RecordStatus recording={recording} />
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-2 px-4 pb-1">
        <RecordWarnings isStorageFull={recording.isStorageFull} />
        <LiveStep recording={recording} />
        {recording.eventId !== null && <EventProgress recording={recording} />}
        <RouteStatus />
        {!isMapLast && map}
        <LiveFigures recording={recording} />
        {isMapLast && map}
      </ScrollView>
    </FixedPage>
  );
}
