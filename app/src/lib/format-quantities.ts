import {
  distanceIn,
  durationText,
  heightIn,
  PACE_PLACEHOLDER,
  paceIn,
  paceText,
  speedIn,
  type ActivityType,
  type Units,
} from '@wayfellow/core';
import type { TFunction } from 'i18next';

export interface Quantity {
  /** "5.02" */
  value: string;
  /** "km" */
  unit: string;
  /** "5.02 km" */
  text: string;
  /** "5.02 kilometres", for a screen reader. */
  spoken: string;
  /** The value is a placeholder. */
  isUnknown?: boolean;
}

export interface QuantityFormats {
  /** "5.00 km" */
  distance(distanceM: number): Quantity;
  /** "5 km" or "42.2 km", for totals and targets. */
  roundDistance(distanceM: number): Quantity;
  /** "5:00 /km" on foot, and "24.0 km/h" on a ride. */
  tempo(type: ActivityType, speedMps: number | null): Quantity;
  /** Whole metres or feet. */
  climb(heightM: number): Quantity;
  calories(kilocalories: number): Quantity;
  /** "1:05:00" */
  clock(seconds: number): Quantity;
  /** "1h 5m" */
  duration(seconds: number): string;
  count(count: number): string;
}

type Measure = 'distance' | 'pace' | 'speed' | 'height' | 'energy';

const NO_BREAK_SPACE = '\u00a0';
const SPEED_PLACEHOLDER = '–.–';
/** From this many kilometres or miles, a total drops its tenths. */
const LARGE_TOTAL = 100;

// These follow the device's locale. They are slow to build, so each is built once.
const whole = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const upToTenths = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const tenths = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});
const hundredths = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** Riders think in speed, and runners and walkers in pace. */
export function tempoKindOf(type: ActivityType): 'pace' | 'speed' {
  return type === 'ride' ? 'speed' : 'pace';
}

export function unitless(value: string): Quantity {
  return { value, unit: '', text: value, spoken: value };
}

export function quantityFormats(t: TFunction<'units'>, units: Units): QuantityFormats {
  function quantity(measure: Measure, value: string): Quantity {
    const unit = t(`${units}.${measure}.symbol`);
    const spoken = t(`${units}.${measure}.spoken`, { value });
    return { value, unit, text: `${value}${NO_BREAK_SPACE}${unit}`, spoken };
  }

  function roundDistance(distanceM: number): Quantity {
    const amount = distanceIn(units, distanceM);
    return quantity('distance', (amount < LARGE_TOTAL ? upToTenths : whole).format(amount));
  }

  function unknown(measure: Measure, placeholder: string): Quantity {
    return { ...quantity(measure, placeholder), spoken: t('unknown'), isUnknown: true };
  }

  function pace(speedMps: number | null): Quantity {
    const value = paceText(paceIn(units, speedMps ?? 0));
    return value === PACE_PLACEHOLDER ? unknown('pace', value) : quantity('pace', value);
  }

  function speed(speedMps: number | null): Quantity {
    if (speedMps === null) return unknown('speed', SPEED_PLACEHOLDER);
    return quantity('speed', tenths.format(speedIn(units, speedMps)));
  }

  return {
    distance: (distanceM) => quantity('distance', hundredths.format(distanceIn(units, distanceM))),
    roundDistance,
    tempo: (type, speedMps) => (tempoKindOf(type) === 'speed' ? speed(speedMps) : pace(speedMps)),
    // Just below sea level rounds to -0, which Intl would print with its sign.
    climb: (heightM) => quantity('height', whole.format(Math.round(heightIn(units, heightM)) || 0)),
    calories: (kilocalories) => quantity('energy', whole.format(kilocalories)),
    clock: (seconds) => unitless(durationText(seconds)),
    duration(seconds) {
      const allMinutes = Math.round(seconds / 60);
      const hours = Math.floor(allMinutes / 60);
      const minutes = allMinutes % 60;
      return hours > 0 ? t('hoursAndMinutes', { hours, minutes }) : t('minutes', { minutes });
    },
    count: (count) => whole.format(count),
  };
}
