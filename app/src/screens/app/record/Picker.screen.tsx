import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { SectionTitle } from '@/components/SectionTitle';
import { SessionRow } from '@/components/SessionRow';
import { ScrollPage } from '@/layouts/ScrollPage';
import type { ScreenProps } from '@/navigation/screens';
import { useRecordingState } from '@/stores/recorder.store';
import { useRecentSessions, useSessionPages } from '@/stores/sessions.store';
import { EventChoice } from '../events/components/EventChoice';
import { ChosenWorkout } from '../guides/components/ChosenWorkout';
import { RouteChoice } from '../routes/components/RouteChoice';
import { ActivityChoice } from './components/ActivityChoice';
import { BackgroundExplanation } from './components/BackgroundExplanation';
import { LocationBlocked } from './components/LocationBlocked';
import { isBlocked } from './hooks/useLocationAccess';
import { useSettingsAction } from './hooks/useSettingsAction';
import { useStartRecording } from './hooks/useStartRecording';

export function PickerScreen({ navigation, route }: ScreenProps<'Picker'>): ReactNode {
  const { t } = useTranslation('record');
  const [latest] = useRecentSessions(1);
  const [type, setType] = useState(route.params?.type ?? latest?.type ?? 'run');
  const [lastOfType] = useSessionPages(type).sessions;
  const { access, stage, isBusy, checkAccess, start, answerBackground } = useStartRecording(
    type,
    route.params,
  );
  const settings = useSettingsAction();
  const hasRecording = useRecordingState() !== null;

  // There is one recording at a time, whether it began just now or before this screen opened.
  useEffect(() => {
    if (hasRecording && !isBusy) navigation.replace('Record');
  }, [hasRecording, isBusy, navigation]);

  if (isBlocked(access)) return <LocationBlocked access={access} onCheckAgain={checkAccess} />;
  if (stage === 'explainingBackground') {
    return <BackgroundExplanation isBusy={isBusy} onAnswer={answerBackground} />;
  }

  return (
    <ScrollPage
      footer={
        <Button
          size="lg"
          icon={Play}
          label={t(`picker.start.${type}`)}
          isBusy={isBusy}
          onPress={start}
        />
      }
    >
      {stage === 'failed' && (
        <Notice
          tone="danger"
          title={t('picker.failed.title')}
          message={t('picker.failed.message')}
        />
      )}
      {route.params?.workoutId ? (
        <ChosenWorkout
          id={route.params.workoutId}
          onRemove={() => navigation.setParams({ workoutId: null })}
        />
      ) : (
        <ActivityChoice value={type} onChange={setType} />
      )}
      <EventChoice
        type={type}
        eventId={route.params?.eventId ?? null}
        onChange={(eventId) => navigation.setParams({ eventId })}
      />
      <RouteChoice
        type={type}
        routeId={route.params?.routeId ?? null}
        onChange={(routeId) => navigation.setParams({ routeId })}
      />
      {access === 'unasked' && <Notice icon={MapPin} message={t('access.unasked')} />}
      {access === 'whileInUse' && (
        <Notice
          tone="warning"
          title={t('access.whileInUse.title')}
          message={t('access.whileInUse.message')}
          action={settings}
        />
      )}
      <OfflineNotice message={t('picker.offline')} />
      {lastOfType && (
        <>
          <SectionTitle title={t(`picker.last.${type}`)} />
          <SessionRow session={lastOfType} />
        </>
      )}
    </ScrollPage>
  );
}
