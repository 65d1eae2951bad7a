import { averageSpeedMps, chartSeries, type ActivityType, type Measurement } from '@wayfellow/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { tempoKindOf } from '@/lib/format-quantities';
import { useFormat } from '@/lib/useFormat';
import { AlongRouteChart } from './AlongRouteChart';

const MIN_SPEED_SPAN_MPS = 0.8;
const MIN_ELEVATION_SPAN_M = 30;

interface SessionChartsProps {
  type: ActivityType;
  measurement: Measurement;
}

/** Pace is plotted as speed, so that on every activity's chart higher means faster. */
export function SessionCharts({ type, measurement }: SessionChartsProps): ReactNode {
  const { t } = useTranslation('history');
  const format = useFormat();
  const series = useMemo(() => chartSeries(measurement), [measurement]);
  const speeds = series.map(({ distanceM, speedMps }) => ({ distanceM, value: speedMps }));
  const altitudes = series.flatMap(({ distanceM, altM }) =>
    altM === null ? [] : { distanceM, value: altM },
  );

  return (
    <>
      <AlongRouteChart
        title={t(`chart.${tempoKindOf(type)}`)}
        summary={t('chart.average', {
          value: format.tempo(type, averageSpeedMps(measurement)).text,
        })}
        samples={speeds}
        totalM={measurement.distanceM}
        minValueSpan={MIN_SPEED_SPAN_MPS}
        tone="accent"
        formatValue={(speedMps) => format.tempo(type, speedMps)}
      />
      <AlongRouteChart
        title={t('chart.elevation')}
        summary={t('chart.climb', { value: format.climb(measurement.elevGainM).text })}
        samples={altitudes}
        totalM={measurement.distanceM}
        minValueSpan={MIN_ELEVATION_SPAN_M}
        tone="muted"
        formatValue={format.climb}
      />
    </>
  );
}
