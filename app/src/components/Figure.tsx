import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Quantity } from '@/lib/format-quantities';
import { useSize } from '@/lib/useSize';
import { LIMITED_TEXT_SCALE, Text } from './Text';
import type { Tone } from './tone';

/** The mean width of a character of Inter's bold, tabular figures, as a share of the font size. */
const CHARACTER_WIDTH = 0.6;
const UNIT_SCALE = 0.5;
const MAX_UNIT_SIZE = 28;

interface FigureProps {
  label: string;
  quantity: Quantity;
  /** The font size, where there is room for it. */
  size: number;
  tone?: Tone;
}

/**
 * A big number with its unit and label, for a row of them. The number and its unit shrink together
 * to fit on one line, and only when a digit is added, so a ticking figure holds still.
 */
export function Figure({ label, quantity, size, tone }: FigureProps): ReactNode {
  const { value, unit, spoken } = quantity;
  const { fontScale } = useWindowDimensions();
  const [box, onLayout] = useSize();

  const characters = value.length + (unit ? (unit.length + 1) * UNIT_SCALE : 0);
  const fittingSize = box ? box.width / (characters * CHARACTER_WIDTH) : size;
  const fontSize = Math.floor(Math.min(size * fontScale, fittingSize));
  const lineHeight = Math.ceil(Math.max(size, fontSize) * 1.15);
  const unitSize = Math.min(fontSize * UNIT_SCALE, MAX_UNIT_SIZE);

  return (
    <View
      accessible
      aria-label={`${label}, ${spoken}`}
      className="flex-1 items-center"
      onLayout={onLayout}
    >
      <Text
        variant="hero"
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        className="tabular-nums"
        style={{ fontSize, lineHeight, letterSpacing: -0.025 * fontSize }}
      >
        {value}
        {unit !== '' && (
          <Text
            variant="strong"
            tone="muted"
            allowFontScaling={false}
            style={{ fontSize: unitSize, lineHeight, letterSpacing: 0 }}
          >
            {` ${unit}`}
          </Text>
        )}
      </Text>
      <Text variant="label" className="text-center" maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
        {label}
      </Text>
    </View>
  );
}
