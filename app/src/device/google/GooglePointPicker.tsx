import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Marker, type LatLng as Coordinate } from 'react-native-maps';
import { PointGrid } from '@/components/PointGrid';
import { useToneColor } from '@/components/tone';
import { useIsOnline } from '@/stores/device.store';
import type { PointPickerProps } from '../views';
import { toCoordinate } from './BaseMap';
import { FollowingMap } from './FollowingMap';

const TOWN_SPAN_M = 5000;
const WHOLE_WORLD = { centre: { lat: 20, lng: 0 }, spanM: 10_000_000 };

export function GooglePointPicker({ point, onChange }: PointPickerProps): ReactNode {
  const { t } = useTranslation('map');
  const accent = useToneColor('accent');
  const isOnline = useIsOnline();
  if (!isOnline) return <PointGrid point={point} onChange={onChange} />;

  function moveTo({ latitude, longitude }: Coordinate): void {
    onChange({ lat: latitude, lng: longitude });
  }

  return (
    <FollowingMap
      {...(point ? { centre: point, spanM: TOWN_SPAN_M } : WHOLE_WORLD)}
      accessibilityLabel={t('picker.label')}
      onPress={(event) => moveTo(event.nativeEvent.coordinate)}
      onPoiClick={(event) => moveTo(event.nativeEvent.coordinate)}
    >
      {point && (
        <Marker
          draggable
          coordinate={toCoordinate(point)}
          pinColor={accent}
          onDragEnd={(event) => moveTo(event.nativeEvent.coordinate)}
        />
      )}
    </FollowingMap>
  );
}
