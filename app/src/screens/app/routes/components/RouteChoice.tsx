import type { ActivityType } from '@wayfellow/core';
import RouteIcon from 'lucide-react-native/icons/route';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { TrackThumbnail } from '@/components/TrackThumbnail';
import type { SavedRoute } from '@/database/routes.table';
import { useFormat } from '@/lib/useFormat';
import { useRouteTimes } from '@/stores/route-times.store';
import { useSavedRoute } from '@/stores/routes.store';
import { RouteChooserSheet } from '../RouteChooser.sheet';

interface RouteChoiceProps {
  type: ActivityType;
  routeId: string | null;
  onChange(routeId: string | null): void;
}

/** The activity picker's optional route. */
export function RouteChoice({ type, routeId, onChange }: RouteChoiceProps): ReactNode {
  const { t } = useTranslation('routes');
  const route = useSavedRoute(routeId);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <RowGroup>
        {route ? (
          <ChosenRoute route={route} type={type} onClear={() => onChange(null)} />
        ) : (
          <Row
            icon={RouteIcon}
            title={t('picker.none')}
            detail={t('picker.optional')}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </RowGroup>
      <RouteChooserSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        onChoose={({ id }) => onChange(id)}
      />
    </>
  );
}

interface ChosenRouteProps {
  route: SavedRoute;
  type: ActivityType;
  onClear(): void;
}

function ChosenRoute({ route, type, onClear }: ChosenRouteProps): ReactNode {
  const { t } = useTranslation('routes');
  const format = useFormat();
  const best = useRouteTimes(route.id).rankings.find((ranking) => ranking.type === type)?.best;
  const distance = format.distance(route.distanceM).text;
  return (
    <Row
      leading={<TrackThumbnail polylines={route.thumbnail} size={56} />}
      title={route.name}
      detail={
        best ? t('picker.withBest', { distance, time: format.clock(best.seconds).text }) : distance
      }
      trailing={<IconButton icon={X} label={t('picker.clear')} onPress={onClear} />}
    />
  );
}
