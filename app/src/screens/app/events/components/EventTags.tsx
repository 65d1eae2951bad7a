import type { EventState } from '@wayfellow/core';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Medal from 'lucide-react-native/icons/medal';
import Pencil from 'lucide-react-native/icons/pencil';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/Tag';
import { useFormat } from '@/lib/useFormat';

const STATE_TAGS = {
  draft: { tone: 'warning', icon: Pencil },
  live: { tone: 'success', icon: Radio },
  finished: { tone: 'muted', icon: Flag },
  cancelled: { tone: 'danger', icon: Ban },
} as const;

/** Where the event has got to, and where I stand in it. */
export function EventTags({ event, state }: { event: EventView; state: EventState }): ReactNode {
  const { t } = useTranslation('events');
  const { registration, registrationOpen } = event;
  if (state === 'open' && registrationOpen && !registration) return null;

  return (
    <View className="shrink flex-row flex-wrap gap-2">
      {state !== 'open' && <Tag {...STATE_TAGS[state]} label={t(`state.${state}`)} />}
      {state === 'open' && !registrationOpen && (
        <Tag icon={Lock} label={t('tag.registrationClosed')} />
      )}
      {state !== 'cancelled' && registration && <MyTag registration={registration} state={state} />}
    </View>
  );
}

interface MyTagProps {
  registration: NonNullable<EventView['registration']>;
  state: EventState;
}

function MyTag({ registration, state }: MyTagProps): ReactNode {
  const { t } = useTranslation('events');
  const format = useFormat();
  const { rank, resultSeconds, disqualifiedReason } = registration;

  if (disqualifiedReason !== null) {
    return <Tag tone="danger" icon={Ban} label={t('tag.disqualified')} />;
  }
  if (rank === null || resultSeconds === null) {
    if (state === 'finished') return <Tag label={t('noResult')} />;
    return <Tag tone="accent" icon={Check} label={t('tag.registered')} />;
  }
  const result = { rank: format.count(rank), time: format.clock(resultSeconds).text };
  return <Tag tone="accent" icon={Medal} label={t('tag.result', result)} />;
}
