import { decodeLine, linesToDraw, measureTrack } from '@wayfellow/core';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { GpxButton } from '@/components/GpxButton';
import { MapCard } from '@/components/MapCard';
import { SessionOverview } from '@/components/SessionOverview';
import { SyncBadge } from '@/components/SyncBadge';
import { UnrankedNotice } from '@/components/UnrankedNotice';
import type { SavedSession } from '@/database/sessions.table';
import { ScrollPage } from '@/layouts/ScrollPage';
import { useSessionName } from '@/lib/useSessionName';
import type { ScreenProps } from '@/navigation/screens';
import { useAccount } from '@/stores/account.store';
import { useSession, useSessionTrack } from '@/stores/sessions.store';
import { SessionRoutes } from '../routes/components/SessionRoutes';
import { SessionActions } from './components/SessionActions';
import { SessionCharts } from './components/SessionCharts';
import { SessionHeadline } from './components/SessionHeadline';
import { SplitsCard } from './components/SplitsCard';
import { TrackPending } from './components/TrackPending';

export function SessionDetailScreen({ route }: ScreenProps<'SessionDetail'>): ReactNode {
  const { t } = useTranslation('history');
  const session = useSession(route.params.id);
  return (
    <ScrollPage>
      {session ? (
        <SessionDetail session={session} />
      ) : (
        <EmptyState icon={Trash} tone="muted" title={t('detail.gone')} />
      )}
    </ScrollPage>
  );
}

function SessionDetail({ session }: { session: SavedSession }): ReactNode {
  const { id, type, startedAt, thumbnail } = session;
  const { sessions } = useAccount();
  const name = useSessionName(session);
  const track = useSessionTrack(id);
  const measurement = useMemo(
    () => track.data && measureTrack(type, track.data),
    [type, track.data],
  );
  const fullLines = useMemo(() => measurement && linesToDraw(measurement), [measurement]);

  return (
    <>
      <SessionHeadline name={name} type={type} startedAt={startedAt} />
      <SyncBadge item={session} onRetry={() => sessions.retrySync(id)} />
      <UnrankedNotice reason={session.unrankedReason} />
      <MapCard lines={fullLines ?? thumbnail.map(decodeLine)} />
      <SessionOverview type={type} figures={session} />
      <SessionRoutes session={session} suggestedName={name} lines={fullLines ?? []} />
      {measurement ? (
        <>
          <SplitsCard type={type} measurement={measurement} />
          <SessionCharts type={type} measurement={measurement} />
        </>
      ) : (
        <TrackPending track={track} />
      )}
      <GpxButton from="sessions" item={session} />
      <SessionActions session={session} />
    </>
  );
}
