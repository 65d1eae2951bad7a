import type { ActivityType } from '@wayfellow/core';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useEnteredEvents, useEventState } from '@/stores/events.store';
import { useEventText } from '../hooks/useEventText';

interface EventChoiceProps {
  type: ActivityType;
  eventId: string | null;
  onChange(eventId: string | null): void;
}

/** Offers my live events of this activity, and warns if the chosen one no longer fits. */
export function EventChoice(choice: EventChoiceProps): ReactNode {
  return useEnteredEvents()
    .filter(({ registration }) => registration?.disqualifiedReason === null)
    .map((event) => <EventOption key={event.id} event={event} {...choice} />);
}

function EventOption({
  event,
  type,
  eventId,
  onChange,
}: EventChoiceProps & { event: EventView }): ReactNode {
  const { t } = useTranslation('events');
  const { kind } = useEventText(event);
  const isLive = useEventState(event) === 'live';
  const { id, name, activityType } = event;
  const isChosen = id === eventId;
  const tone = isChosen ? 'accent' : 'muted';

  if (!isLive || type !== activityType) {
    const warning = t(isLive ? 'record.wrongActivity' : 'record.notLive', { name, kind });
    return isChosen && <Notice tone="warning" message={warning} />;
  }
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => onChange(isChosen ? null : id)}
      className="active:opacity-70"
    >
      <RowGroup>
        <Row
          leading={<IconDisc icon={Flag} tone={tone} />}
          title={name}
          detail={t('record.aim', { kind })}
          trailing={<Icon icon={isChosen ? CircleCheck : Circle} tone={tone} />}
        />
      </RowGroup>
    </Pressable>
  );
}
