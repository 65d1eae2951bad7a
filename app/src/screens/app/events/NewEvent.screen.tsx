import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/lib/useNow';
import type { ScreenProps } from '@/navigation/screens';
import { useAccount, useUser } from '@/stores/account.store';
import { EventForm } from './components/EventForm';
import { blankEvent, fieldsOf } from './event-form';

export function NewEventScreen({ navigation }: ScreenProps<'NewEvent'>): ReactNode {
  const { t } = useTranslation('events');
  const { events } = useAccount();
  const { units } = useUser();
  const now = useNow();
  return (
    <EventForm
      state="draft"
      defaultValues={blankEvent(now)}
      submitLabel={t('form.create')}
      onSubmit={async (typed) => {
        const id = await events.create(fieldsOf(typed, units));
        if (navigation.isFocused()) navigation.replace('EventDetail', { id });
      }}
    />
  );
}
