import { pointAtOffset, type LatLng } from '@wayfellow/core';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import MapView, {
  PROVIDER_GOOGLE,
  type LatLng as Coordinate,
  type MapViewProps,
  type Region,
} from 'react-native-maps';
import type { Bounds } from '@/lib/projection';
import { DARK_MAP_STYLE, LIGHT_MAP_STYLE } from './map-styles';

/** Leaves room around a route for its marks. */
const MARGIN_FACTOR = 1.3;

/** A flat, north-up Google map in the app's colours. Android crashes on one that has no key. */
export function BaseMap(props: MapViewProps & { ref?: Ref<MapView> }): ReactNode {
  const isDark = useColorScheme() === 'dark';
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      {...props}
    />
  );
}

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function toRegion({ centre, widthM, heightM }: Bounds): Region {
  // Measured from longitude 0, so that the span can't wrap at the antimeridian.
  const span = pointAtOffset({ lat: centre.lat, lng: 0 }, { x: widthM, y: heightM });
  return {
    ...toCoordinate(centre),
    latitudeDelta: (span.lat - centre.lat) * MARGIN_FACTOR,
    longitudeDelta: span.lng * MARGIN_FACTOR,
  };
}
