import { useNavigation } from '@react-navigation/native';
import { decodeLine, joinAsRoute, MAX_LINE_POINTS, thinLines } from '@wayfellow/core';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MapCard } from '@/components/MapCard';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Tag } from '@/components/Tag';
import { useToasts } from '@/components/useToasts';
import { ScrollPage } from '@/layouts/ScrollPage';
import { useAttempt } from '@/lib/useAttempt';
import type { ScreenProps } from '@/navigation/screens';
import { useAccount } from '@/stores/account.store';
import { useRouteWithPolyline, useSharedRoute, type SharedRoute } from '@/stores/routes.store';
import { RouteHeadline } from './components/RouteHeadline';
import { StartOnRouteButton } from './components/StartOnRouteButton';

/** A route that was attached to a message. */
export function SharedRouteScreen({ route }: ScreenProps<'SharedRoute'>): ReactNode {
  const { t } = useTranslation('routes');
  const query = useSharedRoute(route.params.id);
  return (
    <QueryView query={query}>
      {(shared) =>
        shared ? (
          <SharedRoutePage shared={shared} />
        ) : (
          <EmptyState icon={RouteOff} tone="muted" title={t('shared.gone')} />
        )
      }
    </QueryView>
  );
}

function SharedRoutePage({ shared }: { shared: SharedRoute }): ReactNode {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const { routes } = useAccount();
  const attempt = useAttempt();
  const toast = useToasts();
  const { name, distanceM, pieces, whole } = shared;

  const { lines, polyline } = useMemo(() => {
    const decoded = pieces.map(decodeLine);
    return { lines: thinLines(decoded, MAX_LINE_POINTS), polyline: joinAsRoute(decoded) };
  }, [pieces]);
  const copy = useRouteWithPolyline(polyline);

  function saveCopy(): string {
    const id = routes.add({ name, polyline, sourceSessionId: null });
    toast.success(t('save.done'));
    return id;
  }

  /** It is a copy that is followed, since that works offline and outlasts the message. */
  function start(): void {
    navigation.navigate('Picker', { routeId: copy?.id ?? saveCopy() });
  }

  return (
    <ScrollPage footer={<StartOnRouteButton onStart={() => attempt(start)} />}>
      <RouteHeadline name={name} distanceM={distanceM} />
      {copy && <Tag tone="success" icon={Check} label={t('shared.saved')} />}
      <MapCard lines={lines} className="min-h-48 flex-1" />
      {!copy && (
        <Button
          variant="secondary"
          icon={BookmarkPlus}
          label={t('shared.saveCopy')}
          onPress={() => attempt(saveCopy)}
        />
      )}
      {!whole && (
        <Notice
          icon={EyeOff}
          title={t('shared.hidden.title')}
          message={t(pieces.length > 1 ? 'shared.hidden.joined' : 'shared.hidden.message')}
        />
      )}
    </ScrollPage>
  );
}
