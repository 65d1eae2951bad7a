export interface Sample {
  distanceM: number;
  value: number;
}

/** Room above and below the line, as a share of its span. */
const HEADROOM = 0.1;

/**
 * The ends of a chart's value axis. It spans at least `minSpan`, so that an even pace or a flat road
 * is drawn level, and it goes below zero only where the values do.
 */
export function valueRange(samples: Sample[], minSpan: number): { low: number; high: number } {
  const values = samples.map(({ value }) => value);
  const least = Math.min(...values);
  const most = Math.max(...values);
  const span = most - least;
  const margin = Math.max(span * HEADROOM, (minSpan - span) / 2);
  const low = least - margin;
  return { low: least < 0 ? low : Math.max(low, 0), high: most + margin };
}

export function nearestSample(samples: Sample[], distanceM: number): Sample {
  const gapM = (sample: Sample): number => Math.abs(sample.distanceM - distanceM);
  return samples.reduce((nearest, sample) => (gapM(sample) < gapM(nearest) ? sample : nearest));
}
