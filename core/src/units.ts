export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

/** A kilometre or a mile. */
export const DISTANCE_UNIT_M: Record<Units, number> = { metric: 1000, imperial: 1609.344 };
/** A metre or a foot. */
const HEIGHT_UNIT_M: Record<Units, number> = { metric: 1, imperial: 0.3048 };
/** A kilogram or a pound. */
const WEIGHT_UNIT_KG: Record<Units, number> = { metric: 1, imperial: 0.45359237 };

/** Metres as kilometres or miles. */
export function distanceIn(units: Units, distanceM: number): number {
  return distanceM / DISTANCE_UNIT_M[units];
}

/** Kilometres or miles as metres. */
export function distanceToM(units: Units, distance: number): number {
  return distance * DISTANCE_UNIT_M[units];
}

/** Metres as metres or feet. */
export function heightIn(units: Units, heightM: number): number {
  return heightM / HEIGHT_UNIT_M[units];
}

/** Kilograms as kilograms or pounds. */
export function weightIn(units: Units, weightKg: number): number {
  return weightKg / WEIGHT_UNIT_KG[units];
}

/** Kilograms or pounds as kilograms. */
export function weightToKg(units: Units, weight: number): number {
  return weight * WEIGHT_UNIT_KG[units];
}

/** Metres a second as km/h or mph. */
export function speedIn(units: Units, speedMps: number): number {
  return distanceIn(units, speedMps * 3600);
}

/** Seconds for a kilometre or a mile, or null at a standstill. */
export function paceIn(units: Units, speedMps: number): number | null {
  return speedMps > 0 ? DISTANCE_UNIT_M[units] / speedMps : null;
}

export function averageSpeedMps(moved: { distanceM: number; movingSeconds: number }): number {
  return moved.movingSeconds > 0 ? moved.distanceM / moved.movingSeconds : 0;
}
