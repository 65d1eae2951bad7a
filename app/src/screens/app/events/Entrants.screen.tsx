import { MAX_DISPLAY_NAME_LENGTH } from '@wayfellow/core';
import type { Entrant } from '@wayfellow/server/schemas/event.schema';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { FormField } from '@/components/FormField';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { FixedPage } from '@/layouts/FixedPage';
import type { ScreenProps } from '@/navigation/screens';
import { useIsOnline } from '@/stores/device.store';
import { useEntrants, useEvent } from '@/stores/events.store';
import { EntrantRow } from './components/EntrantRow';
import { DisqualifySheet } from './Disqualify.sheet';

export function EntrantsScreen({ route }: ScreenProps<'Entrants'>): ReactNode {
  const { t } = useTranslation('events');
  const { id } = route.params;
  const { control } = useForm({ defaultValues: { name: '' } });
  const name = useWatch({ control, name: 'name' }).trim();
  const state = useEvent(id).data?.state;
  const query = useEntrants(id, name);
  const [accused, setAccused] = useState<Entrant | null>(null);
  const isOnline = useIsOnline();
  const whyEmpty = name === '' ? 'none' : 'noMatch';

  return (
    <FixedPage>
      <View className="px-4 pt-4">
        <FormField
          control={control}
          name="name"
          label={t('entrants.search')}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      </View>
      <PagedList
        query={query}
        keyOf={({ userId }) => userId}
        renderItem={(entrant) => (
          <EntrantRow
            eventId={id}
            entrant={entrant}
            hasResults={state === 'live' || state === 'finished'}
            onDisqualify={() => setAccused(entrant)}
          />
        )}
        header={isOnline ? undefined : <OfflineNotice message={t('entrants.offline')} />}
        empty={
          <EmptyState
            icon={Users}
            title={t(`entrants.${whyEmpty}.title`)}
            message={t(`entrants.${whyEmpty}.message`)}
          />
        }
      />
      {accused && (
        <DisqualifySheet eventId={id} entrant={accused} onClose={() => setAccused(null)} />
      )}
    </FixedPage>
  );
}
