import RouteIcon from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { TrackThumbnail } from '@/components/TrackThumbnail';
import type { SavedRoute } from '@/database/routes.table';
import { useFormat } from '@/lib/useFormat';
import { useNewestRoutes } from '@/stores/routes.store';

const ROUTES_AT_A_TIME = 20;

interface ChoicesProps {
  onChoose(route: SavedRoute): void;
}

type RouteChooserProps = ChoicesProps & Pick<SheetProps, 'isOpen' | 'onClose'>;

/** The mover's saved routes. Choosing one closes the sheet. */
export function RouteChooserSheet({ isOpen, onClose, onChoose }: RouteChooserProps): ReactNode {
  const { t } = useTranslation('routes');

  function choose(route: SavedRoute): void {
    onClose();
    onChoose(route);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('chooser.title')}>
      <Choices onChoose={choose} />
    </Sheet>
  );
}

function Choices({ onChoose }: ChoicesProps): ReactNode {
  const { t } = useTranslation('routes');
  const format = useFormat();
  const [shownCount, setShownCount] = useState(ROUTES_AT_A_TIME);
  const routes = useNewestRoutes(shownCount + 1);

  if (routes.length === 0) {
    return <EmptyState icon={RouteIcon} title={t('empty.title')} message={t('empty.message')} />;
  }
  return (
    <View className="-mx-4">
      {routes.slice(0, shownCount).map((route) => (
        <Row
          key={route.id}
          leading={<TrackThumbnail polylines={route.thumbnail} size={56} />}
          title={route.name}
          detail={format.distance(route.distanceM).text}
          trailing={null}
          onPress={() => onChoose(route)}
        />
      ))}
      {routes.length > shownCount && (
        <Button
          variant="ghost"
          label={t('chooser.more')}
          onPress={() => setShownCount(shownCount + ROUTES_AT_A_TIME)}
        />
      )}
    </View>
  );
}
