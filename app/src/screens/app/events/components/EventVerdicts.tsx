import { publishedStateAt, resultsFinalAt, type Measurement } from '@wayfellow/core';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import Flag from 'lucide-react-native/icons/flag';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/lib/useFormat';
import { judgeRecording } from '@/services/events/race';
import type { Recording } from '@/services/recorder/recording';
import { useAccount } from '@/stores/account.store';
import { useIsOnline } from '@/stores/device.store';
import { useEnteredEvents } from '@/stores/events.store';
import { useWayfellow } from '@/stores/wayfellow.store';
import { useEventText } from '../hooks/useEventText';

/** The events that a finished recording counts for, or why it misses the one it was started on. */
export function EventVerdicts({ recording }: { recording: Recording }): ReactNode {
  const { recorder } = useAccount();
  // Held, because the recorder has nothing to measure once the session is saved.
  const [measurement] = useState(recorder.measure);
  const { eventId, startedAt } = recording;

  return useEnteredEvents()
    .filter((event) => event.id === eventId || publishedStateAt(event, startedAt) === 'live')
    .map((event) => (
      <Verdict key={event.id} event={event} recording={recording} measurement={measurement} />
    ));
}

interface VerdictProps {
  event: EventView;
  recording: Recording;
  measurement: Measurement;
}

function Verdict({ event, recording, measurement }: VerdictProps): ReactNode {
  const { t } = useTranslation('events');
  const { clock } = useWayfellow().device;
  const format = useFormat();
  const isOnline = useIsOnline();
  const text = useEventText(event);
  const { id, name } = event;
  const { resultSeconds, missReason } = useMemo(
    () => judgeRecording(event, recording, measurement, clock.now()),
    [event, recording, measurement, clock],
  );

  if (missReason !== null) {
    const reason = text.miss(missReason, measurement.distanceM);
    return (
      id === recording.eventId && (
        <Notice tone="warning" title={t('record.misses', { name })} message={reason} />
      )
    );
  }
  return (
    <Notice
      tone="success"
      icon={Flag}
      title={t('record.counts', { name, time: format.clock(resultSeconds).text })}
      message={t(isOnline ? 'record.saveToEnter' : 'record.saveAndSync', {
        when: format.dayAndTime(resultsFinalAt(event)),
      })}
    />
  );
}
