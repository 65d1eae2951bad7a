import { joinAsRoute, routeNameSchema } from '@wayfellow/core';
import type { LatLng } from '@wayfellow/core';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RenameSheet } from '@/components/RenameSheet';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useToasts } from '@/components/useToasts';
import { useAccount } from '@/stores/account.store';
import { useRouteSavedFrom, useSavedRoute } from '@/stores/routes.store';
import { RouteLink } from './RouteLink';

interface SessionRoutesProps {
  session: { id: string; routeId: string | null };
  suggestedName: string;
  /** Its whole track, or none while that isn't on this phone. */
  lines: LatLng[][];
}

/** The route that a session was started on, and Save as route or the route that it made. */
export function SessionRoutes({ session, suggestedName, lines }: SessionRoutesProps): ReactNode {
  const { t } = useTranslation('routes');
  const { routes } = useAccount();
  const toast = useToasts();
  const followed = useSavedRoute(session.routeId);
  const saved = useRouteSavedFrom(session.id);
  const [isNaming, setIsNaming] = useState(false);
  const canSave = !saved && lines.length > 0;

  function save(name: string): void {
    routes.add({ name, polyline: joinAsRoute(lines), sourceSessionId: session.id });
    toast.success(t('save.done'));
  }

  if (!followed && !saved && !canSave) return null;
  return (
    <>
      <RowGroup>
        {followed && <RouteLink route={followed} detail={t('save.followed')} />}
        {saved && <RouteLink route={saved} detail={t('save.savedAs')} />}
        {canSave && (
          <Row icon={BookmarkPlus} title={t('save.action')} onPress={() => setIsNaming(true)} />
        )}
      </RowGroup>
      <RenameSheet
        isOpen={isNaming}
        onClose={() => setIsNaming(false)}
        title={t('save.action')}
        description={t('save.description')}
        label={t('name')}
        hint={lines.length > 1 ? t('save.joined') : undefined}
        initialValue={suggestedName}
        schema={routeNameSchema}
        onSave={save}
      />
    </>
  );
}
