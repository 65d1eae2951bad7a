import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Quantity } from '@/lib/format-quantities';
import { useSize } from '@/lib/useSize';
import { LIMITED_TEXT_SCALE, Text } from './Text';

// Widths in Inter's bold, tabular figures, as shares of the font size.
const DIGIT_WIDTH = 0.67;
const SEPARATOR_WIDTH = 0.34;
const UNIT_LETTER_WIDTH = 0.29;
const UNIT_GAP = 4;

const UNIT_SCALE = 0.45;
const MIN_UNIT_SIZE = 12;
const MAX_UNIT_SIZE = 28;
const LINE_HEIGHT = 1.15;

interface FigureProps {
  label: string;
  /** Shown in place of a label that wouldn't fit. A screen reader still says the label. */
  shortLabel?: string;
  quantity: Quantity;
  /** The font size, where there is room for it. */
  size: number;
}

/**
 * A big number with its unit and label, for a row of them. The number and its unit shrink together
 * to fit on one line, and only when a digit is added, so a ticking figure holds still.
 */
export function Figure({ label, shortLabel = label, quantity, size }: FigureProps): ReactNode {
  const { value, unit, spoken, isUnknown } = quantity;
  const { fontScale } = useWindowDimensions();
  const [box, onLayout] = useSize();

  const fullSize = size * Math.min(fontScale, LIMITED_TEXT_SCALE);
  const fontSize = box ? Math.min(fullSize, sizeToFit(quantity, box.width)) : fullSize;
  const unitSize = Math.min(Math.max(fontSize * UNIT_SCALE, MIN_UNIT_SIZE), MAX_UNIT_SIZE);

  return (
    <View
      accessible
      aria-label={`${label}, ${spoken}`}
      className="flex-1 items-center"
      onLayout={onLayout}
    >
      <View className="justify-end" style={{ height: fullSize * LINE_HEIGHT }}>
        <View className="flex-row items-baseline" style={{ gap: UNIT_GAP }}>
          <Text
            variant="hero"
            tone={isUnknown ? 'muted' : 'default'}
            allowFontScaling={false}
            className={isUnknown ? 'font-normal tracking-wider' : undefined}
            style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT, fontVariant: ['tabular-nums'] }}
          >
            {value}
          </Text>
          {unit !== '' && (
            <Text
              variant="strong"
              tone="muted"
              allowFontScaling={false}
              style={{ fontSize: unitSize, lineHeight: unitSize * LINE_HEIGHT }}
            >
              {unit}
            </Text>
          )}
        </View>
      </View>
      <Text variant="label" className="text-center" maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
        {shortLabel}
      </Text>
    </View>
  );
}

function sizeToFit({ value, unit }: Quantity, width: number): number {
  const separators = value.match(/[\s.,:]/g)?.length ?? 0;
  const widthPerPoint =
    (value.length - separators) * DIGIT_WIDTH +
    separators * SEPARATOR_WIDTH +
    unit.length * UNIT_LETTER_WIDTH;
  return Math.floor((width - UNIT_GAP) / widthPerPoint);
}
