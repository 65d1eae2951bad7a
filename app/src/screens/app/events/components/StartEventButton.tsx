import { useNavigation } from '@react-navigation/native';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS } from '@/components/activity-icons';
import { Button } from '@/components/Button';
import { useAttempt } from '@/lib/useAttempt';
import { useAccount } from '@/stores/account.store';

export function StartEventButton({ event }: { event: EventView }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { events } = useAccount();
  const attempt = useAttempt();
  const { id: eventId, activityType: type } = event;

  function openPicker(): void {
    events.entered.keep(event);
    navigation.navigate('Picker', { type, eventId });
  }

  return (
    <Button
      label={t(`detail.start.${type}`)}
      size="lg"
      icon={ACTIVITY_ICONS[type]}
      onPress={() => attempt(openPicker)}
    />
  );
}
