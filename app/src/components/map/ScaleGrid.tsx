import { distanceIn, heightIn } from '@wayfellow/core';
import { useThemeColor } from 'heroui-native/hooks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LIMITED_TEXT_SCALE, Text } from '@/components/Text';
import type { Viewport } from '@/lib/projection';
import { roundUpToStep } from '@/lib/round-step';
import { useFormat } from '@/lib/useFormat';
import { useUser } from '@/stores/account.store';

const MIN_SQUARE_SIZE = 32;
/** A square of more metres or feet than this is measured in kilometres or miles. */
const MAX_SMALL_UNITS = 500;

interface ScaleGridProps {
  viewport: Viewport;
  /** SVG shapes to draw over the grid. */
  children: ReactNode;
}

/** Squared paper in place of map tiles. A square is a round distance, which the scale bar names. */
export function ScaleGrid({ viewport, children }: ScaleGridProps): ReactNode {
  const { width, height, metresPerPixel } = viewport;
  const { units } = useUser();
  const format = useFormat();
  const border = useThemeColor('border');

  const minSquareM = MIN_SQUARE_SIZE * metresPerPixel;
  const isSmall = heightIn(units, minSquareM) <= MAX_SMALL_UNITS;
  const unitsPerMetre = isSmall ? heightIn(units, 1) : distanceIn(units, 1);
  const squareM = roundUpToStep(minSquareM * unitsPerMetre) / unitsPerMetre;
  const squareSize = squareM / metresPerPixel;
  const scale = isSmall ? format.climb(squareM) : format.roundDistance(squareM);

  const rules = [
    ...rulePositions(width, squareSize).map((x) => `M${x} 0V${height}`),
    ...rulePositions(height, squareSize).map((y) => `M0 ${y}H${width}`),
  ];

  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width={width} height={height}>
        <Path d={rules.join('')} stroke={border} strokeWidth={1} opacity={0.55} />
        {children}
      </Svg>
      <View className="absolute bottom-2.5 left-4 flex-row items-center gap-1.5">
        <View className="h-1.5 border-x border-b border-muted" style={{ width: squareSize }} />
        <Text variant="caption" maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
          {scale.text}
        </Text>
      </View>
    </View>
  );
}

/** Evenly spaced positions along a side, one of which is its middle. */
function rulePositions(length: number, spacing: number): number[] {
  const first = (length / 2) % spacing;
  const count = Math.ceil((length - first) / spacing);
  return Array.from({ length: count }, (_, index) => Math.round(first + index * spacing));
}
