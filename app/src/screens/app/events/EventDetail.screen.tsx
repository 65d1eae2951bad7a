import { useNavigation } from '@react-navigation/native';
import type { EventDetail } from '@wayfellow/server/schemas/event.schema';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineNotice } from '@/components/OfflineNotice';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { GonePage } from '@/layouts/GonePage';
import { ScrollPage } from '@/layouts/ScrollPage';
import type { ScreenProps } from '@/navigation/screens';
import { isApiFailure } from '@/services/api/api-error';
import { useEvent, useEventState } from '@/stores/events.store';
import { useRecordingState } from '@/stores/recorder.store';
import { AwaitingSyncNotice } from './components/AwaitingSyncNotice';
import { EventHeadline } from './components/EventHeadline';
import { EventTerms } from './components/EventTerms';
import { Leaders } from './components/Leaders';
import { MyAttempts } from './components/MyAttempts';
import { MyStanding } from './components/MyStanding';
import { canRegister, RegisterButton } from './components/RegisterButton';
import { StartEventButton } from './components/StartEventButton';
import { StepButton } from './components/StepButton';
import { WithdrawButton } from './components/WithdrawButton';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactNode {
  const { t } = useTranslation('events');
  const query = useEvent(route.params.id);

  if (isApiFailure(query.error, 'refused')) {
    return (
      <GonePage
        icon={Flag}
        title={t('gone.title')}
        message={t('gone.message')}
        backLabel={t('gone.action')}
        backTo="Compete"
      />
    );
  }

  return <QueryView query={query}>{(event) => <EventPage event={event} />}</QueryView>;
}

function EventPage({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const state = useEventState(event);
  const isRecording = useRecordingState() !== null;
  const { id, registration, registrationOpen, canManage } = event;
  const hasBoard = state === 'live' || state === 'finished';
  const isTakingPart =
    (state === 'open' || state === 'live') && registration?.disqualifiedReason === null;

  function mainAction(): ReactNode {
    if (state === 'draft' && canManage) return <StepButton eventId={id} step="publish" size="lg" />;
    if (canRegister(event, state)) return <RegisterButton eventId={id} size="lg" />;
    if (state === 'live' && isTakingPart && !isRecording) return <StartEventButton event={event} />;
    return null;
  }

  return (
    <ScrollPage footer={mainAction()}>
      <OfflineNotice message={isTakingPart ? t('detail.offline') : undefined} />
      <EventHeadline event={event} state={state} />
      {canManage && (
        <RowGroup>
          <Row
            icon={SlidersHorizontal}
            title={t('manage.title')}
            onPress={() => navigation.navigate('ManageEvent', { id })}
          />
        </RowGroup>
      )}
      <MyStanding event={event} state={state} />
      {hasBoard && registration && <AwaitingSyncNotice event={event} />}
      {hasBoard && <Leaders eventId={id} />}
      <MyAttempts event={event} />
      {state !== 'cancelled' && <EventTerms event={event} />}
      {isTakingPart && (
        <WithdrawButton eventId={id} canRegisterAgain={state === 'open' && registrationOpen} />
      )}
    </ScrollPage>
  );
}
