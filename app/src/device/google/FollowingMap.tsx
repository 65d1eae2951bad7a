import type { LatLng } from '@wayfellow/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { default as MapView, MapViewProps } from 'react-native-maps';
import { BaseMap, toCoordinate, toRegion } from './BaseMap';

interface FollowingMapProps extends MapViewProps {
  centre: LatLng;
  /** How much ground shows until the mover pinches to another zoom. */
  spanM: number;
}

/** A map that glides to its centre whenever that moves. */
export function FollowingMap({ centre, spanM, ...mapProps }: FollowingMapProps): ReactNode {
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [firstRegion] = useState(() => toRegion({ centre, widthM: spanM, heightM: spanM }));
  const { lat, lng } = centre;

  useEffect(() => {
    if (isReady) map.current?.animateCamera({ center: toCoordinate({ lat, lng }) });
  }, [isReady, lat, lng]);

  return (
    <BaseMap
      ref={map}
      initialRegion={firstRegion}
      onMapReady={() => setIsReady(true)}
      {...mapProps}
    />
  );
}
