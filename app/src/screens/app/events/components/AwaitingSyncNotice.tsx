import { publishedStateAt, resultsFinalAt } from '@wayfellow/core';
import type { EventView } from '@wayfellow/server/schemas/event.schema';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useFormat } from '@/lib/useFormat';
import { useSessionPages } from '@/stores/sessions.store';

/** The server can't speak for a session that it doesn't have yet. */
export function AwaitingSyncNotice({ event }: { event: EventView }): ReactNode {
  const { t } = useTranslation('events');
  const format = useFormat();
  const { sessions } = useSessionPages(event.activityType);
  const isAwaited = sessions.some(
    ({ syncState, startedAt }) =>
      syncState !== 'synced' && publishedStateAt(event, startedAt) === 'live',
  );
  if (!isAwaited) return null;

  return (
    <Notice
      tone="warning"
      icon={CloudUpload}
      title={t('entry.awaitingSync')}
      message={t('entry.syncBy', { when: format.dayAndTime(resultsFinalAt(event)) })}
    />
  );
}
