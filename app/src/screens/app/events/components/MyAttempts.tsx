import { useNavigation } from '@react-navigation/native';
import type { EventDetail, JudgedAttempt } from '@wayfellow/server/schemas/event.schema';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS } from '@/components/activity-icons';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { useFormat } from '@/lib/useFormat';
import { useIsCramped } from '@/lib/useIsCramped';
import { useEventText } from '../hooks/useEventText';

const SHOWN_AT_FIRST = 3;

/** My sessions in or near the window, each with its time or the reason why it has none. */
export function MyAttempts({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const format = useFormat();
  const text = useEventText(event);
  const isCramped = useIsCramped();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const { attempts, registration } = event;
  if (attempts.length === 0) return null;

  function isBest({ resultSeconds }: JudgedAttempt): boolean {
    return resultSeconds !== null && resultSeconds === registration?.resultSeconds;
  }

  function verdictOn(attempt: JudgedAttempt): string {
    const { missReason, resultSeconds, distanceM } = attempt;
    if (missReason) return t('attempts.missed', { reason: text.miss(missReason, distanceM) });
    const time = format.clock(resultSeconds ?? 0).text;
    return t(isBest(attempt) ? 'attempts.counts' : 'attempts.slower', { time });
  }

  const shown = attempts.filter((attempt, index) => index < limit || isBest(attempt));
  const showAll = { label: t('attempts.showAll'), onPress: () => setLimit(Infinity) };
  return (
    <>
      <SectionTitle
        title={t('attempts.title')}
        action={attempts.length > shown.length ? showAll : undefined}
      />
      <RowGroup>
        {shown.map((attempt) => (
          <Row
            key={attempt.sessionId}
            leading={
              !isCramped && (
                <IconDisc
                  icon={ACTIVITY_ICONS[attempt.type]}
                  tone={attempt.missReason ? 'muted' : 'success'}
                />
              )
            }
            title={`${format.distance(attempt.distanceM).text} · ${format.day(Date.parse(attempt.startedAt))}`}
            detail={verdictOn(attempt)}
            onPress={() => navigation.navigate('SessionDetail', { id: attempt.sessionId })}
          />
        ))}
      </RowGroup>
    </>
  );
}
