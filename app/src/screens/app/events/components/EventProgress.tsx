import type { EventView } from '@wayfellow/server/schemas/event.schema';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressPill } from '@/components/ProgressPill';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';
import type { TintTone } from '@/components/tone';
import { useFormat } from '@/lib/useFormat';
import { useNow } from '@/lib/useNow';
import { canStillCount, judgeRecording, metresToGo } from '@/services/events/race';
import type { Recording } from '@/services/recorder/recording';
import { useAccount } from '@/stores/account.store';
import { useEnteredEvents } from '@/stores/events.store';
import { useWayfellow } from '@/stores/wayfellow.store';
import { shortfallText } from '../hooks/useEventText';

/** The distance to go in the event that a recording was started on, and then the time at the line. */
export function EventProgress({ recording }: { recording: Recording }): ReactNode {
  const event = useEnteredEvents().find(({ id }) => id === recording.eventId);
  return event && <Progress event={event} recording={recording} />;
}

function Progress({ event, recording }: { event: EventView; recording: Recording }): ReactNode {
  const { t } = useTranslation('events');
  const { clock } = useWayfellow().device;
  const { recorder } = useAccount();
  const format = useFormat();
  const now = useNow();
  const { type, startedAt, distanceM } = recording;
  const isCovered = metresToGo(event, distanceM) === 0;

  // Judging reads the whole track, so it happens at the line and not on every fix.
  const resultSeconds = useMemo(() => {
    if (!isCovered) return null;
    return judgeRecording(event, { type, startedAt }, recorder.measure(), clock.now())
      .resultSeconds;
  }, [isCovered, event, type, startedAt, recorder, clock]);

  function standing(): { tone: TintTone; words: string } {
    if (resultSeconds !== null) {
      return {
        tone: 'success',
        words: t('record.reached', { time: format.clock(resultSeconds).text }),
      };
    }
    if (isCovered || !canStillCount(event, recording, now)) {
      return { tone: 'warning', words: t('record.wontCount') };
    }
    return {
      tone: 'accent',
      words: t('record.toGo', { distance: shortfallText(format, event, distanceM) }),
    };
  }

  const { tone, words } = standing();
  return (
    <View className="gap-0.5 px-1">
      <View accessible className="flex-row items-baseline gap-3">
        <Text
          variant="detail"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          className="flex-1"
        >
          {event.name}
        </Text>
        <Text
          variant="section"
          tone={tone}
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          className="tabular-nums"
        >
          {words}
        </Text>
      </View>
      <ProgressPill fraction={distanceM / event.distanceM} label={event.name} tone={tone} />
    </View>
  );
}
