import { useNavigation } from '@react-navigation/native';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/components/QueryView';
import { useToasts } from '@/components/useToasts';
import type { ScreenProps } from '@/navigation/screens';
import { useAccount, useUser } from '@/stores/account.store';
import { useEvent, useEventState } from '@/stores/events.store';
import { EventForm } from './components/EventForm';
import { asTyped, changesTo } from './event-form';

export function EditEventScreen({ route }: ScreenProps<'EditEvent'>): ReactNode {
  const query = useEvent(route.params.id);
  return <QueryView query={query}>{(event) => <EditForm event={event} />}</QueryView>;
}

function EditForm({ event }: { event: EventView }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { events } = useAccount();
  const { units } = useUser();
  const toast = useToasts();
  const state = useEventState(event);
  return (
    <EventForm
      state={state}
      defaultValues={asTyped(event, units)}
      submitLabel={t('form.save')}
      onSubmit={async (typed) => {
        await events.edit(event.id, changesTo(event, typed, units));
        toast.success(t('form.saved'));
        if (navigation.isFocused()) navigation.goBack();
      }}
    />
  );
}
