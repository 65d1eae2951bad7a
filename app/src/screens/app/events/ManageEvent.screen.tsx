import { useNavigation } from '@react-navigation/native';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineNotice } from '@/components/OfflineNotice';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScrollPage } from '@/layouts/ScrollPage';
import { useAttempt } from '@/lib/useAttempt';
import type { ScreenProps } from '@/navigation/screens';
import { useAccount } from '@/stores/account.store';
import { useEvent, useEventState } from '@/stores/events.store';
import { EventHeadline } from './components/EventHeadline';
import { StepButton } from './components/StepButton';
import { stepsFrom } from './organiser-steps';

export function ManageEventScreen({ route }: ScreenProps<'ManageEvent'>): ReactNode {
  const query = useEvent(route.params.id);
  return <QueryView query={query}>{(event) => <ManagePage event={event} />}</QueryView>;
}

function ManagePage({ event }: { event: EventView }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { events } = useAccount();
  const attempt = useAttempt();
  const state = useEventState(event);
  const { id, registrationOpen } = event;

  return (
    <ScrollPage>
      <OfflineNotice message={t('manage.offline')} />
      <EventHeadline event={event} state={state} />
      <RowGroup>
        {state !== 'cancelled' && (
          <Row
            icon={Pencil}
            title={t('manage.edit')}
            onPress={() => navigation.navigate('EditEvent', { id })}
          />
        )}
        {state !== 'draft' && (
          <Row
            icon={Users}
            title={t('entrants.title')}
            onPress={() => navigation.navigate('Entrants', { id })}
          />
        )}
        {(state === 'live' || state === 'finished') && (
          <Row
            icon={Download}
            title={t('manage.download')}
            detail={t('manage.downloadDetail')}
            onPress={() => attempt(() => events.downloadResults(id))}
          />
        )}
      </RowGroup>
      <View className="gap-3">
        {stepsFrom(state, registrationOpen).map((step) => (
          <StepButton key={step} eventId={id} step={step} />
        ))}
      </View>
    </ScrollPage>
  );
}
