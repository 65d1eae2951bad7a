import type { MapStyleElement } from 'react-native-maps';

/** Shops and stations would compete with the route. */
const WITHOUT_CLUTTER: MapStyleElement[] = [
  { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];

export const LIGHT_MAP_STYLE: MapStyleElement[] = [
  ...WITHOUT_CLUTTER,
  { elementType: 'geometry', stylers: [{ saturation: -40 }] },
];

export const DARK_MAP_STYLE: MapStyleElement[] = [
  ...WITHOUT_CLUTTER,
  { elementType: 'geometry', stylers: [{ color: '#18181b' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: '#9f9fa9' }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: '#18181b' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: '#16241c' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: '#323237' }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: '#45454c' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: '#0b1622' }] },
];
