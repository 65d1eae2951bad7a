import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { useToneColor } from '@/components/tone';
import { useFormat } from '@/lib/useFormat';
import { useSize } from '@/lib/useSize';
import { ChartFrame, PLOT_HEIGHT } from './ChartFrame';

const BAR_SHARE_OF_SLOT = 0.62;
/** An empty week still shows a stub, so that the weeks can be counted. */
const STUB_SHARE_OF_HEIGHT = 0.025;

interface WeekBarsProps {
  weeks: { week: string; distanceM: number }[];
  pickedIndex: number;
  onPick(index: number): void;
}

export function WeekBars({ weeks, pickedIndex, onPick }: WeekBarsProps): ReactNode {
  const { t } = useTranslation('history');
  const format = useFormat();
  const accent = useToneColor('accent');
  const [size, onLayout] = useSize();

  const longestM = Math.max(1, ...weeks.map(({ distanceM }) => distanceM));
  const longest = format.roundDistance(longestM);
  const slotWidth = (size?.width ?? 0) / weeks.length;
  const gap = slotWidth * (1 - BAR_SHARE_OF_SLOT);

  const bars = weeks.map(({ distanceM }, index) => ({
    value: Math.max(distanceM, longestM * STUB_SHARE_OF_HEIGHT),
    barStyle: { opacity: index === pickedIndex ? 1 : 0.45 },
    onPress: () => onPick(index),
  }));

  return (
    <ChartFrame
      label={t('week.chart', { weeks: weeks.length, longest: longest.spoken })}
      top={longest.text}
      bottom={format.count(0)}
      left={weeks[0] ? format.shortDate(weeks[0].week) : ''}
      right={t('week.current')}
    >
      <View className="flex-1" onLayout={onLayout}>
        {size && (
          <BarChart
            data={bars}
            frontColor={accent}
            maxValue={longestM}
            width={size.width}
            height={PLOT_HEIGHT}
            barWidth={slotWidth - gap}
            spacing={gap}
            initialSpacing={gap / 2}
            endSpacing={0}
            barBorderTopLeftRadius={4}
            barBorderTopRightRadius={4}
            hideAxesAndRules
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            disableScroll
            animationDuration={0}
          />
        )}
      </View>
    </ChartFrame>
  );
}
