export const map = {
  route: 'Map of the route',
  live: 'Map of your route so far',
  guided: 'Map of your route, over the saved route in grey',
  waiting: 'Your route appears here as you move',
  empty: 'No route was recorded',
  picker: {
    label: 'Map with a pin. Tap to move the pin.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    north: 'Move north',
    south: 'Move south',
    east: 'Move east',
    west: 'Move west',
  },
} as const;
