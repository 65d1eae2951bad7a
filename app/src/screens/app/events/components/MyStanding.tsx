import type { EventState } from '@wayfellow/core';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Overview } from '@/components/Overview';
import { tempoKindOf } from '@/lib/format-quantities';
import { useFormat } from '@/lib/useFormat';

/** My result, or else the one thing that I most need to know. */
export function MyStanding({ event, state }: { event: EventView; state: EventState }): ReactNode {
  const { t } = useTranslation(['events', 'activity']);
  const format = useFormat();
  const { activityType, distanceM, registration, canManage } = event;

  if (state === 'draft') return <Notice message={t('detail.draft')} />;
  if (state === 'cancelled') return <Notice tone="danger" message={t('detail.cancelled')} />;
  if (!registration) {
    return (
      state === 'live' && !canManage && <Notice tone="muted" message={t('detail.notEntered')} />
    );
  }

  const { rank, resultSeconds, disqualifiedReason } = registration;
  if (disqualifiedReason !== null) {
    return <Notice tone="danger" title={t('entry.disqualified')} message={disqualifiedReason} />;
  }
  if (rank === null || resultSeconds === null) {
    const message = t(state === 'open' ? 'entry.comeBack' : 'entry.noResultYet');
    return (
      state !== 'finished' && (
        <Notice tone="success" title={t('entry.youAreIn')} message={message} />
      )
    );
  }

  const tempo = format.tempo(activityType, distanceM / resultSeconds);
  return (
    <Card title={t('entry.result')}>
      <Overview
        columns={[
          { label: t('entry.place'), value: format.count(rank) },
          { label: t('entry.time'), value: format.clock(resultSeconds).text },
          {
            label: t(`activity:figure.averageInShort.${tempoKindOf(activityType)}`),
            value: tempo.text,
          },
        ]}
      />
    </Card>
  );
}
