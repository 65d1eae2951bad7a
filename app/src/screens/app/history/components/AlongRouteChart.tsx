import { useThemeColor } from 'heroui-native/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useToneColor, type Tone } from '@/components/tone';
import type { Quantity } from '@/lib/format-quantities';
import { useFormat } from '@/lib/useFormat';
import { useSize } from '@/lib/useSize';
import { nearestSample, valueRange, type Sample } from '../chart-samples';
import { ChartFrame, PLOT_HEIGHT } from './ChartFrame';

/** A finger must go this far sideways to read the chart. Any other drag scrolls the page. */
const SCRUB_START = 8;

interface AlongRouteChartProps {
  title: string;
  summary: string;
  samples: Sample[];
  totalM: number;
  minValueSpan: number;
  tone: Tone;
  formatValue(value: number): Quantity;
}

/** A value over the distance of a session. Sliding a finger along it reads out each point. */
export function AlongRouteChart({
  title,
  summary,
  samples,
  totalM,
  minValueSpan,
  tone,
  formatValue,
}: AlongRouteChartProps): ReactNode {
  const { t } = useTranslation('history');
  const format = useFormat();
  const color = useToneColor(tone);
  const surface = useThemeColor('surface');
  const [size, onLayout] = useSize();
  const [touched, setTouched] = useState<Sample | null>(null);

  const [first, second] = samples;
  if (!first || !second) return null;

  const width = size?.width ?? 0;
  const { low, high } = valueRange(samples, minValueSpan);
  const xOf = ({ distanceM }: Sample): number => (distanceM / totalM) * width;
  const yOf = ({ value }: Sample): number => ((high - value) / (high - low)) * PLOT_HEIGHT;
  const steps = samples.map((sample) => `L${xOf(sample)} ${yOf(sample)}`);
  const line = `M0 ${yOf(first)}${steps.join('')}`;

  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_START, SCRUB_START])
    .onUpdate(({ x }) => setTouched(nearestSample(samples, (x / width) * totalM)))
    .onFinalize(() => setTouched(null));

  const reading = touched && {
    value: formatValue(touched.value).text,
    distance: format.distance(touched.distanceM).text,
  };

  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="cardTitle" role="heading">
          {title}
        </Text>
        <Text variant="detail" tone={reading ? 'default' : 'muted'} className="tabular-nums">
          {reading ? t('chart.at', reading) : summary}
        </Text>
      </View>
      <ChartFrame
        label={t('chart.spoken', {
          title,
          low: formatValue(low).spoken,
          high: formatValue(high).spoken,
        })}
        top={formatValue(high).value}
        bottom={formatValue(low).value}
        left={format.count(0)}
        right={format.roundDistance(totalM).text}
      >
        <GestureDetector gesture={scrub}>
          <View collapsable={false} className="flex-1" onLayout={onLayout}>
            <Svg width={width} height={PLOT_HEIGHT}>
              <Path d={`${line}V${PLOT_HEIGHT}H0Z`} fill={color} opacity={0.16} />
              <Path d={line} fill="none" stroke={color} strokeWidth={2.5} strokeLinejoin="round" />
              {touched && <Path d={`M${xOf(touched)} 0V${PLOT_HEIGHT}`} stroke={color} />}
              {touched && (
                <Circle
                  cx={xOf(touched)}
                  cy={yOf(touched)}
                  r={6}
                  fill={color}
                  stroke={surface}
                  strokeWidth={2}
                />
              )}
            </Svg>
          </View>
        </GestureDetector>
      </ChartFrame>
    </Card>
  );
}
