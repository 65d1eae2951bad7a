import { isOnEarth, type LatLng } from '@wayfellow/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { PointPickerProps } from '@/device/views';
import { toLatLng, toPixel, type Pixel, type Size, type Viewport } from '@/lib/projection';
import { useSize } from '@/lib/useSize';
import { IconButton } from './IconButton';
import { MapMark } from './map/MapMark';
import { ScaleGrid } from './map/ScaleGrid';
import { Text } from './Text';

const METRES_PER_PIXEL = { closest: 5, first: 20, farthest: 1280 };
const ZOOM_FACTOR = 4;

/** How a screen reader moves the point, in pixels. */
const NUDGES = [
  { name: 'north', x: 0, y: -50 },
  { name: 'south', x: 0, y: 50 },
  { name: 'east', x: 50, y: 0 },
  { name: 'west', x: -50, y: 0 },
] as const;

/** Picks a point without map tiles: a tap moves it over a grid that is drawn to scale. */
export function PointGrid({ point, onChange }: PointPickerProps): ReactNode {
  const { t } = useTranslation('groups');
  const [size, onLayout] = useSize();
  return (
    <View className="flex-1 justify-center bg-surface" onLayout={onLayout}>
      {point && size && <SizedPointGrid point={point} onChange={onChange} size={size} />}
      {!point && (
        <Text tone="muted" className="px-6 text-center">
          {t('home.noMap')}
        </Text>
      )}
    </View>
  );
}

interface SizedPointGridProps extends Required<PointPickerProps> {
  size: Size;
}

function SizedPointGrid({ point, onChange, size }: SizedPointGridProps): ReactNode {
  const { t } = useTranslation('map');
  const [camera, setCamera] = useState({ centre: point, metresPerPixel: METRES_PER_PIXEL.first });
  const viewport = { ...size, ...camera };
  if (!isInView(viewport, point)) setCamera({ ...camera, centre: point });

  const pin = toPixel(viewport, point);
  const coordinates = `${point.lat.toFixed(3)}°, ${point.lng.toFixed(3)}°`;

  function moveTo(pixel: Pixel): void {
    const moved = toLatLng(viewport, pixel);
    if (isOnEarth(moved)) onChange(moved);
  }

  function nudge(direction: string): void {
    const step = NUDGES.find(({ name }) => name === direction);
    if (step) moveTo({ x: pin.x + step.x, y: pin.y + step.y });
  }

  function zoom(factor: number): void {
    const { closest, farthest } = METRES_PER_PIXEL;
    const metresPerPixel = Math.min(Math.max(camera.metresPerPixel / factor, closest), farthest);
    setCamera({ centre: point, metresPerPixel });
  }

  return (
    <>
      <GestureDetector gesture={Gesture.Tap().runOnJS(true).onStart(moveTo)}>
        <View
          accessible
          role="img"
          aria-label={t('picker.label')}
          accessibilityActions={NUDGES.map(({ name }) => ({ name, label: t(`picker.${name}`) }))}
          onAccessibilityAction={(event) => nudge(event.nativeEvent.actionName)}
          className="flex-1"
        >
          <ScaleGrid viewport={viewport}>
            <MapMark kind="position" at={pin} />
          </ScaleGrid>
        </View>
      </GestureDetector>
      <Text variant="caption" aria-live="polite" className="absolute top-3 left-4 tabular-nums">
        {coordinates}
      </Text>
      <View className="absolute right-3 bottom-3 gap-2">
        <IconButton icon={Plus} label={t('picker.zoomIn')} onPress={() => zoom(ZOOM_FACTOR)} />
        <IconButton
          icon={Minus}
          label={t('picker.zoomOut')}
          onPress={() => zoom(1 / ZOOM_FACTOR)}
        />
      </View>
    </>
  );
}

function isInView(viewport: Viewport, point: LatLng): boolean {
  const { x, y } = toPixel(viewport, point);
  return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
}
